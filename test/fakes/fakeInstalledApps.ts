import { getAppKey, type InstalledApp } from '../../app/domain/apps/installedApp';
import type { InstalledApps, PackageEvent } from '../../app/services/InstalledApps';
import { SETTINGS_PACKAGE_NAME } from './fakePermissions';
import type { FakeProcess } from './fakeProcess';
import type { FakeWindowManager } from './fakeWindowManager';

export interface FakeInstalledApps extends InstalledApps {
  launchedApps: InstalledApp[];
  getApps(): InstalledApp[];
  /** Replaces the list without an uninstall, as an update or ejected storage does. */
  setApps(apps: InstalledApp[]): void;
  installApp(app: InstalledApp): void;
  /** Removes the package of `app` from the profile of `app`. */
  uninstallApp(app: InstalledApp): void;
  setListFailing(isListFailing: boolean): void;
}

export function createFakeInstalledApps(
  process: FakeProcess,
  windowManager: FakeWindowManager,
  initialApps: InstalledApp[],
): FakeInstalledApps {
  const listeners = process.createListenerSet<(event: PackageEvent) => void>();
  const launchedApps: InstalledApp[] = [];
  let apps = initialApps;
  let isListFailing = false;

  function changeApps(nextApps: InstalledApp[], event: PackageEvent): void {
    apps = nextApps;
    listeners.getListeners().forEach((listener) => listener(event));
  }

  return {
    launchedApps,
    async list() {
      if (isListFailing) {
        throw new Error('LauncherApps.getActivityList failed');
      }
      return [...apps];
    },
    async launch(app) {
      if (!apps.map(getAppKey).includes(getAppKey(app))) {
        throw new Error(`No activity found for ${getAppKey(app)}`);
      }
      launchedApps.push(app);
      windowManager.setForegroundPackage(app.packageName);
    },
    openAppInfo: async () => windowManager.setForegroundPackage(SETTINGS_PACKAGE_NAME),
    subscribe: listeners.subscribe,
    getApps: () => apps,
    setApps: (nextApps) => changeApps(nextApps, { type: 'changed' }),
    installApp: (app) => changeApps([...apps, app], { type: 'changed' }),
    uninstallApp({ packageName, userSerial }) {
      const remainingApps = apps.filter(
        (app) => app.packageName !== packageName || app.userSerial !== userSerial,
      );
      changeApps(remainingApps, { type: 'removed', packageName });
    },
    setListFailing(value) {
      isListFailing = value;
    },
  };
}
