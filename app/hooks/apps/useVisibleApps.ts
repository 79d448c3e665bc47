import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { ListedApp } from '../../domain/apps/appList';
import { listFavoriteApps } from '../../domain/apps/favoriteApps';
import { useRuntime } from '../../runtime/runtimeContext';
import type { LoadStatus } from '../../stores/collectionStore';
import { useAppList } from './useAppList';

interface VisibleApps {
  visibleApps: ListedApp[];
  /** The elements of `visibleApps` that are on Home, in their order there. */
  favorites: ListedApp[];
  status: LoadStatus;
}

/** Returns the apps that are not hidden. */
export function useVisibleApps(): VisibleApps {
  const { apps, status } = useAppList();
  const references = useStore(useRuntime().stores.favoriteApps, (state) => state.data);
  const visibleApps = useMemo(() => apps.filter((app) => !app.isHidden), [apps]);
  const favorites = useMemo(
    () => listFavoriteApps(references, visibleApps),
    [references, visibleApps],
  );
  return { visibleApps, favorites, status };
}
