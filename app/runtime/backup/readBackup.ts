import { createBackupRefusal, MAX_BACKUP_BYTES } from '../../domain/backup/backupRefusal';
import type { ReadableFile } from '../../services/Files';
import { parseBackup, type ParseResult } from '../../storage/parseBackup';

export type ReadResult = ParseResult | { status: 'canceled' };

/** Reads and validates the file that `openFile` resolves to. It changes nothing. */
export async function readBackup(
  openFile: () => Promise<ReadableFile | null>,
): Promise<ReadResult> {
  let text: string;
  try {
    const file = await openFile();
    if (file === null) {
      return { status: 'canceled' };
    }
    if (file.sizeBytes > MAX_BACKUP_BYTES) {
      return createBackupRefusal('oversizedFile');
    }
    text = await file.readText();
  } catch {
    return createBackupRefusal('unreadableFile');
  }
  return parseBackup(text);
}
