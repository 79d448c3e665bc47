import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PERMISSION_NAMES, type PermissionId } from '../../domain/permissions/permission';
import type { PermissionRowState } from '../../hooks/settings/usePermissionsSection';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon, type IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { PressableScale } from '../common/PressableScale';

const ROW_CONTENT: Record<PermissionId, { icon: IconName; deniedText: string }> = {
  homeRole: { icon: 'home-outline', deniedText: 'Home opens another app' },
  notifications: { icon: 'notifications-outline', deniedText: 'Reminders will not appear' },
  exactAlarms: { icon: 'alarm-outline', deniedText: 'Reminders may arrive late' },
  usageAccess: { icon: 'stats-chart-outline', deniedText: 'Needed for screen time' },
  accessibility: { icon: 'shield-checkmark-outline', deniedText: 'Optional, to block apps' },
  grayscale: { icon: 'contrast', deniedText: 'Optional' },
};

export function PermissionRow({
  permissionId,
  isGranted,
  onOpen,
}: PermissionRowState): ReactElement {
  const name = PERMISSION_NAMES[permissionId];
  const { icon, deniedText } = ROW_CONTENT[permissionId];

  if (!isGranted) {
    const button = (
      <Button isCompact label="Turn on" accessibilityLabel={`Turn on ${name}`} onPress={onOpen} />
    );
    return <ListRow title={name} subtitle={deniedText} icon={icon} trailing={button} />;
  }
  const status = (
    <View style={styles.status}>
      <Icon name="checkmark-circle" size={SIZES.iconSmall} colorRole="success" />
      <AppText variant="small" colorRole="secondaryText">
        On
      </AppText>
    </View>
  );
  return (
    <PressableScale aria-label={`${name}, On`} onPress={onOpen}>
      <ListRow title={name} icon={icon} trailing={status} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
