import type { AppServices } from '../../services/AppServices';
import {
  FAVORITE_APPS_COLLECTION,
  HIDDEN_APPS_COLLECTION,
  RENAMED_APPS_COLLECTION,
} from '../../storage/collections';
import type { Database } from '../../storage/database';
import { createCollectionStore } from '../collectionStore';
import {
  type AppPreferenceActions,
  type AppPreferenceStores,
  createAppPreferenceActions,
} from './appPreferenceActions';
import { createInstalledAppsStore } from './installedAppsStore';

export interface AppListStores extends AppPreferenceStores {
  appActions: AppPreferenceActions;
}

export function createAppListStores(database: Database, services: AppServices): AppListStores {
  const stores = {
    installedApps: createInstalledAppsStore(services.installedApps),
    hiddenApps: createCollectionStore(database, HIDDEN_APPS_COLLECTION),
    favoriteApps: createCollectionStore(database, FAVORITE_APPS_COLLECTION),
    renamedApps: createCollectionStore(database, RENAMED_APPS_COLLECTION),
  };
  return { ...stores, appActions: createAppPreferenceActions(stores, services.clock) };
}
