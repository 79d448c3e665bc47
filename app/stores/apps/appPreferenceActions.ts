import type { AppReference, HiddenApp, RenamedApp } from '../../domain/apps/appPreferences';
import {
  createAppReference,
  findReferencedApp,
  isReferenceTo,
} from '../../domain/apps/appReferences';
import { appendFavorite, swapFavoriteReferences } from '../../domain/apps/favoriteApps';
import type { InstalledApp } from '../../domain/apps/installedApp';
import { toTimestamp } from '../../domain/time/calendar';
import type { Clock } from '../../services/Clock';
import type { CollectionStore } from '../collectionStore';
import type { InstalledAppsStore } from './installedAppsStore';

export interface AppPreferenceStores {
  installedApps: InstalledAppsStore;
  hiddenApps: CollectionStore<HiddenApp[]>;
  favoriteApps: CollectionStore<AppReference[]>;
  renamedApps: CollectionStore<RenamedApp[]>;
}

export type AppEditResult = 'applied' | 'notLoaded' | 'favoriteLimit';

export interface AppPreferenceActions {
  hidePackage(packageName: string): AppEditResult;
  unhidePackage(packageName: string): AppEditResult;
  addFavorite(app: InstalledApp): AppEditResult;
  removeFavorite(app: InstalledApp): AppEditResult;
  swapFavorites(firstApp: InstalledApp, secondApp: InstalledApp): AppEditResult;
  /** A `label` equal to the app's own removes the rename. */
  renameApp(app: InstalledApp, label: string): AppEditResult;
  /** Removes the favorites and renames of `packageName` in each profile that no longer lists it. */
  pruneReferences(packageName: string): void;
}

function applyEdit<Data>(
  store: CollectionStore<Data>,
  transform: (data: Data) => Data,
): AppEditResult {
  return store.update(transform) ? 'applied' : 'notLoaded';
}

function omitPackage(entries: HiddenApp[], packageName: string): HiddenApp[] {
  return entries.filter((entry) => entry.packageName !== packageName);
}

export function createAppPreferenceActions(
  stores: AppPreferenceStores,
  clock: Clock,
): AppPreferenceActions {
  const { installedApps, hiddenApps, favoriteApps, renamedApps } = stores;

  function listVisibleApps(): InstalledApp[] {
    const hiddenPackages = new Set(hiddenApps.getState().data.map((entry) => entry.packageName));
    return installedApps.getState().apps.filter((app) => !hiddenPackages.has(app.packageName));
  }

  function omitApp<Entry extends AppReference>(entries: Entry[], app: InstalledApp): Entry[] {
    return entries.filter((entry) => !isReferenceTo(entry, app, installedApps.getState().apps));
  }

  function hidePackage(packageName: string): AppEditResult {
    const hiddenAt = toTimestamp(clock.getNowMs());
    return applyEdit(hiddenApps, (entries) => [
      ...omitPackage(entries, packageName),
      { packageName, hiddenAt },
    ]);
  }

  function unhidePackage(packageName: string): AppEditResult {
    return applyEdit(hiddenApps, (entries) => omitPackage(entries, packageName));
  }

  function addFavorite(app: InstalledApp): AppEditResult {
    const otherReferences = omitApp(favoriteApps.getState().data, app);
    const references = appendFavorite(otherReferences, app, listVisibleApps());
    return references === null ? 'favoriteLimit' : applyEdit(favoriteApps, () => references);
  }

  function removeFavorite(app: InstalledApp): AppEditResult {
    return applyEdit(favoriteApps, (references) => omitApp(references, app));
  }

  function swapFavorites(firstApp: InstalledApp, secondApp: InstalledApp): AppEditResult {
    return applyEdit(favoriteApps, (references) =>
      swapFavoriteReferences(references, firstApp, secondApp, listVisibleApps()),
    );
  }

  function renameApp(app: InstalledApp, label: string): AppEditResult {
    const addedEntries = label === app.label ? [] : [{ ...createAppReference(app), label }];
    return applyEdit(renamedApps, (entries) => [...omitApp(entries, app), ...addedEntries]);
  }

  function pruneReferences(packageName: string): void {
    const { apps } = installedApps.getState();
    function shouldKeep(entry: AppReference): boolean {
      return entry.packageName !== packageName || findReferencedApp(apps, entry) !== undefined;
    }
    favoriteApps.update((entries) => entries.filter(shouldKeep));
    renamedApps.update((entries) => entries.filter(shouldKeep));
  }

  return {
    hidePackage,
    unhidePackage,
    addFavorite,
    removeFavorite,
    swapFavorites,
    renameApp,
    pruneReferences,
  };
}
