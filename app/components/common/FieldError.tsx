import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (message === undefined) {
    return null;
  }
  return (
    <AppText
      role="alert"
      accessibilityLiveRegion="polite"
      variant="smallStrong"
      colorRole="error"
      style={styles.error}
    >
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  error: { paddingVertical: SPACING.xs },
});
