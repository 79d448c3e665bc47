import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ListedApp } from '../../domain/apps/appList';
import { useAppActions } from '../../hooks/apps/useAppActions';
import { useLaunchApp } from '../../hooks/apps/useLaunchApp';
import { useBlockedPackages } from '../../hooks/blocking/useBlockedPackages';
import { SIZES, SPACING } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { AppButton } from './AppButton';

export function HiddenAppRow({ app }: { app: ListedApp }): ReactElement {
  const launchApp = useLaunchApp();
  const isBlocked = useBlockedPackages().has(app.packageName);
  const { unhideApp } = useAppActions(app);
  return (
    <Card style={styles.row}>
      <AppButton app={app} isBlocked={isBlocked} onLaunch={launchApp} style={styles.appButton} />
      <Button
        isCompact
        variant="secondary"
        icon="eye-outline"
        label="Unhide"
        accessibilityLabel={`Unhide ${app.displayName}`}
        onPress={unhideApp}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  appButton: { flex: 1, minHeight: SIZES.touchTarget },
});
