import { createStore } from 'zustand/vanilla';
import { createSerialTask } from '../domain/common/serialTask';
import type { Unsubscribe } from '../services/subscription';
import type { ReadonlyStore } from '../stores/collectionStore';

export type DeviceSyncId = 'reminders' | 'focusAlarm' | 'blockingPolicy' | 'grayscale';

/** Pushes one part of the stores' state to the device. */
export interface DeviceSync {
  id: DeviceSyncId;
  /** The stores whose changes trigger a run. */
  sources: { subscribe(listener: () => void): Unsubscribe }[];
  /**
   * Derives the expected device state and applies it: everything on the first run, and the
   * difference afterward. Must be idempotent. A rejection shows a banner with Retry.
   */
  run(): Promise<void>;
}

export interface SyncHealth {
  failedSyncIds: DeviceSyncId[];
}

export interface SyncScheduler {
  health: ReadonlyStore<SyncHealth>;
  /** Runs every sync, and from then on whenever one of its sources changes. */
  start(): void;
  runAll(): void;
  waitUntilIdle(): Promise<void>;
}

export function createSyncScheduler(syncs: DeviceSync[]): SyncScheduler {
  const health = createStore<SyncHealth>(() => ({ failedSyncIds: [] }));

  function recordResult(syncId: DeviceSyncId, didFail: boolean): void {
    const { failedSyncIds } = health.getState();
    if (didFail !== failedSyncIds.includes(syncId)) {
      const otherIds = failedSyncIds.filter((id) => id !== syncId);
      health.setState({ failedSyncIds: didFail ? [...otherIds, syncId] : otherIds });
    }
  }

  async function runSync(sync: DeviceSync): Promise<void> {
    try {
      await sync.run();
      recordResult(sync.id, false);
    } catch {
      recordResult(sync.id, true);
    }
  }

  const entries = syncs.map((sync) => ({ sync, task: createSerialTask(() => runSync(sync)) }));

  function runAll(): void {
    entries.forEach(({ task }) => void task.requestRun());
  }

  function start(): void {
    for (const { sync, task } of entries) {
      sync.sources.forEach((source) => source.subscribe(() => void task.requestRun()));
    }
    runAll();
  }

  async function waitUntilIdle(): Promise<void> {
    await Promise.all(entries.map(({ task }) => task.waitUntilIdle()));
  }

  return { health, start, runAll, waitUntilIdle };
}
