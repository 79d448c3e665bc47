import { restoreData } from '../../app/runtime/backup/replaceData';
import { parseBackup } from '../../app/storage/parseBackup';
import { exportBackupText } from '../support/backup';
import { finishWrite } from './deviceEvents';
import {
  type SimulationAction,
  drainMicrotasks,
  recordChange,
  type Simulation,
} from './simulation';
import { cloneUserData } from './userData';

async function saveBackup(simulation: Simulation): Promise<void> {
  const text = await exportBackupText(simulation.device, simulation.runtime);
  recordChange(simulation, text !== '', (data) => {
    simulation.backup = { text, data: { ...cloneUserData(data), hasFocusSession: false } };
  });
}

async function restoreBackup(simulation: Simulation): Promise<void> {
  const { backup, runtime } = simulation;
  if (backup === null) {
    return;
  }
  const parseResult = parseBackup(backup.text);
  if (parseResult.status !== 'valid') {
    throw new Error(`parseBackup refused a file from exportBackup: ${parseResult.message}`);
  }
  const pendingResult = restoreData(runtime, parseResult.backup.data);
  await drainMicrotasks();
  while (simulation.pendingWriteCount > 0) {
    finishWrite(simulation);
    await drainMicrotasks();
  }
  if ((await pendingResult).status === 'restored') {
    recordChange(simulation, true, (data) => Object.assign(data, cloneUserData(backup.data)));
  }
}

export const BACKUP_ACTIONS: SimulationAction[] = [saveBackup, restoreBackup];
