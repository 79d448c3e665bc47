import type { PermissionId } from '../domain/permissions/permission';

export type SystemSettingsScreen = 'appInfo' | 'homeApp';

export interface Permissions {
  isGranted(permissionId: PermissionId): Promise<boolean>;
  /**
   * Opens the system dialog or settings screen that grants `permissionId`. The promise can settle
   * before the user has answered, so the result is read with `isGranted` when Tarn resumes.
   * Rejects if the phone has no such screen.
   */
  request(permissionId: PermissionId): Promise<void>;
  /** Rejects if the phone has no such screen. */
  openSystemSettings(screen: SystemSettingsScreen): Promise<void>;
}
