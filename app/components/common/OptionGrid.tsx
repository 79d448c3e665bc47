import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';

interface OptionGridProps {
  accessibilityLabel: string;
  children: ReactNode;
}

/** A single choice among options that each set their own width. */
export function OptionGrid({ accessibilityLabel, children }: OptionGridProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.grid}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the outer thumbnails, rather than their selection rings, with the gutter.
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs, marginHorizontal: -6 },
});
