import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { SwatchOption } from '../../hooks/customize/useAccentPicker';
import { getTintColor } from '../../theme/colorUtilities';
import { useTheme } from '../../theme/theme';
import { RADII, SIZES } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { SelectionRing } from '../common/SelectionRing';

const DISC_SIZE = 40;
const LOWER_RIGHT_HALF_PATH = 'M14.14 -14.14A20 20 0 0 1 -14.14 14.14Z';

interface AccentSwatchOptionProps {
  option: SwatchOption;
  onPick(accentColor: string | null): void;
}

/** A disc of the swatch's two shades, six to a row of an `OptionGrid`. */
export function AccentSwatchOption({
  option: { name, light, dark, value, isSelected },
  onPick,
}: AccentSwatchOptionProps): ReactElement {
  const { colors } = useTheme();
  const isThemeColor = value === null;
  return (
    <PressableScale
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={() => onPick(value)}
      style={styles.option}
    >
      <SelectionRing isSelected={isSelected} style={styles.ring}>
        <Svg width={DISC_SIZE} height={DISC_SIZE} viewBox="-20 -20 40 40">
          <Circle r={20} fill={dark} />
          <Path d={LOWER_RIGHT_HALF_PATH} fill={light} />
          {/* Outlines a shade that has the color of the screen. */}
          <Circle r={19.5} fill="none" stroke={getTintColor(colors.text)} />
          {isThemeColor && <Circle r={13} fill={colors.card} />}
        </Svg>
        {isThemeColor && (
          <View style={[StyleSheet.absoluteFill, styles.icon]}>
            <Icon name="color-palette-outline" size={SIZES.iconSmall} />
          </View>
        )}
      </SelectionRing>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  option: { width: '16.66%', alignItems: 'center' },
  ring: { borderRadius: RADII.full },
  icon: { alignItems: 'center', justifyContent: 'center' },
});
