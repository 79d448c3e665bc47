import type { AppReference } from './appPreferences';
import { createAppReference, findReferencedApp, isReferenceTo } from './appReferences';
import type { InstalledApp } from './installedApp';

export const MAX_FAVORITE_COUNT = 6;

/** Returns the favorites that are among `visibleApps`, in their order on Home. */
export function listFavoriteApps<App extends InstalledApp>(
  references: AppReference[],
  visibleApps: App[],
): App[] {
  const apps = references.flatMap((reference) => findReferencedApp(visibleApps, reference) ?? []);
  return [...new Set(apps)].slice(0, MAX_FAVORITE_COUNT);
}

/**
 * Appends `app`, or returns null if Home is full. The reference of a hidden or unavailable app is
 * kept in case the app returns, but only until its slot is needed.
 */
export function appendFavorite(
  references: AppReference[],
  app: InstalledApp,
  visibleApps: InstalledApp[],
): AppReference[] | null {
  const keptReferences =
    references.length < MAX_FAVORITE_COUNT
      ? references
      : listFavoriteApps(references, visibleApps).map(createAppReference);
  if (keptReferences.length === MAX_FAVORITE_COUNT) {
    return null;
  }
  return [...keptReferences, createAppReference(app)];
}

export function swapFavoriteReferences(
  references: AppReference[],
  firstApp: InstalledApp,
  secondApp: InstalledApp,
  visibleApps: InstalledApp[],
): AppReference[] {
  return references.map((reference) => {
    if (isReferenceTo(reference, firstApp, visibleApps)) {
      return createAppReference(secondApp);
    }
    return isReferenceTo(reference, secondApp, visibleApps)
      ? createAppReference(firstApp)
      : reference;
  });
}
