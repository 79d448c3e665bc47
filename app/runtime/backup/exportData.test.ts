import { createTestTask } from '../../../test/fixtures/tasks';
import {
  createDeviceWithData,
  exportBackupText,
  startWithData,
} from '../../../test/support/backup';
import { failEveryRead } from '../../../test/support/habitRuntime';
import { startRuntime } from '../../../test/support/testDevice';
import { exportBackup, exportHabitHistory } from './exportData';

describe.each([
  ['exportBackup', exportBackup, 'tarn-backup-2027-01-21.json'],
  ['exportHabitHistory', exportHabitHistory, 'tarn-habits-2027-01-21.csv'],
])('%s', (_, exportFile, expectedName) => {
  it('saves one file named after today', async () => {
    const { device, runtime } = await startWithData();

    await exportFile(runtime);

    expect(device.files.savedDocuments.map(({ name }) => name)).toEqual([expectedName]);
  });

  it.each(['habits', 'habitLogs/2026-06'])('refuses while %s is unreadable', async (key) => {
    const device = createDeviceWithData({ habitLogs: { '2026-06': {} } });
    failEveryRead(device, key);

    const result = await exportFile(await startRuntime(device));

    expect(result.reason).toBe('dataNotLoaded');
  });

  it('reports a canceled picker', async () => {
    const { device, runtime } = await startWithData();
    device.files.isDirectoryPickerCanceled = true;

    expect(await exportFile(runtime)).toEqual({ status: 'canceled' });
  });

  it('reports a failed write', async () => {
    const { device, runtime } = await startWithData();
    device.files.isDiskFull = true;

    expect((await exportFile(runtime)).reason).toBe('fileWriteFailure');
  });
});

describe('a backup file', () => {
  it('omits only the stored keys that describe this phone', async () => {
    const { device, runtime } = await startWithData();

    const { data } = JSON.parse(await exportBackupText(device, runtime));

    const storedKeys = await device.keyValueStorage.getAllKeys();
    expect(storedKeys.filter((key) => !(key in data))).toEqual(['focusSession', 'snapshotRecord']);
  });

  it('includes a change that could not be stored', async () => {
    const { device, runtime } = await startWithData();
    device.keyValueStorage.setDiskFull(true);
    runtime.stores.tasks.addTask(createTestTask({ title: 'Unsaved' }));

    const { data } = JSON.parse(await exportBackupText(device, runtime));

    expect(data.tasks).toMatchObject([{ title: 'Unsaved' }]);
  });
});
