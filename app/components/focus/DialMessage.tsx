import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ScreenScrollView } from '../common/ScreenScrollView';

export const MESSAGE_DIAL_SIZE = 196;

interface DialMessageProps {
  title: string;
  message: string;
  /** A dial of `MESSAGE_DIAL_SIZE`. */
  children: ReactNode;
}

/** Fills a screen with a centered dial above a headline and a message. */
export function DialMessage({ title, message, children }: DialMessageProps): ReactElement {
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      {children}
      <AppText
        isCentered
        role="heading"
        accessibilityLiveRegion="polite"
        variant="headline"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText isCentered colorRole="secondaryText">
        {message}
      </AppText>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxl,
    paddingTop: SPACING.xl,
    paddingBottom: 4 * SPACING.xl,
  },
  title: { marginTop: SPACING.xl },
});
