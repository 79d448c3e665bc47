export const MAX_BACKUP_BYTES = 20_000_000;

const MESSAGES_BY_REASON = {
  emptyFile: 'This file is empty. Try copying the backup again.',
  damagedFile: 'This file is incomplete or damaged. Try copying the backup again.',
  foreignFile: 'This file is not a Tarn backup. Look for a name that starts with “tarn-backup”.',
  wrongEncoding: 'This file is not a Tarn backup, or was saved again in a format other than UTF-8.',
  newerVersion: 'This backup is from a newer version of Tarn. Update Tarn to restore it.',
  oversizedFile: 'This file is larger than 20 MB, the most that a backup can hold.',
  unreadableFile: 'This file could not be opened. If it is in the cloud, download it first.',
  invalidValue: 'Part of this backup is missing or not valid:',
  oversizedValue: 'Part of this backup is too large for Android to store:',
  habitLimit: 'This backup has more than 100 habits, the most that Tarn can hold.',
  reminderLimit: 'This backup has more than 400 reminders, the most that Tarn can set.',
  favoriteLimit: 'This backup has more than 6 favorite apps, the most that Home can show.',
  taskLimit: 'The tasks in this backup do not fit.',
  duplicateHabit: 'This backup lists the same habit twice:',
  duplicateTask: 'This backup lists the same task twice:',
  duplicateReminder: 'This backup lists the same reminder twice for a habit:',
  builtInHabit: 'This backup has a habit that conflicts with the built-in water habit:',
  misplacedLogDate: 'This backup has habit history filed under the wrong month:',
  dateOutOfRange: 'This backup has habit history before 1900 or after 2199:',
  countLimit: 'This backup has a count above 9,999 in its habit history:',
  dataNotLoaded: 'Some of your data could not be loaded, so the file would be incomplete.',
  oversizedData: 'Your data is larger than 20 MB, the most that a backup can hold.',
  fileWriteFailure: 'The file could not be saved there. Free up space or choose another folder.',
  storageWriteFailure: 'Tarn could not write to its storage. Your phone may be out of space.',
};

/** The result of a data action that changed nothing. `message` is written for the user. */
export interface BackupRefusal {
  status: 'refused';
  reason: keyof typeof MESSAGES_BY_REASON;
  message: string;
}

/** `detail` names the offending value, and follows the message of `reason`. */
export function createBackupRefusal(reason: BackupRefusal['reason'], detail = ''): BackupRefusal {
  return { status: 'refused', reason, message: `${MESSAGES_BY_REASON[reason]} ${detail}`.trim() };
}
