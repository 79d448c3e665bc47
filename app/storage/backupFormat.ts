import { z } from 'zod';
import { timestampSchema, toTimestamp } from '../domain/time/calendar';
import { COLLECTIONS } from './collections';
import { SCHEMA_VERSION } from './envelope';
import { createHistorySchema } from './logSchemas';
import type { StoredData } from './storedData';

export const FORMAT_NAME = 'tarn-backup';

/** The collections that describe one phone. A backup holds every other one. */
const DEVICE_KEYS = ['focusSession', 'snapshotRecord'] as const;

/** What a UTF-8 decoder substitutes for bytes that are not UTF-8. */
export const REPLACEMENT_CHARACTER = '\ufffd';

export const BACKUP_COLLECTIONS = COLLECTIONS.filter(({ key }) =>
  DEVICE_KEYS.every((deviceKey) => deviceKey !== key),
);

export type BackupData = Omit<StoredData, (typeof DEVICE_KEYS)[number]>;

export interface Backup {
  createdAt: string;
  data: BackupData;
}

/** The fields that every version of the format keeps. */
export const backupHeaderSchema = z.object({
  format: z.literal(FORMAT_NAME),
  schemaVersion: z.int().min(1),
});

export function createBackupSchema(): z.ZodType<Backup> {
  const dataSchema: z.ZodType = z.object({
    ...Object.fromEntries(BACKUP_COLLECTIONS.map(({ key, schema }) => [key, schema])),
    habitLogs: createHistorySchema(),
  });
  return z.object({ createdAt: timestampSchema, data: dataSchema as z.ZodType<BackupData> });
}

/** Escapes any `REPLACEMENT_CHARACTER` in user text, so that a literal one proves a wrong encoding. */
export function serializeBackup(data: BackupData, nowMs: number): string {
  const header = { format: FORMAT_NAME, schemaVersion: SCHEMA_VERSION };
  const text = JSON.stringify({ ...header, createdAt: toTimestamp(nowMs), data });
  return text.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}
