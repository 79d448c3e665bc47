import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { PressableScale } from '../common/PressableScale';
import { SelectionRing } from './SelectionRing';

const THUMBNAIL_HEIGHT = 72;

interface OptionTileProps {
  label: string;
  isSelected: boolean;
  onSelect(): void;
  children: ReactNode;
}

/** A thumbnail and its label, four to a row of an `OptionGrid`. */
export function OptionTile({
  label,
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
      <SelectionRing isSelected={isSelected} radius={RADII.card}>
        <View aria-hidden style={styles.thumbnail}>
          {children}
        </View>
      </SelectionRing>
      <AppText
        isCentered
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
  thumbnail: {
    height: THUMBNAIL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.cell,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
