import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { TILE_INSET } from './WallpaperTile';

interface WallpaperSectionProps {
  title: string;
  children: ReactNode;
}

/** A titled grid whose outer thumbnails align with the screen's gutter. */
export function WallpaperSection({ title, children }: WallpaperSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="smallStrong" colorRole="secondaryText">
        {title}
      </AppText>
      <View style={styles.grid}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    marginHorizontal: -TILE_INSET,
  },
});
