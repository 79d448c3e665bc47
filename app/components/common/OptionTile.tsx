import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';
import { SelectionRing } from './SelectionRing';

const ASPECT_RATIOS = { landscape: 4 / 3, square: 1, portrait: 3 / 4 };
/** Keeps the longest word of a label on one line at a screen width of 360. */
const MAX_LABEL_SCALE = 1.4;

interface OptionTileProps {
  label: string;
  shape: keyof typeof ASPECT_RATIOS;
  isSelected: boolean;
  onSelect(): void;
  /** The thumbnail, which fills its parent. */
  children: ReactNode;
}

/** A thumbnail and its label, four to a row of an `OptionGrid`. */
export function OptionTile({
  label,
  shape,
  isSelected,
  onSelect,
  children,
}: OptionTileProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onSelect}
      style={styles.tile}
    >
      <SelectionRing isSelected={isSelected} style={styles.ring}>
        <View aria-hidden style={[styles.thumbnail, { aspectRatio: ASPECT_RATIOS[shape] }]}>
          {children}
        </View>
      </SelectionRing>
      <AppText
        isCentered
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        variant={isSelected ? 'captionStrong' : 'caption'}
        colorRole={isSelected ? 'text' : 'secondaryText'}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { width: '25%', paddingHorizontal: 2, paddingBottom: 2, gap: 2 },
  ring: { borderRadius: RADII.card },
  thumbnail: {
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: RADII.cell,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
