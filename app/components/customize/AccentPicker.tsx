import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccentPicker } from '../../hooks/customize/useAccentPicker';
import { useHexColorField } from '../../hooks/customize/useHexColorField';
import { useScrollToEnd } from '../../hooks/useScrollToEnd';
import { RADII, SIZES } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { OptionGrid } from '../common/OptionGrid';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { TextField } from '../common/TextField';
import { AccentSliders } from './AccentSliders';
import { AccentSwatchOption } from './AccentSwatchOption';

export function AccentPicker(): ReactElement {
  const { color, swatchOptions, statusText, pickColor } = useAccentPicker();
  const hexField = useHexColorField(color, pickColor);
  const scrollProps = useScrollToEnd(hexField.error !== undefined);
  return (
    <ScreenScrollView {...scrollProps}>
      <OptionGrid accessibilityLabel="Accent color">
        {swatchOptions.map((option) => (
          <AccentSwatchOption key={option.name} option={option} onPick={pickColor} />
        ))}
      </OptionGrid>
      <AccentSliders color={color} onPick={pickColor} />
      <AppText accessibilityLiveRegion="polite" variant="small" colorRole="secondaryText">
        {statusText}
      </AppText>
      <TextField
        accessibilityLabel="Hex color"
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        value={hexField.text}
        error={hexField.error}
        onChangeText={hexField.changeText}
        onSubmitEditing={hexField.submitText}
        onEndEditing={hexField.submitText}
        leading={<AppText colorRole="secondaryText">Hex</AppText>}
        trailing={<View style={[styles.sample, { backgroundColor: color }]} />}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  sample: { width: SIZES.icon, height: SIZES.icon, borderRadius: RADII.full },
});
