import type { ListedApp } from '../apps/appList';

export interface BlockListApp extends ListedApp {
  isProtected: boolean;
}

/** Keeps the first entry of each package, because a block applies to a whole package. */
export function toBlockListApps(apps: ListedApp[], protectedPackages: string[]): BlockListApp[] {
  const appsByPackage = new Map<string, BlockListApp>();
  for (const app of apps) {
    if (!appsByPackage.has(app.packageName)) {
      const isProtected = protectedPackages.includes(app.packageName);
      appsByPackage.set(app.packageName, { ...app, isProtected });
    }
  }
  return [...appsByPackage.values()];
}

/** A stored entry for a protected app has no effect, so it does not count as selected. */
export function isAppSelected(app: BlockListApp, blockedPackages: string[]): boolean {
  return !app.isProtected && blockedPackages.includes(app.packageName);
}

/** Moves selected apps to the start and protected apps to the end, and otherwise keeps the order. */
export function sortBySelection(apps: BlockListApp[], blockedPackages: string[]): BlockListApp[] {
  const selectableApps = apps.filter((app) => !app.isProtected);
  return [
    ...selectableApps.filter((app) => isAppSelected(app, blockedPackages)),
    ...selectableApps.filter((app) => !isAppSelected(app, blockedPackages)),
    ...apps.filter((app) => app.isProtected),
  ];
}
