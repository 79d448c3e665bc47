import { launcherModule } from '../../../modules/launcher';
import type { PermissionId } from '../../domain/permissions/permission';
import type { Permissions } from '../Permissions';
import { accessibilityPermission } from './androidForegroundWatcher';
import { grayscalePermission } from './androidGrayscale';
import { usageAccessPermission } from './androidUsageSource';
import { exactAlarmsPermission, notificationsPermission } from './notificationPermissions';

export interface AndroidPermission {
  isGranted(): Promise<boolean>;
  request(): Promise<void>;
}

const PERMISSIONS_BY_ID: Record<PermissionId, AndroidPermission> = {
  homeRole: {
    isGranted: () => launcherModule.isHomeRoleHeld(),
    request: () => launcherModule.requestHomeRole(),
  },
  notifications: notificationsPermission,
  exactAlarms: exactAlarmsPermission,
  usageAccess: usageAccessPermission,
  accessibility: accessibilityPermission,
  grayscale: grayscalePermission,
};

export const androidPermissions: Permissions = {
  isGranted: (permissionId) => PERMISSIONS_BY_ID[permissionId].isGranted(),
  request: (permissionId) => PERMISSIONS_BY_ID[permissionId].request(),
  openSystemSettings: (screen) => launcherModule.openSystemSettings(screen),
};
