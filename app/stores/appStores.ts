import type { AppServices } from '../services/AppServices';
import type { Database } from '../storage/database';
import { type AppListStores, createAppListStores } from './apps/appListStores';
import { createBellDismissalsStore, type BellDismissalsStore } from './bellDismissalsStore';
import type { LoadStatus } from './collectionStore';
import { createFocusConfigStore, type FocusConfigStore } from './focus/focusConfigStore';
import { createFocusSessionStore, type FocusSessionStore } from './focus/focusSessionStore';
import { createGrayscaleStore, type GrayscaleStore } from './grayscaleStore';
import { createHabitStores, type HabitStores } from './habits/habitStores';
import { createHandledResponsesStore, type HandledResponsesStore } from './handledResponsesStore';
import { createLaunchRequestStore, type LaunchRequestStore } from './launchRequestStore';
import { createPermissionsStore, type PermissionsStore } from './permissionsStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createSnackbarStore, type SnackbarStore } from './snackbarStore';
import { createSystemStore, type SystemStore } from './systemStore';
import { createTasksStore, type TasksStore } from './tasksStore';

export interface AppStores extends AppListStores, HabitStores {
  bellDismissals: BellDismissalsStore;
  focusConfig: FocusConfigStore;
  focusSession: FocusSessionStore;
  grayscale: GrayscaleStore;
  handledResponses: HandledResponsesStore;
  launchRequest: LaunchRequestStore;
  permissions: PermissionsStore;
  settings: SettingsStore;
  snackbar: SnackbarStore;
  system: SystemStore;
  tasks: TasksStore;
}

interface LoadableStore {
  load(): Promise<void>;
  getState(): { status: LoadStatus };
}

export function createAppStores(services: AppServices, database: Database): AppStores {
  const { clock } = services;
  const focusConfig = createFocusConfigStore(database);
  return {
    ...createAppListStores(database, services),
    ...createHabitStores(database, clock),
    bellDismissals: createBellDismissalsStore(database, clock),
    focusConfig,
    focusSession: createFocusSessionStore(database, clock, focusConfig),
    grayscale: createGrayscaleStore(database, services),
    handledResponses: createHandledResponsesStore(database),
    launchRequest: createLaunchRequestStore(),
    permissions: createPermissionsStore(services.permissions),
    settings: createSettingsStore(database),
    snackbar: createSnackbarStore(services.clock),
    system: createSystemStore(services),
    tasks: createTasksStore(database, clock),
  };
}

/** Returns the stores that hold one storage key each. Habit logs have a key per month. */
export function listCollectionStores(stores: AppStores): LoadableStore[] {
  return [
    stores.bellDismissals,
    stores.favoriteApps,
    stores.focusConfig,
    stores.focusSession,
    stores.grayscale,
    stores.habits,
    stores.handledResponses,
    stores.hiddenApps,
    stores.renamedApps,
    stores.settings,
    stores.tasks,
  ];
}
