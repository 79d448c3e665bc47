import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DRINK_PRESETS, VOLUME_UNIT_LABELS } from '../../../domain/habits/volume';
import { useDrinkVolumeField } from '../../../hooks/habits/water/useDrinkVolumeField';
import { useLocale } from '../../../hooks/useLocale';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { ButtonRow } from '../../common/ButtonRow';
import { Sheet } from '../../common/Sheet';
import { TextField } from '../../common/TextField';
import { DrinkPresetButton } from './DrinkPresetButton';

interface OtherAmountSheetProps {
  color: string;
  onSubmit(volumeMl: number): void;
  onClose(): void;
}

export function OtherAmountSheet({
  color,
  onSubmit,
  onClose,
}: OtherAmountSheetProps): ReactElement {
  const { volumeUnit } = useLocale();
  const { text, error, changeText, submitText } = useDrinkVolumeField(onSubmit);
  const unitLabel = VOLUME_UNIT_LABELS[volumeUnit];
  return (
    <Sheet title="Other amount" onClose={onClose}>
      <View style={styles.presets}>
        {DRINK_PRESETS[volumeUnit].map((preset) => (
          <DrinkPresetButton
            key={preset.label}
            preset={preset}
            color={color}
            onPress={() => onSubmit(preset.volumeMl)}
          />
        ))}
      </View>
      <View style={styles.field}>
        <AppText variant="smallStrong" colorRole="secondaryText">
          Or type an amount
        </AppText>
        <TextField
          accessibilityLabel={`Amount in ${unitLabel}`}
          inputMode="decimal"
          returnKeyType="done"
          value={text}
          error={error}
          trailing={<AppText colorRole="secondaryText">{unitLabel}</AppText>}
          onChangeText={changeText}
          onSubmitEditing={submitText}
        />
      </View>
      <ButtonRow
        secondary={{ label: 'Cancel', onPress: onClose }}
        primary={{ label: 'Add amount', color, onPress: submitText }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', gap: SPACING.md },
  field: { gap: SPACING.sm, marginVertical: SPACING.xs },
});
