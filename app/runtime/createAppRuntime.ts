import { createSerialTask } from '../domain/common/serialTask';
import { getMonthKey } from '../domain/time/calendar';
import type { AppServices } from '../services/AppServices';
import type { NotificationResponse } from '../services/Notifier';
import { createDatabase } from '../storage/database';
import { type AppStores, createAppStores, getCollectionStores } from '../stores/appStores';
import { type DailySnapshot, startDailySnapshot } from './backup/dailySnapshot';
import { createBlockingPolicySync } from './blocking/syncBlockingPolicy';
import { createFocusAlarmSync } from './focus/syncFocusAlarm';
import { watchFocusDeadline } from './focus/watchFocusDeadline';
import { createGrayscaleSync } from './grayscale/syncGrayscale';
import { handleNotificationResponse } from './handleNotificationResponse';
import { createRemindersSync } from './reminders/syncReminders';
import type { RuntimeDependencies } from './runtimeDependencies';
import { createSyncScheduler, type SyncScheduler } from './syncScheduler';
import { watchInstalledApps } from './watchInstalledApps';
import { watchLaunchRequests } from './watchLaunchRequests';
import { watchSystemTime } from './watchSystemTime';

export interface AppRuntime extends RuntimeDependencies {
  /** Resolves once the data for Home's first frame has been read. */
  ready: Promise<void>;
  syncHealth: SyncScheduler['health'];
  dailySnapshot: DailySnapshot;
  /** Repeats every failed read, write and device sync. */
  retryFailures(): Promise<void>;
  /** Resolves once start-up, notification responses, queued writes and device syncs have finished. */
  waitUntilIdle(): Promise<void>;
}

async function loadUnreadCollections(stores: AppStores): Promise<void> {
  const unreadStores = Object.values(getCollectionStores(stores)).filter(
    (store) => store.getState().status !== 'ready',
  );
  await Promise.all(unreadStores.map((store) => store.load()));
}

async function loadHomeData(stores: AppStores): Promise<void> {
  await Promise.all([
    loadUnreadCollections(stores),
    stores.habitLogs.loadMonth(getMonthKey(stores.system.getState().today)),
    stores.permissions.refresh(),
  ]);
}

/**
 * Creates the stores and starts loading them. It is called once per process, outside React, so the
 * UI and a background notification action share the same state.
 */
export function createAppRuntime(services: AppServices): AppRuntime {
  const database = createDatabase(services.keyValueStorage, services.clock);
  const stores = createAppStores(services, database);
  const dependencies: RuntimeDependencies = { services, database, stores };
  const syncScheduler = createSyncScheduler([
    createRemindersSync(dependencies),
    createFocusAlarmSync(dependencies),
    createBlockingPolicySync(dependencies),
    createGrayscaleSync(dependencies),
  ]);
  const pendingResponses = new Set<Promise<void>>();

  const ready = loadHomeData(stores);
  const startup = ready.then(() => {
    syncScheduler.start();
    return stores.habitLogs.loadHistory();
  });

  const dailySnapshot = startDailySnapshot(dependencies, startup);

  const resumeTask = createSerialTask(async () => {
    await ready;
    await stores.permissions.refresh();
    syncScheduler.runAll();
  });

  const retryTask = createSerialTask(async () => {
    await startup;
    await Promise.all([loadUnreadCollections(stores), stores.habitLogs.retryHistory()]);
    await database.flush();
    syncScheduler.runAll();
  });

  async function waitUntilIdle(): Promise<void> {
    await startup;
    await Promise.all([resumeTask.waitUntilIdle(), retryTask.waitUntilIdle(), ...pendingResponses]);
    await dailySnapshot.waitUntilIdle();
    await syncScheduler.waitUntilIdle();
    await database.flush();
  }

  async function handleResponse(response: NotificationResponse): Promise<void> {
    const pendingResponse = ready.then(() => handleNotificationResponse(dependencies, response));
    pendingResponses.add(pendingResponse);
    await pendingResponse.finally(() => pendingResponses.delete(pendingResponse));
    // A background runtime is destroyed 2 s after this resolves, so the syncs must have finished.
    await waitUntilIdle();
  }

  /** The user may have left to free up space, so a storage failure is retried on their return. */
  function handleResume(): void {
    void resumeTask.requestRun();
    const { hasWriteFailure, readFailuresByKey } = database.health.getState();
    if (hasWriteFailure || Object.values(readFailuresByKey).includes('ioError')) {
      void retryTask.requestRun();
    }
  }

  services.notifier.setResponseHandler(handleResponse);
  watchSystemTime(dependencies);
  watchInstalledApps(dependencies);
  watchFocusDeadline(dependencies);
  watchLaunchRequests(dependencies);
  services.lifecycle.subscribe((isActive) => (isActive ? handleResume() : void database.flush()));

  return {
    ...dependencies,
    ready,
    syncHealth: syncScheduler.health,
    dailySnapshot,
    retryFailures: retryTask.requestRun,
    waitUntilIdle,
  };
}
