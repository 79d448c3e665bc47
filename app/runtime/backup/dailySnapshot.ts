import { createStore } from 'zustand/vanilla';
import { DEFAULT_SNAPSHOT_RECORD } from '../../domain/backup/snapshotRecord';
import { createSerialTask } from '../../domain/common/serialTask';
import type { DateKey } from '../../domain/time/calendar';
import { getToday } from '../../services/Clock';
import { serializeBackup } from '../../storage/backupFormat';
import { SNAPSHOT_RECORD_COLLECTION } from '../../storage/collections';
import type { ReadonlyStore } from '../../stores/collectionStore';
import type { RuntimeDependencies } from '../runtimeDependencies';
import { getBackupData } from './exportData';

const OFFER_MESSAGE = 'Your earlier data can still be restored in Settings.';
const FAILURE_MESSAGE = 'Today’s safety copy of your data could not be saved. See Settings.';

interface SnapshotState {
  /** Storage was found empty or damaged, a snapshot exists, and the user has not yet answered. */
  isOffered: boolean;
  hasFailed: boolean;
}

export interface DailySnapshot extends ReadonlyStore<SnapshotState> {
  /** Writes today's snapshot, unless it has been written or the offer is open. */
  saveIfDue(): Promise<void>;
  /** Closes the offer, so that the next snapshot replaces the offered one. */
  closeOffer(): void;
  waitUntilIdle(): Promise<void>;
}

/**
 * Keeps a copy of the data in Tarn's own files, because AsyncStorage deletes a database that it
 * cannot open. The copy is written when the user leaves Tarn, so that it delays no frame.
 */
export function startDailySnapshot(
  { services: { clock, files, lifecycle }, database, stores }: RuntimeDependencies,
  startup: Promise<void>,
): DailySnapshot {
  const { snapshotRecord } = stores;
  const { setState, ...store } = createStore<SnapshotState>(() => ({
    isOffered: false,
    hasFailed: false,
  }));
  let lastWarningDate: DateKey | null = null;

  function isProtected(): boolean {
    const { data, status } = snapshotRecord.getState();
    return status === 'ready' && !data.canOverwrite;
  }

  function allowOverwrite(): boolean {
    return snapshotRecord.update((record) =>
      record.canOverwrite ? record : { ...record, canOverwrite: true },
    );
  }

  function forbidOverwrite(): void {
    const didUpdate = snapshotRecord.update(() => DEFAULT_SNAPSHOT_RECORD);
    if (didUpdate) {
      return;
    }
    // The record holds no user data, so it is safe to write unread. A read in flight still returns
    // the earlier value, so the reset is repeated when that read ends.
    database.write(SNAPSHOT_RECORD_COLLECTION, DEFAULT_SNAPSHOT_RECORD);
    const unsubscribe = snapshotRecord.subscribe(() => {
      unsubscribe();
      snapshotRecord.update(() => DEFAULT_SNAPSHOT_RECORD);
    });
  }

  async function refreshOffer(): Promise<void> {
    const hasSnapshot = isProtected() && (await files.openSnapshot()) !== null;
    setState({ isOffered: hasSnapshot && isProtected() });
  }

  function isSnapshotDue(today: DateKey): boolean {
    const settings = stores.settings.getState();
    // Nothing can be entered before onboarding is done, so until then the store is empty.
    const isEmpty = settings.status === 'ready' && !settings.data.onboardingDone;
    const isSavedToday = snapshotRecord.getState().data.savedDate === today;
    return !isEmpty && !isSavedToday && !store.getState().isOffered;
  }

  /** Resolves to false if a snapshot is due but some key has not loaded. */
  async function saveSnapshot(): Promise<boolean> {
    await refreshOffer();
    const today = getToday(clock);
    if (!isSnapshotDue(today)) {
      return true;
    }
    const data = getBackupData(stores);
    // The record's write starts first: a snapshot without it would be offered at the next start.
    if (data === null || !allowOverwrite()) {
      return false;
    }
    await files.writeSnapshot(serializeBackup(data, clock.getNowMs()));
    return snapshotRecord.update((record) => ({ ...record, savedDate: today }));
  }

  function showDailyWarning(): void {
    const { isOffered, hasFailed } = store.getState();
    const today = getToday(clock);
    const { onboardingDone } = stores.settings.getState().data;
    if ((isOffered || hasFailed) && onboardingDone && today !== lastWarningDate) {
      lastWarningDate = today;
      stores.snackbar.showMessage({ text: isOffered ? OFFER_MESSAGE : FAILURE_MESSAGE });
    }
  }

  const offerTask = createSerialTask(() =>
    refreshOffer().catch(() => setState({ hasFailed: true })),
  );
  const saveTask = createSerialTask(async () => {
    await startup;
    const didSucceed = await saveSnapshot().catch(() => false);
    setState({ hasFailed: !didSucceed });
  });

  database.addDataLossListener(forbidOverwrite);
  snapshotRecord.subscribe(() => void offerTask.requestRun());
  lifecycle.subscribe((isActive) => (isActive ? showDailyWarning() : void saveTask.requestRun()));

  return {
    ...store,
    saveIfDue: saveTask.requestRun,
    closeOffer: allowOverwrite,
    waitUntilIdle: () => offerTask.waitUntilIdle().then(saveTask.waitUntilIdle),
  };
}
