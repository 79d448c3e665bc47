import { useMemo } from 'react';
import { useStore } from 'zustand';
import { buildAppList, type ListedApp } from '../../domain/apps/appList';
import { useRuntime } from '../../runtime/runtimeContext';
import type { LoadStatus } from '../../stores/collectionStore';
import { useLocale } from '../useLocale';

interface AppList {
  /** Every installed app, hidden ones included, sorted by display name. */
  apps: ListedApp[];
  status: LoadStatus;
}

export function useAppList(): AppList {
  const { stores } = useRuntime();
  const { languageTag } = useLocale();
  const { apps: installedApps, status } = useStore(stores.installedApps);
  const hiddenApps = useStore(stores.hiddenApps, (state) => state.data);
  const renamedApps = useStore(stores.renamedApps, (state) => state.data);
  const apps = useMemo(
    () => buildAppList({ installedApps, hiddenApps, renamedApps, languageTag }),
    [installedApps, hiddenApps, renamedApps, languageTag],
  );
  return { apps, status };
}
