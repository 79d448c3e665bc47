import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getBlockingPolicy } from '../../domain/blocking/blockingPolicy';
import { useRuntime } from '../../runtime/runtimeContext';
import { useFocusConfig } from '../focus/useFocusState';
import { usePermission } from '../usePermission';

/** Returns the packages that are blocked right now. The set keeps its identity between changes. */
export function useBlockedPackages(): ReadonlySet<string> {
  const { services, stores } = useRuntime();
  const { isGranted } = usePermission('accessibility');
  const config = useFocusConfig();
  const listedPackages = useStore(stores.focusSession, ({ data: session }) =>
    isGranted ? getBlockingPolicy(session, config)?.blockedPackages : undefined,
  );

  return useMemo(() => {
    if (listedPackages === undefined) {
      return new Set();
    }
    const protectedPackages = services.foregroundWatcher.listProtectedPackages();
    return new Set(listedPackages.filter((name) => !protectedPackages.includes(name)));
  }, [services, listedPackages]);
}
