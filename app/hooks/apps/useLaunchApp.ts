import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import type { ListedApp } from '../../domain/apps/appList';
import { useAppNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/runtimeContext';
import { useBlockedPackages } from '../blocking/useBlockedPackages';

/** Returns a function that opens an app and leaves Home behind it, unless the app is blocked. */
export function useLaunchApp(): (app: ListedApp) => Promise<void> {
  const { services, stores } = useRuntime();
  const navigation = useAppNavigation();
  const blockedPackages = useBlockedPackages();
  return useCallback(
    async (app) => {
      if (blockedPackages.has(app.packageName)) {
        Keyboard.dismiss();
        navigation.navigate('BlockedApp', { packageName: app.packageName });
        return;
      }
      try {
        await services.installedApps.launch(app);
        stores.launchRequest.submitRequest({ type: 'home' });
      } catch {
        stores.snackbar.showMessage({ text: `${app.displayName} could not be opened.` });
        await stores.installedApps.refresh();
      }
    },
    [services, stores, navigation, blockedPackages],
  );
}
