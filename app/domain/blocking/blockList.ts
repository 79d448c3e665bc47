import type { InstalledApp } from '../apps/installedApp';

export interface BlockListApp extends InstalledApp {
  isProtected: boolean;
}

/** Keeps the first entry of each package: a block covers all of its activities and profiles. */
export function toBlockListApps(apps: InstalledApp[], protectedPackages: string[]): BlockListApp[] {
  const appsByPackage = new Map<string, BlockListApp>();
  for (const app of apps) {
    if (!appsByPackage.has(app.packageName)) {
      const isProtected = protectedPackages.includes(app.packageName);
      appsByPackage.set(app.packageName, { ...app, isProtected });
    }
  }
  return [...appsByPackage.values()];
}
