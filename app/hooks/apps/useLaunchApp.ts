import { useCallback } from 'react';
import type { InstalledApp } from '../../domain/apps/installedApp';
import { useRuntime } from '../../runtime/runtimeContext';

/** Returns a function that opens an app and leaves Home behind it. */
export function useLaunchApp(): (app: InstalledApp) => Promise<void> {
  const { services, stores } = useRuntime();
  return useCallback(
    async (app) => {
      try {
        await services.installedApps.launch(app);
        stores.launchRequest.submitRequest({ type: 'home' });
      } catch {
        stores.snackbar.showMessage({ text: `${app.label} could not be opened.` });
        await stores.installedApps.refresh();
      }
    },
    [services, stores],
  );
}
