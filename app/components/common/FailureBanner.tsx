import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFailureNotice } from '../../hooks/useFailureNotice';
import { SIZES, SPACING } from '../../theme/tokens';
import { Notice } from './Notice';

export function FailureBanner(): ReactElement | null {
  const notice = useFailureNotice();
  if (notice === null) {
    return null;
  }
  return (
    <View role="alert" style={styles.banner}>
      <Notice {...notice} colorRole="error" />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SIZES.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
