import { useStore } from 'zustand';
import { useRuntime } from '../runtime/runtimeContext';
import type { DeviceSyncId } from '../runtime/syncScheduler';
import type { StorageHealth } from '../storage/database';

const SYNC_FAILURE_MESSAGES: Record<DeviceSyncId, string> = {
  reminders: 'Your reminders could not be scheduled.',
  focusAlarm: 'The alert for your focus timer could not be set.',
  blockingPolicy: 'App blocking could not be updated.',
  grayscale: 'Your grayscale setting could not be applied.',
};

interface FailureNotice {
  message: string;
  actionLabel: string;
  onAction(): void;
}

function describeStorageFailure(health: StorageHealth): string | undefined {
  const readFailures = Object.values(health.readFailuresByKey);
  if (health.hasWriteFailure) {
    return 'Your latest changes are not saved yet. Your phone may be out of space.';
  }
  if (readFailures.includes('newerVersion')) {
    return 'Some of your data is from a newer version of Tarn. Update Tarn to see and change it.';
  }
  if (readFailures.includes('ioError')) {
    return 'Some of your data could not be loaded. It can’t be changed until it loads.';
  }
  return undefined;
}

/** Returns the most serious current storage or device failure, or null if there is none. */
export function useFailureNotice(): FailureNotice | null {
  const { dailySnapshot, database, syncHealth, retryFailures } = useRuntime();
  const storageHealth = useStore(database.health);
  const failedSyncId = useStore(syncHealth, (state) => state.failedSyncIds[0]);
  const isSnapshotOffered = useStore(dailySnapshot, (state) => state.isOffered);

  const message =
    describeStorageFailure(storageHealth) ?? (failedSyncId && SYNC_FAILURE_MESSAGES[failedSyncId]);
  if (message !== undefined) {
    return { message, actionLabel: 'Retry', onAction: retryFailures };
  }
  if (storageHealth.hasRecoveredValue) {
    return {
      message: isSnapshotOffered
        ? 'Some saved data was damaged. You can restore a safety copy in Settings.'
        : 'Some saved data was damaged. Tarn kept everything it could read.',
      actionLabel: 'OK',
      onAction: () => database.health.setState({ hasRecoveredValue: false }),
    };
  }
  return null;
}
