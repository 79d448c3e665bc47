import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';

const RING_WIDTH = 2;

/** From a tile's edge to its thumbnail: a margin, the selection ring and a gap, all equally wide. */
export const TILE_INSET = 3 * RING_WIDTH;

interface WallpaperTileProps {
  name: string;
  isSelected: boolean;
  /** The thumbnail, which fills its parent. */
  children: ReactNode;
  onSelect(): void;
}

export function WallpaperTile({
  name,
  isSelected,
  children,
  onSelect,
}: WallpaperTileProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onSelect}
      style={styles.tile}
    >
      <View aria-hidden style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={styles.thumbnail}>{children}</View>
        {isSelected && (
          <View style={styles.badge}>
            <Icon name="checkmark" size={SIZES.iconSmall} colorRole="onPrimary" />
          </View>
        )}
      </View>
      <AppText
        isCentered
        variant={isSelected ? 'captionStrong' : 'caption'}
        colorRole={isSelected ? 'text' : 'secondaryText'}
      >
        {name}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { width: '25%', gap: RING_WIDTH, paddingHorizontal: RING_WIDTH },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: RADII.card,
    borderColor: 'transparent',
    pointerEvents: 'none',
  },
  selectedRing: { borderColor: colors.primary },
  thumbnail: {
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.cell,
    borderColor: colors.border,
  },
  badge: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    width: SIZES.icon,
    height: SIZES.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.full,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
  },
}));
