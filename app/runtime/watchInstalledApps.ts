import type { PackageEvent } from '../services/InstalledApps';
import type { AppStores } from '../stores/appStores';
import type { RuntimeDependencies } from './runtimeDependencies';

/** Hiding and blocking apply to a package in every profile, so they last until no profile has it. */
function pruneRemovedPackage(stores: AppStores, packageName: string): void {
  const { apps, status } = stores.installedApps.getState();
  if (status !== 'ready') {
    return;
  }
  stores.appActions.pruneReferences(packageName);
  if (!apps.some((app) => app.packageName === packageName)) {
    stores.appActions.unhidePackage(packageName);
    stores.focusConfig.setPackageBlocked(packageName, false);
  }
}

/**
 * Reads the app list now and after every package event. Only a removal event prunes entries: an app
 * is also absent from the list during an update, or while its storage is unavailable.
 */
export function watchInstalledApps({ services, stores }: RuntimeDependencies): void {
  async function handlePackageEvent(event: PackageEvent): Promise<void> {
    await stores.installedApps.refresh();
    if (event.type === 'removed') {
      pruneRemovedPackage(stores, event.packageName);
    }
  }

  services.installedApps.subscribe((event) => void handlePackageEvent(event));
  void stores.installedApps.refresh();
}
