import type { AppReference, HiddenApp, RenamedApp } from '../../domain/apps/appPreferences';
import {
  createAppReference,
  findReferencedApp,
  isReferenceTo,
} from '../../domain/apps/appReferences';
import {
  appendFavorite,
  MAX_FAVORITE_COUNT,
  swapFavoriteReferences,
} from '../../domain/apps/favoriteApps';
import type { InstalledApp } from '../../domain/apps/installedApp';
import type { ActionResult, Refusal } from '../../domain/common/actionResult';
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

const STORAGE_REFUSAL: Refusal = {
  isApplied: false,
  message: 'Tarn couldn’t read your app settings, so nothing was changed.',
};
const FAVORITE_LIMIT_REFUSAL: Refusal = {
  isApplied: false,
  message: `Home has room for ${MAX_FAVORITE_COUNT} apps. Remove one first.`,
};

export interface AppPreferenceActions {
  hidePackage(packageName: string): ActionResult;
  unhidePackage(packageName: string): ActionResult;
  addFavorite(app: InstalledApp): ActionResult;
  removeFavorite(app: InstalledApp): ActionResult;
  swapFavorites(firstApp: InstalledApp, secondApp: InstalledApp): ActionResult;
  /** A `label` equal to the app's own removes the rename. */
  renameApp(app: InstalledApp, label: string): ActionResult;
  /** Removes the favorites and renames of `packageName` in each profile that no longer lists it. */
  pruneReferences(packageName: string): void;
}

function applyEdit<Data>(
  store: CollectionStore<Data>,
  transform: (data: Data) => Data,
): ActionResult {
  return store.update(transform) ? { isApplied: true } : STORAGE_REFUSAL;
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

  function hidePackage(packageName: string): ActionResult {
    const hiddenAt = toTimestamp(clock.getNowMs());
    return applyEdit(hiddenApps, (entries) => [
      ...omitPackage(entries, packageName),
      { packageName, hiddenAt },
    ]);
  }

  function unhidePackage(packageName: string): ActionResult {
    return applyEdit(hiddenApps, (entries) => omitPackage(entries, packageName));
  }

  function addFavorite(app: InstalledApp): ActionResult {
    const otherReferences = omitApp(favoriteApps.getState().data, app);
    const references = appendFavorite(otherReferences, app, listVisibleApps());
    return references === null ? FAVORITE_LIMIT_REFUSAL : applyEdit(favoriteApps, () => references);
  }

  function removeFavorite(app: InstalledApp): ActionResult {
    return applyEdit(favoriteApps, (references) => omitApp(references, app));
  }

  function swapFavorites(firstApp: InstalledApp, secondApp: InstalledApp): ActionResult {
    return applyEdit(favoriteApps, (references) =>
      swapFavoriteReferences(references, firstApp, secondApp, listVisibleApps()),
    );
  }

  function renameApp(app: InstalledApp, label: string): ActionResult {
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
