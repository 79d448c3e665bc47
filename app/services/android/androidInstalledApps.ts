import { launcherModule } from '../../../modules/launcher';
import type { InstalledApps } from '../InstalledApps';

export const androidInstalledApps: InstalledApps = {
  list: () => launcherModule.listApps(),
  launch: (app) => launcherModule.launchApp(app.packageName, app.activityName, app.userSerial),
  openAppInfo: (app) =>
    launcherModule.openAppInfo(app.packageName, app.activityName, app.userSerial),
  subscribe(listener) {
    const subscription = launcherModule.addListener('onAppsChange', listener);
    return () => subscription.remove();
  },
};
