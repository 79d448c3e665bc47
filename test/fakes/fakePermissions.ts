import type { PermissionId } from '../../app/domain/permissions/permission';
import type { Permissions, SystemSettingsScreen } from '../../app/services/Permissions';
import type { FakeBroadcasts } from './fakeBroadcasts';
import type { FakeWindowManager } from './fakeWindowManager';

export const SETTINGS_PACKAGE_NAME = 'com.android.settings';

export type SettingsPage = PermissionId | SystemSettingsScreen;

export interface FakePermissions extends Permissions {
  hasPermission(permissionId: PermissionId): boolean;
  setGranted(permissionId: PermissionId, isGranted: boolean): void;
  /** With false, opening `page` rejects, as it does on a phone that has no such screen. */
  setSettingsPageAvailable(page: SettingsPage, isAvailable: boolean): void;
  /** Returns the system settings page that Tarn opened, while it is in the foreground. */
  getOpenSettingsPage(): SettingsPage | null;
}

export function createFakePermissions(
  windowManager: FakeWindowManager,
  broadcasts: FakeBroadcasts,
  initiallyGrantedIds: readonly PermissionId[],
): FakePermissions {
  const grantedIds = new Set(initiallyGrantedIds);
  const availabilityByPage = new Map<SettingsPage, boolean>();
  let openSettingsPage: SettingsPage | null = null;

  async function openPage(page: SettingsPage): Promise<void> {
    if (availabilityByPage.get(page) === false) {
      throw new Error(`The device has no settings page for ${page}`);
    }
    windowManager.setForegroundPackage(SETTINGS_PACKAGE_NAME);
    openSettingsPage = page;
  }

  windowManager.addForegroundObserver(() => {
    openSettingsPage = null;
  });

  return {
    isGranted: async (permissionId) => grantedIds.has(permissionId),
    request: openPage,
    openSystemSettings: openPage,
    hasPermission: (permissionId) => grantedIds.has(permissionId),
    setGranted(permissionId, isGranted) {
      if (isGranted) {
        grantedIds.add(permissionId);
      } else {
        grantedIds.delete(permissionId);
      }
      broadcasts.sendBroadcast('permissionChanged');
    },
    setSettingsPageAvailable(page, isAvailable) {
      availabilityByPage.set(page, isAvailable);
    },
    getOpenSettingsPage: () => openSettingsPage,
  };
}
