import type { AppReference } from './appPreferences';
import { getAppKey, type InstalledApp } from './installedApp';

export function createAppReference(app: InstalledApp): AppReference {
  const { packageName, activityName, userSerial } = app;
  return { packageName, activityName, userSerial };
}

/**
 * Returns the app that a stored `reference` identifies. An app that switches its icon changes its
 * activity name, so another activity of the same package and profile replaces a missing one.
 */
export function findReferencedApp<App extends InstalledApp>(
  apps: App[],
  reference: AppReference,
): App | undefined {
  const candidates = apps.filter(
    (app) => app.packageName === reference.packageName && app.userSerial === reference.userSerial,
  );
  return candidates.find((app) => app.activityName === reference.activityName) ?? candidates[0];
}

/** True if `reference` resolves to `app` among `apps`. */
export function isReferenceTo(
  reference: AppReference,
  app: InstalledApp,
  apps: InstalledApp[],
): boolean {
  const referencedApp = findReferencedApp(apps, reference);
  return referencedApp !== undefined && getAppKey(referencedApp) === getAppKey(app);
}
