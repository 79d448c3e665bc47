import type { z } from 'zod';
import { type BackupRefusal, createBackupRefusal } from '../domain/backup/backupRefusal';
import { findRuleViolation } from '../domain/backup/backupRules';
import { ensureWaterHabit } from '../domain/habits/waterHabit';
import {
  type Backup,
  type BackupData,
  backupHeaderSchema,
  createBackupSchema,
  FORMAT_NAME,
  REPLACEMENT_CHARACTER,
} from './backupFormat';
import { exceedsByteLimit } from './byteLimit';
import { SCHEMA_VERSION } from './envelope';
import { DEFAULT_STORED_DATA, encodeStoredData } from './storedData';

/** Android writes a larger value, but cannot read it back through its 2 MiB cursor window. */
const MAX_VALUE_BYTES = 2_000_000;

export type ParseResult = { status: 'valid'; backup: Backup } | BackupRefusal;

function hasFormatName(text: string): boolean {
  return text.includes(`"${FORMAT_NAME}"`);
}

function getSyntaxFailureReason(text: string): BackupRefusal['reason'] {
  if (text === '') {
    return 'emptyFile';
  }
  if (text.startsWith('{') || hasFormatName(text)) {
    return 'damagedFile';
  }
  return text.includes(REPLACEMENT_CHARACTER) ? 'wrongEncoding' : 'foreignFile';
}

/** Names the location of the first issue, such as "habits › item 2 › name". */
function createSchemaRefusal({ issues }: z.ZodError): BackupRefusal {
  const location = (issues[0]?.path ?? [])
    .filter((segment) => segment !== 'data')
    .map((segment) => (typeof segment === 'number' ? `item ${segment + 1}` : String(segment)))
    .join(' › ');
  return createBackupRefusal('invalidValue', `${location}.`);
}

function checkValueSizes(data: BackupData): BackupRefusal | undefined {
  const entries = encodeStoredData({ ...DEFAULT_STORED_DATA, ...data });
  const [key] = entries.find(([, value]) => exceedsByteLimit(value, MAX_VALUE_BYTES)) ?? [];
  return key === undefined ? undefined : createBackupRefusal('oversizedValue', `${key}.`);
}

function validateContent(json: unknown): ParseResult {
  const result = createBackupSchema().safeParse(json);
  if (!result.success) {
    return createSchemaRefusal(result.error);
  }
  const { createdAt, data: fileData } = result.data;
  const data = { ...fileData, habits: ensureWaterHabit(fileData.habits, Date.parse(createdAt)) };
  const refusal = findRuleViolation(data) ?? checkValueSizes(data);
  return refusal ?? { status: 'valid', backup: { createdAt, data } };
}

/** Validates a whole backup file. Unlike a stored value, a damaged file is never salvaged. */
export function parseBackup(fileText: string): ParseResult {
  // `trim` also removes the byte order mark that some editors add.
  const text = fileText.trim();
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return createBackupRefusal(getSyntaxFailureReason(text));
  }
  const header = backupHeaderSchema.safeParse(json);
  if (!header.success) {
    return hasFormatName(text)
      ? createSchemaRefusal(header.error)
      : createBackupRefusal('foreignFile');
  }
  if (header.data.schemaVersion > SCHEMA_VERSION) {
    return createBackupRefusal('newerVersion');
  }
  if (text.includes(REPLACEMENT_CHARACTER)) {
    return createBackupRefusal('wrongEncoding');
  }
  return validateContent(json);
}
