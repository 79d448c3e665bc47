import type { SnapshotRecord } from '../domain/backup/snapshotRecord';
import type { AppServices } from '../services/AppServices';
import { SNAPSHOT_RECORD_COLLECTION } from '../storage/collections';
import type { Database } from '../storage/database';
import type { CollectionKey, StoredData } from '../storage/storedData';
import { type AppListStores, createAppListStores } from './apps/appListStores';
import { createBellDismissalsStore, type BellDismissalsStore } from './bellDismissalsStore';
import { type CollectionStore, createCollectionStore } from './collectionStore';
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
  snapshotRecord: CollectionStore<SnapshotRecord>;
  system: SystemStore;
  tasks: TasksStore;
}

type CollectionStores = { [Key in CollectionKey]: CollectionStore<StoredData[Key]> };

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
    snapshotRecord: createCollectionStore(database, SNAPSHOT_RECORD_COLLECTION),
    system: createSystemStore(services),
    tasks: createTasksStore(database, clock),
  };
}

/** Returns the stores that hold one storage key each, by key. Habit logs have a key per month. */
export function getCollectionStores(stores: AppStores): CollectionStores {
  return {
    bellDismissals: stores.bellDismissals,
    favoriteApps: stores.favoriteApps,
    focusConfig: stores.focusConfig,
    focusSession: stores.focusSession,
    grayscaleSchedule: stores.grayscale,
    habits: stores.habits,
    handledResponses: stores.handledResponses,
    hiddenApps: stores.hiddenApps,
    renamedApps: stores.renamedApps,
    settings: stores.settings,
    snapshotRecord: stores.snapshotRecord,
    tasks: stores.tasks,
  };
}
