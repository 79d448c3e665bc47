import { exportBackup } from '../../app/runtime/backup/exportData';
import { restoreData } from '../../app/runtime/backup/replaceData';
import type { AppRuntime } from '../../app/runtime/createAppRuntime';
import { parseBackup } from '../../app/storage/parseBackup';
import {
  DEFAULT_STORED_DATA,
  encodeStoredData,
  type StoredData,
} from '../../app/storage/storedData';
import type { FakeDevice } from '../fakes/fakeDevice';
import { createTestBackupData } from '../fixtures/backup';
import { createTestDevice, startRuntime } from './testDevice';

export function createDeviceWithData(overrides: Partial<StoredData> = {}) {
  const device = createTestDevice();
  const data = { ...DEFAULT_STORED_DATA, ...createTestBackupData(), ...overrides };
  for (const [key, value] of encodeStoredData(data)) {
    device.keyValueStorage.valuesByKey.set(key, value);
  }
  return device;
}

export async function startWithData(overrides: Partial<StoredData> = {}) {
  const device = createDeviceWithData(overrides);
  return { device, runtime: await startRuntime(device) };
}

export async function exportBackupText(device: FakeDevice, runtime: AppRuntime) {
  await exportBackup(runtime);
  return device.files.savedDocuments.pop()?.text ?? '';
}

/** Restores the backup file `text`, and waits for the device syncs that follow. */
export async function restoreBackupText(runtime: AppRuntime, text: string) {
  const parseResult = parseBackup(text);
  if (parseResult.status !== 'valid') {
    throw new Error(`text must be a valid backup, but was refused with: ${parseResult.message}`);
  }
  const result = await restoreData(runtime, parseResult.backup.data);
  await runtime.waitUntilIdle();
  return result;
}

export function listTaskTitles({ stores }: AppRuntime) {
  return stores.tasks.getState().data.map((task) => task.title);
}

/** Moves Tarn to the background, which writes a due snapshot, and resumes it. */
export async function backgroundAndResume(device: FakeDevice, runtime: AppRuntime) {
  device.lifecycle.setActive(false);
  await runtime.waitUntilIdle();
  device.lifecycle.setActive(true);
  await runtime.waitUntilIdle();
}
