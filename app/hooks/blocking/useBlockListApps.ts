import { useMemo } from 'react';
import { useStore } from 'zustand';
import { type BlockListApp, toBlockListApps } from '../../domain/blocking/blockList';
import { useRuntime } from '../../runtime/runtimeContext';

export function useBlockListApps(): BlockListApp[] {
  const { services, stores } = useRuntime();
  const apps = useStore(stores.installedApps, (state) => state.apps);
  return useMemo(
    () => toBlockListApps(apps, services.foregroundWatcher.listProtectedPackages()),
    [apps, services],
  );
}
