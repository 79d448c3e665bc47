import { useStore } from 'zustand';
import type { PermissionId } from '../domain/permissions/permission';
import { useRuntime } from '../runtime/runtimeContext';
import type { SystemSettingsScreen } from '../services/Permissions';

export interface PermissionControl {
  isGranted: boolean;
  requestPermission(): Promise<void>;
}

const SETTINGS_UNAVAILABLE_MESSAGE =
  'That page could not be opened. Look for it in your phone’s Settings.';

/** The status is read again whenever Tarn resumes. */
export function usePermission(permissionId: PermissionId): PermissionControl {
  const { services, stores } = useRuntime();
  const isGranted = useStore(stores.permissions, (state) => state[permissionId] === true);

  async function requestPermission(): Promise<void> {
    try {
      await services.permissions.request(permissionId);
    } catch {
      stores.snackbar.showMessage({ text: SETTINGS_UNAVAILABLE_MESSAGE });
    }
    await stores.permissions.refresh();
  }

  return { isGranted, requestPermission };
}

/** Returns a function that opens a system settings screen, or says that the phone lacks it. */
export function useOpenSystemSettings(): (screen: SystemSettingsScreen) => Promise<void> {
  const { services, stores } = useRuntime();
  return async (screen) => {
    try {
      await services.permissions.openSystemSettings(screen);
    } catch {
      stores.snackbar.showMessage({ text: SETTINGS_UNAVAILABLE_MESSAGE });
    }
  };
}
