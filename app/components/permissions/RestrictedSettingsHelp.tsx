import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenSystemSettings } from '../../hooks/usePermission';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SectionTitle } from '../common/SectionTitle';
import { GuideList } from '../guide/GuideList';

const STEPS = [
  'Open Tarn’s App info.',
  'Tap the three dots at the top, then “Allow restricted settings”.',
  'Come back and try again.',
];

/** For use after a failed grant: Android offers the menu item only once it has refused one. */
export function RestrictedSettingsHelp(): ReactElement {
  const openSystemSettings = useOpenSystemSettings();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <SectionTitle isInCard title="Is the setting restricted?" />
        <AppText variant="small" colorRole="secondaryText">
          Android asks for one more step when an app was not installed from a store.
        </AppText>
      </View>
      <GuideList isNumbered items={STEPS} />
      <Button
        variant="secondary"
        icon="open-outline"
        label="Open App info"
        onPress={() => openSystemSettings('appInfo')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingVertical: SPACING.lg },
  heading: { gap: SPACING.xs },
});
