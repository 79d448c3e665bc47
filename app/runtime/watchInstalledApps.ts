import type { RuntimeDependencies } from './runtimeDependencies';

/** Reads the app list now and after every package event. */
export function watchInstalledApps({ services, stores }: RuntimeDependencies): void {
  services.installedApps.subscribe(() => void stores.installedApps.refresh());
  void stores.installedApps.refresh();
}
