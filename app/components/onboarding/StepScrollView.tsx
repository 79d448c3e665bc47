import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useScrollToEnd } from '../../hooks/useScrollToEnd';
import { SPACING } from '../../theme/tokens';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { SlideInView } from '../common/SlideInView';

interface StepScrollViewProps {
  /** Brings help that appears at the end of the step into view. */
  shouldScrollToEnd?: boolean;
  children: ReactNode;
}

export function StepScrollView({
  shouldScrollToEnd = false,
  children,
}: StepScrollViewProps): ReactElement {
  const scrollProps = useScrollToEnd(shouldScrollToEnd);
  return (
    <ScreenScrollView
      {...scrollProps}
      showsVerticalScrollIndicator
      tabIndex={0}
      contentContainerStyle={styles.content}
    >
      <SlideInView distance={SPACING.md} style={styles.column}>
        {children}
      </SlideInView>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
  column: { flexGrow: 1, gap: SPACING.lg },
});
