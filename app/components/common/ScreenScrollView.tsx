import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../theme/tokens';

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling content, with the gutter and the gap between cards. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      {...scrollViewProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SIZES.gutter,
    paddingBottom: SPACING.xl,
  },
});
