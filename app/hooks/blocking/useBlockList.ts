import { useMemo } from 'react';
import { type BlockListApp, isAppSelected, toBlockListApps } from '../../domain/blocking/blockList';
import { useRuntime } from '../../runtime/runtimeContext';
import type { LoadStatus } from '../../stores/collectionStore';
import { useAppList } from '../apps/useAppList';
import { useFocusConfig } from '../focus/useFocusState';

interface BlockList {
  /** One entry per installed package, sorted by name. */
  apps: BlockListApp[];
  status: LoadStatus;
  /** The names of the apps that a work phase blocks. */
  selectedNames: string[];
}

export function useBlockList(): BlockList {
  const { foregroundWatcher } = useRuntime().services;
  const { blockedPackages } = useFocusConfig();
  const { apps: listedApps, status } = useAppList();
  const apps = useMemo(
    () => toBlockListApps(listedApps, foregroundWatcher.listProtectedPackages()),
    [listedApps, foregroundWatcher],
  );
  const selectedApps = apps.filter((app) => isAppSelected(app, blockedPackages));
  return { apps, status, selectedNames: selectedApps.map((app) => app.displayName) };
}
