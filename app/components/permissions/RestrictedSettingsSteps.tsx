import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenSystemSettings } from '../../hooks/usePermission';
import { SPACING } from '../../theme/tokens';
import { Button } from '../common/Button';
import { TextList } from '../common/TextList';

const STEPS = [
  'Open Tarn’s App info.',
  'Tap the three dots at the top, then “Allow restricted settings”.',
  'Come back and try again.',
];

export function RestrictedSettingsSteps(): ReactElement {
  const openSystemSettings = useOpenSystemSettings();
  return (
    <View style={styles.steps}>
      <TextList isNumbered items={STEPS} />
      <Button
        variant="secondary"
        icon="open-outline"
        label="Open App info"
        onPress={() => openSystemSettings('appInfo')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACING.lg },
});
