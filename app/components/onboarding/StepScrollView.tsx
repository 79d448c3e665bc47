import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { SlideInView } from '../common/SlideInView';

export function StepScrollView({ children }: PropsWithChildren): ReactElement {
  return (
    <ScreenScrollView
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
