import type { AppReference, HiddenApp, RenamedApp } from '../../domain/apps/appPreferences';
import type { AppServices } from '../../services/AppServices';
import {
  FAVORITE_APPS_COLLECTION,
  HIDDEN_APPS_COLLECTION,
  RENAMED_APPS_COLLECTION,
} from '../../storage/collections';
import type { Database } from '../../storage/database';
import { type CollectionStore, createCollectionStore } from '../collectionStore';
import { createInstalledAppsStore, type InstalledAppsStore } from './installedAppsStore';

export interface AppListStores {
  installedApps: InstalledAppsStore;
  hiddenApps: CollectionStore<HiddenApp[]>;
  favoriteApps: CollectionStore<AppReference[]>;
  renamedApps: CollectionStore<RenamedApp[]>;
}

export function createAppListStores(database: Database, services: AppServices): AppListStores {
  return {
    installedApps: createInstalledAppsStore(services.installedApps),
    hiddenApps: createCollectionStore(database, HIDDEN_APPS_COLLECTION),
    favoriteApps: createCollectionStore(database, FAVORITE_APPS_COLLECTION),
    renamedApps: createCollectionStore(database, RENAMED_APPS_COLLECTION),
  };
}
