import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { AccentSwatch } from '../../hooks/customize/useAccentPicker';
import { getForegroundColor, getTintColor } from '../../theme/colorUtilities';
import { createThemedStyles } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { SelectionRing } from './SelectionRing';

const DISC_SIZE = 40;

interface AccentSwatchOptionProps {
  swatch: AccentSwatch;
  onPick(accentColor: string | null): void;
}

/** Six to a row of an `OptionGrid`. */
export function AccentSwatchOption({
  swatch: { name, color, value, isSelected },
  onPick,
}: AccentSwatchOptionProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={() => onPick(value)}
      style={styles.option}
    >
      <SelectionRing isSelected={isSelected} radius={RADII.full}>
        <View style={[styles.disc, { backgroundColor: color }]}>
          {value === null && (
            <Icon name="color-palette-outline" color={getForegroundColor(color)} />
          )}
        </View>
      </SelectionRing>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: { width: '16.66%', alignItems: 'center' },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    // Outlines a swatch that has the color of the screen.
    borderWidth: 1,
    borderColor: getTintColor(colors.text),
  },
}));
