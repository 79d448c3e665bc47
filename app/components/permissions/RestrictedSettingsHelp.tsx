import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionTitle } from '../common/SectionTitle';
import { RestrictedSettingsSteps } from './RestrictedSettingsSteps';

/** For use after a failed grant: Android offers the menu item only once it has refused one. */
export function RestrictedSettingsHelp(): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <SectionTitle isInCard title="Is the setting restricted?" />
        <AppText variant="small" colorRole="secondaryText">
          Android asks for one more step when an app was not installed from a store.
        </AppText>
      </View>
      <RestrictedSettingsSteps />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingVertical: SPACING.lg },
  heading: { gap: SPACING.xs },
});
