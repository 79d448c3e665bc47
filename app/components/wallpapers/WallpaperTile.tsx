import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { SelectionRing } from '../customize/SelectionRing';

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
      {/* The wrapper keeps the ring from growing when a neighbor's name wraps. */}
      <View>
        <SelectionRing isSelected={isSelected} radius={RADII.card}>
          <View aria-hidden style={styles.thumbnail}>
            {children}
          </View>
          {isSelected && (
            <View style={styles.badge}>
              <Icon name="checkmark" size={SIZES.iconSmall} colorRole="onPrimary" />
            </View>
          )}
        </SelectionRing>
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
  tile: { width: '25%', gap: 2, paddingHorizontal: 2 },
  thumbnail: {
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    pointerEvents: 'none',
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
