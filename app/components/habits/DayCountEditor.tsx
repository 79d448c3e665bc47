import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Habit } from '../../domain/habits/habit';
import { formatUnitCount } from '../../domain/habits/habitUnits';
import { formatVolume } from '../../domain/habits/volume';
import type { HabitDaySheetState } from '../../hooks/habits/useHabitDaySheet';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { AppTextInput } from '../common/AppTextInput';
import { FieldError } from '../common/FieldError';
import { IconButton } from '../common/IconButton';

const BUTTON_SIZE = 56;

interface DayCountEditorProps {
  habit: Habit;
  color: string;
  sheet: HabitDaySheetState;
}

export function DayCountEditor({ habit, color, sheet }: DayCountEditorProps): ReactElement {
  const styles = useStyles();
  const { formatNumber, volumeUnit } = useLocale();
  const { day, draftAmount } = sheet;
  const loggedVolumeText = formatVolume(day.amount, volumeUnit, formatNumber);
  // A typed count replaces part of a glass too, so both volumes show before it is saved.
  const volumeText =
    draftAmount === day.amount
      ? `${loggedVolumeText} logged`
      : `${formatVolume(draftAmount, volumeUnit, formatNumber)}, was ${loggedVolumeText}`;

  return (
    <View style={styles.editor}>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          accessibilityLabel={`Decrease ${habit.name}`}
          variant="outlined"
          size={BUTTON_SIZE}
          isDisabled={draftAmount === 0}
          onPress={() => void sheet.applyChange({ type: 'addUnits', unitCount: -1 })}
        />
        <AppTextInput
          selectTextOnFocus
          accessibilityLabel="Count"
          variant="figure"
          inputMode="numeric"
          returnKeyType="done"
          value={sheet.countText}
          onChangeText={sheet.changeCountText}
          onSubmitEditing={() => void sheet.saveAndClose()}
          style={[styles.input, sheet.countError !== undefined && styles.invalidInput]}
        />
        <IconButton
          icon="add"
          accessibilityLabel={`Increase ${habit.name}`}
          variant="tinted"
          color={color}
          size={BUTTON_SIZE}
          onPress={() => void sheet.applyChange({ type: 'addUnits', unitCount: 1 })}
        />
      </View>
      <AppText isCentered colorRole="secondaryText">
        {`of ${formatUnitCount(day.target, habit.unit, formatNumber)}`}
        {habit.builtIn && ` · ${volumeText}`}
        {day.isSkipped && ' · Skipped'}
      </AppText>
      <FieldError message={sheet.countError} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  editor: { alignItems: 'center', gap: SPACING.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  input: {
    width: 160,
    minHeight: 72,
    textAlign: 'center',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalidInput: { borderColor: colors.error },
}));
