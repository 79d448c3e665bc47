import { matchSorter } from 'match-sorter';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { InstalledApp } from '../../domain/apps/installedApp';
import { useRuntime } from '../../runtime/runtimeContext';

interface Drawer {
  query: string;
  setQuery(query: string): void;
  apps: InstalledApp[];
}

export function useDrawer(): Drawer {
  const installedApps = useStore(useRuntime().stores.installedApps, (state) => state.apps);
  const [query, setQuery] = useState('');
  const apps = useMemo(
    () => matchSorter(installedApps, query, { keys: ['label'] }),
    [installedApps, query],
  );
  return { query, setQuery, apps };
}
