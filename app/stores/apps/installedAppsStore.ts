import { createStore } from 'zustand/vanilla';
import type { InstalledApp } from '../../domain/apps/installedApp';
import { createSerialTask } from '../../domain/common/serialTask';
import type { InstalledApps } from '../../services/InstalledApps';
import type { LoadStatus, ReadonlyStore } from '../collectionStore';

export interface InstalledAppsState {
  /** The last list that was read successfully, unsorted. */
  apps: InstalledApp[];
  status: LoadStatus;
}

export interface InstalledAppsStore extends ReadonlyStore<InstalledAppsState> {
  refresh(): Promise<void>;
}

export function createInstalledAppsStore(installedApps: InstalledApps): InstalledAppsStore {
  const { setState, ...store } = createStore<InstalledAppsState>(() => ({
    apps: [],
    status: 'loading',
  }));

  async function readApps(): Promise<void> {
    try {
      setState({ apps: await installedApps.list(), status: 'ready' });
    } catch {
      setState({ status: 'failed' });
    }
  }

  // Reads are serialized so that an older list never replaces a newer one.
  return { ...store, refresh: createSerialTask(readApps).requestRun };
}
