import { type BackupRefusal, createBackupRefusal } from '../../domain/backup/backupRefusal';
import { createWaterHabit } from '../../domain/habits/waterHabit';
import { EMPTY_TASK_DRAFT } from '../../domain/tasks/task';
import type { Notifier } from '../../services/Notifier';
import type { BackupData } from '../../storage/backupFormat';
import { DEFAULT_STORED_DATA, type StoredData } from '../../storage/storedData';
import type { AppStores } from '../../stores/appStores';
import type { RuntimeDependencies } from '../runtimeDependencies';

/** `didCleanUp` is false if a notification or a file of the previous data remains. */
export type ReplaceResult = { status: 'restored' | 'reset'; didCleanUp: boolean } | BackupRefusal;

function clearTransientState({ habitDraftCache, snackbar, tasks }: AppStores): void {
  habitDraftCache.clear();
  tasks.newTaskDraft.setState(EMPTY_TASK_DRAFT);
  tasks.clearUndoHistory();
  snackbar.dismissMessage();
}

/** Resolves to false if nothing changed. The device syncs follow the stores by themselves. */
function replaceStoredData(
  { database, stores }: RuntimeDependencies,
  data: Partial<StoredData>,
): Promise<boolean> {
  return didAllSucceed([
    database.replaceAll({ ...DEFAULT_STORED_DATA, ...data }, () => clearTransientState(stores)),
  ]);
}

async function dismissNotifications(notifier: Notifier): Promise<void> {
  for (const { id } of await notifier.listPresented()) {
    await notifier.dismiss(id);
  }
}

async function didAllSucceed(operations: Promise<void>[]): Promise<boolean> {
  const results = await Promise.allSettled(operations);
  return results.every(({ status }) => status === 'fulfilled');
}

/** Replaces everything with `data`, which `parseBackup` has validated, and ends a focus session. */
export async function restoreData(
  dependencies: RuntimeDependencies,
  data: BackupData,
): Promise<ReplaceResult> {
  const { services, stores } = dependencies;
  // An open snapshot offer stays open, because the snapshot may be newer than `data`.
  const snapshotRecord = stores.snapshotRecord.getState().data;
  if (!(await replaceStoredData(dependencies, { ...data, snapshotRecord }))) {
    return createBackupRefusal('storageWriteFailure');
  }
  const didCleanUp = await didAllSucceed([dismissNotifications(services.notifier)]);
  return { status: 'restored', didCleanUp };
}

/** Returns Tarn to its first launch. It reads no value, so an unreadable key cannot stop it. */
export async function resetData(dependencies: RuntimeDependencies): Promise<ReplaceResult> {
  const { services, database } = dependencies;
  const didReplace = await replaceStoredData(dependencies, {
    habits: [createWaterHabit(services.clock.getNowMs())],
    snapshotRecord: { canOverwrite: true, savedDate: null },
  });
  if (!didReplace) {
    return createBackupRefusal('storageWriteFailure');
  }
  const didCleanUp = await didAllSucceed([
    dismissNotifications(services.notifier),
    database.deleteRecoveryValues(),
    services.files.deleteSnapshot(),
    services.wallpaperPhotos.deleteAllPhotos(),
  ]);
  return { status: 'reset', didCleanUp };
}
