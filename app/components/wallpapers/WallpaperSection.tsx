import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { OptionGrid } from '../common/OptionGrid';

interface WallpaperSectionProps {
  title: string;
  children: ReactNode;
}

export function WallpaperSection({ title, children }: WallpaperSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="smallStrong" colorRole="secondaryText">
        {title}
      </AppText>
      <OptionGrid accessibilityLabel={title}>{children}</OptionGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
});
