import { createStore } from 'zustand/vanilla';
import { PERMISSION_IDS, type PermissionId } from '../domain/permissions/permission';
import type { Permissions } from '../services/Permissions';
import type { ReadonlyStore } from './collectionStore';

/** Whether each permission is granted. An entry is absent until it has been read. */
export type PermissionsState = Partial<Record<PermissionId, boolean>>;

export interface PermissionsStore extends ReadonlyStore<PermissionsState> {
  refresh(): Promise<void>;
}

export function createPermissionsStore(permissions: Permissions): PermissionsStore {
  const { setState, ...store } = createStore<PermissionsState>(() => ({}));

  async function refreshPermission(permissionId: PermissionId): Promise<void> {
    // A status that cannot be read is shown as off, which offers the user the way to grant it.
    const isGranted = await permissions.isGranted(permissionId).catch(() => false);
    if (isGranted !== store.getState()[permissionId]) {
      setState({ [permissionId]: isGranted });
    }
  }

  async function refresh(): Promise<void> {
    await Promise.all(PERMISSION_IDS.map(refreshPermission));
  }

  return { ...store, refresh };
}
