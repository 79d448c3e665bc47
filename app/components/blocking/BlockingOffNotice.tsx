import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFocusConfig } from '../../hooks/focus/useFocusState';
import { usePermission } from '../../hooks/usePermission';
import { useRuntime } from '../../runtime/runtimeContext';
import { SIZES, SPACING } from '../../theme/tokens';
import { Notice } from '../common/Notice';
import { AccessibilityNotice } from './AccessibilityNotice';

/** Says why the block list has no effect. Renders nothing once blocking can work. */
export function BlockingOffNotice(): ReactElement | null {
  const { focusConfig } = useRuntime().stores;
  const { blockEnabled } = useFocusConfig();
  const { isGranted } = usePermission('accessibility');
  if (isGranted && blockEnabled) {
    return null;
  }
  return (
    <View style={styles.container}>
      {isGranted ? (
        <Notice
          icon="shield-outline"
          message="Blocking is off, so these apps will still open."
          actionLabel="Turn on"
          actionAccessibilityLabel="Turn on blocking"
          onAction={() => focusConfig.changeConfig({ blockEnabled: true })}
        />
      ) : (
        <AccessibilityNotice />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SIZES.gutter, paddingVertical: SPACING.md },
});
