import {
  type BackupRefusal,
  createBackupRefusal,
  MAX_BACKUP_BYTES,
} from '../../domain/backup/backupRefusal';
import { createHistoryCsv } from '../../domain/backup/historyCsv';
import { getLocalDate } from '../../domain/time/calendar';
import { getToday } from '../../services/Clock';
import type { Files, TextDocument } from '../../services/Files';
import { BACKUP_COLLECTIONS, type BackupData, serializeBackup } from '../../storage/backupFormat';
import { exceedsByteLimit } from '../../storage/byteLimit';
import { type AppStores, getCollectionStores } from '../../stores/appStores';
import type { RuntimeDependencies } from '../runtimeDependencies';

export type ExportResult =
  { status: 'saved'; fileName: string } | { status: 'canceled' } | BackupRefusal;

/**
 * Returns null unless every key has loaded. It reads the stores rather than the database, so it
 * includes changes that a full disk has kept from being stored.
 */
export function getBackupData(stores: AppStores): BackupData | null {
  const collectionStores = getCollectionStores(stores);
  const states = BACKUP_COLLECTIONS.map(({ key }) => ({
    key,
    ...collectionStores[key].getState(),
  }));
  const { logsByMonth, historyStatus } = stores.habitLogs.getState();
  if (historyStatus !== 'ready' || states.some(({ status }) => status !== 'ready')) {
    return null;
  }
  const loggedMonths = Object.entries(logsByMonth).filter(([, log]) => Object.keys(log).length > 0);
  return {
    ...Object.fromEntries(states.map(({ key, data }) => [key, data])),
    habitLogs: Object.fromEntries(loggedMonths),
  } as BackupData;
}

async function saveDocument(files: Files, document: TextDocument): Promise<ExportResult> {
  try {
    const didSave = await files.saveDocument(document);
    return didSave ? { status: 'saved', fileName: document.name } : { status: 'canceled' };
  } catch {
    return createBackupRefusal('fileWriteFailure');
  }
}

export async function exportBackup({
  services,
  stores,
}: RuntimeDependencies): Promise<ExportResult> {
  await stores.habitLogs.loadHistory();
  const data = getBackupData(stores);
  if (data === null) {
    return createBackupRefusal('dataNotLoaded');
  }
  const nowMs = services.clock.getNowMs();
  const text = serializeBackup(data, nowMs);
  if (exceedsByteLimit(text, MAX_BACKUP_BYTES)) {
    return createBackupRefusal('oversizedData');
  }
  const name = `tarn-backup-${getLocalDate(nowMs)}.json`;
  return saveDocument(services.files, { name, mimeType: 'application/json', text });
}

export async function exportHabitHistory({
  services,
  stores,
}: RuntimeDependencies): Promise<ExportResult> {
  await stores.habitLogs.loadHistory();
  const { data: habits, status } = stores.habits.getState();
  const { logsByMonth, historyStatus } = stores.habitLogs.getState();
  if (status !== 'ready' || historyStatus !== 'ready') {
    return createBackupRefusal('dataNotLoaded');
  }
  const today = getToday(services.clock);
  return saveDocument(services.files, {
    name: `tarn-habits-${today}.csv`,
    mimeType: 'text/csv',
    text: createHistoryCsv(habits, logsByMonth, today),
  });
}
