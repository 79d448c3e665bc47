import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GRANT_COMMAND } from '../../domain/grayscale/grantCommand';
import { useGrantPolling } from '../../hooks/grayscale/useGrantPolling';
import { useIsZenRuleSupported } from '../../hooks/grayscale/useIsZenRuleSupported';
import { usePermission } from '../../hooks/usePermission';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { CommandBlock } from '../common/CommandBlock';
import { EmptyState } from '../common/EmptyState';
import { SectionTitle } from '../common/SectionTitle';

/** The ways to allow grayscale on this phone, replaced by a confirmation once one has worked. */
export function GrayscaleSetup(): ReactElement {
  const { isGranted, requestPermission } = usePermission('grayscale');
  const isZenRuleSupported = useIsZenRuleSupported();
  useGrantPolling(!isGranted);

  if (isGranted) {
    return (
      <EmptyState
        icon="checkmark"
        title="Grayscale is ready"
        message="Turn it on by hand, or give it a schedule."
      />
    );
  }
  return (
    <View style={styles.stack}>
      {isZenRuleSupported && (
        <>
          <SectionTitle title="On this phone" />
          <AppText colorRole="secondaryText">
            Allow Tarn under Do Not Disturb access, also called Modes access. Nothing is silenced.
          </AppText>
          <Button label="Open settings" onPress={requestPermission} style={styles.grantButton} />
        </>
      )}
      <SectionTitle title={isZenRuleSupported ? 'Or with a computer' : 'With a computer'} />
      <AppText colorRole="secondaryText">
        {!isZenRuleSupported && 'Before Android 15, this is the only way. '}
        Turn on USB debugging, connect your phone to a computer that has adb, and run this command.
      </AppText>
      <CommandBlock command={GRANT_COMMAND} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  grantButton: { marginBottom: SPACING.sm },
});
