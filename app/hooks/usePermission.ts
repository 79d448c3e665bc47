import { useStore } from 'zustand';
import type { PermissionId } from '../domain/permissions/permission';
import { useRuntime } from '../runtime/runtimeContext';

interface PermissionControl {
  isGranted: boolean;
  requestPermission(): Promise<void>;
}

export const SETTINGS_UNAVAILABLE_MESSAGE =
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
