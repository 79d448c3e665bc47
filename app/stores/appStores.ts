import type { AppServices } from '../services/AppServices';
import type { Database } from '../storage/database';
import type { LoadStatus } from './collectionStore';
import { createHabitStores, type HabitStores } from './habits/habitStores';
import { createHandledResponsesStore, type HandledResponsesStore } from './handledResponsesStore';
import { createInstalledAppsStore, type InstalledAppsStore } from './installedAppsStore';
import { createLaunchRequestStore, type LaunchRequestStore } from './launchRequestStore';
import { createPermissionsStore, type PermissionsStore } from './permissionsStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createSnackbarStore, type SnackbarStore } from './snackbarStore';
import { createSystemStore, type SystemStore } from './systemStore';

export interface AppStores extends HabitStores {
  handledResponses: HandledResponsesStore;
  installedApps: InstalledAppsStore;
  launchRequest: LaunchRequestStore;
  permissions: PermissionsStore;
  settings: SettingsStore;
  snackbar: SnackbarStore;
  system: SystemStore;
}

interface LoadableStore {
  load(): Promise<void>;
  getState(): { status: LoadStatus };
}

export function createAppStores(services: AppServices, database: Database): AppStores {
  return {
    ...createHabitStores(database, services.clock),
    handledResponses: createHandledResponsesStore(database),
    installedApps: createInstalledAppsStore(services.installedApps),
    launchRequest: createLaunchRequestStore(),
    permissions: createPermissionsStore(services.permissions),
    settings: createSettingsStore(database),
    snackbar: createSnackbarStore(services.clock),
    system: createSystemStore(services),
  };
}

/** Returns the stores that hold one storage key each. Habit logs have a key per month. */
export function listCollectionStores(stores: AppStores): LoadableStore[] {
  return [stores.settings, stores.habits, stores.handledResponses];
}
