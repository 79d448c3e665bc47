import { useMemo } from 'react';
import { useAppList } from '../apps/useAppList';

/** Returns the Drawer's name of each package. Android reports no usage for the work profile. */
export function useDisplayNames(): ReadonlyMap<string, string> {
  const { apps } = useAppList();
  return useMemo(() => {
    const personalApps = apps.filter((app) => !app.isWorkProfile);
    return new Map(personalApps.map((app) => [app.packageName, app.displayName]));
  }, [apps]);
}
