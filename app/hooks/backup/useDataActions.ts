import { useRef, useState } from 'react';
import {
  exportBackup,
  exportHabitHistory,
  type ExportResult,
} from '../../runtime/backup/exportData';
import { readBackup, type ReadResult } from '../../runtime/backup/readBackup';
import { type ReplaceResult, resetData, restoreData } from '../../runtime/backup/replaceData';
import { useRuntime } from '../../runtime/runtimeContext';
import type { Backup } from '../../storage/backupFormat';

const REFUSAL_TITLES = {
  backup: 'No backup was saved',
  restore: 'Nothing was restored',
  export: 'Nothing was exported',
  reset: 'Nothing was deleted',
};

const SUCCESS_MESSAGES = { restored: 'Your data is restored.', reset: 'Tarn is reset.' };

const CLEANUP_FAILURE_MESSAGES = {
  restored: 'Your data is restored, but older notifications may still show.',
  reset: 'Tarn is reset, but some files could not be deleted. Reset again to remove them.',
};

export type DataActionId = keyof typeof REFUSAL_TITLES;

type DataActionResult = ExportResult | ReadResult | ReplaceResult;

type DataSheet =
  | { type: 'restore'; backup: Backup }
  | { type: 'reset' }
  | { type: 'refusal'; title: string; message: string };

export interface DataActions {
  sheet: DataSheet | null;
  runningActionId: DataActionId | null;
  saveBackup(): void;
  saveHabitHistory(): void;
  reviewBackupFile(): void;
  reviewSnapshot(): void;
  confirmRestore(backup: Backup): void;
  requestReset(): void;
  confirmReset(): void;
  closeSheet(): void;
}

/** Runs one data action at a time, and turns its result into a sheet or a snackbar message. */
export function useDataActions(onRestored?: () => void): DataActions {
  const runtime = useRuntime();
  const { files } = runtime.services;
  const { showMessage } = runtime.stores.snackbar;
  const [sheet, setSheet] = useState<DataSheet | null>(null);
  const [runningActionId, setRunningActionId] = useState<DataActionId | null>(null);
  const isRunningRef = useRef(false);

  function showResult(actionId: DataActionId, result: DataActionResult): void {
    if (result.status === 'refused') {
      setSheet({ type: 'refusal', title: REFUSAL_TITLES[actionId], message: result.message });
    } else if (result.status === 'valid') {
      setSheet({ type: 'restore', backup: result.backup });
    } else if (result.status === 'saved') {
      showMessage({ text: `Saved ${result.fileName}` });
    } else if (result.status !== 'canceled') {
      const messages = result.didCleanUp ? SUCCESS_MESSAGES : CLEANUP_FAILURE_MESSAGES;
      showMessage({ text: messages[result.status] });
    }
  }

  async function runAction(
    actionId: DataActionId,
    action: () => Promise<DataActionResult>,
  ): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setRunningActionId(actionId);
    setSheet(null);
    try {
      showResult(actionId, await action());
    } finally {
      isRunningRef.current = false;
      setRunningActionId(null);
    }
  }

  async function restoreBackup({ data }: Backup): Promise<ReplaceResult> {
    const result = await restoreData(runtime, data);
    if (result.status === 'restored') {
      onRestored?.();
    }
    return result;
  }

  return {
    sheet,
    runningActionId,
    saveBackup: () => void runAction('backup', () => exportBackup(runtime)),
    saveHabitHistory: () => void runAction('export', () => exportHabitHistory(runtime)),
    reviewBackupFile: () => void runAction('restore', () => readBackup(files.pickDocument)),
    reviewSnapshot: () => void runAction('restore', () => readBackup(files.openSnapshot)),
    confirmRestore: (backup) => void runAction('restore', () => restoreBackup(backup)),
    requestReset: () => setSheet({ type: 'reset' }),
    confirmReset: () => void runAction('reset', () => resetData(runtime)),
    closeSheet: () => setSheet(null),
  };
}
