import { createContext, useContext, useMemo } from 'react';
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

export const AppListContext = createContext<AppList | null>(null);

/** Builds the value of `AppListContext`. */
export function useSortedAppList(): AppList {
  const { stores } = useRuntime();
  const { languageTag } = useLocale();
  const { apps: installedApps, status } = useStore(stores.installedApps);
  const hiddenApps = useStore(stores.hiddenApps, (state) => state.data);
  const renamedApps = useStore(stores.renamedApps, (state) => state.data);
  const apps = useMemo(
    () => buildAppList({ installedApps, hiddenApps, renamedApps, languageTag }),
    [installedApps, hiddenApps, renamedApps, languageTag],
  );
  return useMemo(() => ({ apps, status }), [apps, status]);
}

export function useAppList(): AppList {
  const appList = useContext(AppListContext);
  if (appList === null) {
    throw new Error('useAppList must be called under an AppListContext provider');
  }
  return appList;
}
