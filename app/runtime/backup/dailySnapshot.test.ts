import { createTestBackupText } from '../../../test/fixtures/backup';
import { createTestTask } from '../../../test/fixtures/tasks';
import {
  backgroundAndResume,
  createDeviceWithData,
  exportBackupText,
  restoreBackupText,
  startWithData,
} from '../../../test/support/backup';
import { failEveryRead } from '../../../test/support/habitRuntime';
import { advanceClockTo, createTestDevice, startRuntime } from '../../../test/support/testDevice';

const SNAPSHOT_TEXT = createTestBackupText({ tasks: [createTestTask({ title: 'Earlier' })] });

async function startWithEmptyStorage(snapshotText = SNAPSHOT_TEXT) {
  const device = createTestDevice();
  device.files.snapshotText = snapshotText;
  return { device, runtime: await startRuntime(device) };
}

async function enterNewData(runtime) {
  runtime.stores.settings.changeSettings({ onboardingDone: true });
  runtime.stores.tasks.addTask({ title: 'Later', dueDate: null });
  await runtime.waitUntilIdle();
}

function listSnapshotTitles({ files }) {
  return JSON.parse(files.snapshotText).data.tasks.map((task) => task.title);
}

describe('the daily snapshot', () => {
  it('is not written during start-up', async () => {
    const { device } = await startWithData();

    expect(device.files.snapshotText).toBeNull();
  });

  it('is written in the backup format when the user leaves Tarn', async () => {
    const { device, runtime } = await startWithData({ tasks: [createTestTask()] });

    await backgroundAndResume(device, runtime);

    expect(device.files.snapshotText).toBe(await exportBackupText(device, runtime));
  });

  it.each([
    ['is kept for the rest of the day', '2027-01-21', []],
    ['is replaced on the next day', '2027-01-22', ['Later']],
  ])('%s', async (_, date, expectedTitles) => {
    const { device, runtime } = await startWithData();
    await backgroundAndResume(device, runtime);
    await enterNewData(runtime);
    advanceClockTo(device, date, '23:00');

    await backgroundAndResume(device, await startRuntime(device));

    expect(listSnapshotTitles(device)).toEqual(expectedTitles);
  });

  it.each(['tasks', 'snapshotRecord'])('is kept while %s is unreadable', async (key) => {
    const device = createDeviceWithData({
      snapshotRecord: { canOverwrite: true, savedDate: null },
    });
    device.files.snapshotText = SNAPSHOT_TEXT;
    failEveryRead(device, key);

    await backgroundAndResume(device, await startRuntime(device));

    expect(listSnapshotTitles(device)).toEqual(['Earlier']);
  });

  it('reports a failed write when the user returns', async () => {
    const { device, runtime } = await startWithData();
    device.files.isDiskFull = true;

    await backgroundAndResume(device, runtime);

    expect(runtime.stores.snackbar.getState().message.text).toMatch(/could not be saved/);
  });

  it('reports failed writes only once a day', async () => {
    const { device, runtime } = await startWithData();
    device.files.isDiskFull = true;
    await backgroundAndResume(device, runtime);
    runtime.stores.snackbar.dismissMessage();

    await backgroundAndResume(device, runtime);

    expect(runtime.stores.snackbar.getState().message).toBeNull();
  });
});

describe('the snapshot offer', () => {
  it('is not made on a first launch', async () => {
    const { runtime } = await startWithEmptyStorage(null);

    expect(runtime.dailySnapshot.getState().isOffered).toBe(false);
  });

  it('is not made while storage is intact', async () => {
    const { device, runtime } = await startWithData();
    await backgroundAndResume(device, runtime);

    const { dailySnapshot } = await startRuntime(device);

    expect(dailySnapshot.getState().isOffered).toBe(false);
  });

  it('stays open through new data and a restart', async () => {
    const { device, runtime } = await startWithEmptyStorage();
    await enterNewData(runtime);

    const { dailySnapshot } = await startRuntime(device);

    expect(dailySnapshot.getState().isOffered).toBe(true);
  });

  it('protects the snapshot from new data until it is answered', async () => {
    const { device, runtime } = await startWithEmptyStorage();
    await enterNewData(runtime);

    await backgroundAndResume(device, await startRuntime(device));

    expect(listSnapshotTitles(device)).toEqual(['Earlier']);
  });

  it('protects a snapshot whose existence cannot be checked', async () => {
    const { device, runtime } = await startWithEmptyStorage();
    await enterNewData(runtime);
    device.files.openSnapshot = () => Promise.reject(new Error('EIO'));

    await backgroundAndResume(device, await startRuntime(device));

    expect(listSnapshotTitles(device)).toEqual(['Earlier']);
  });

  it('lets new data replace the snapshot once it is declined', async () => {
    const { device, runtime } = await startWithEmptyStorage();
    await enterNewData(runtime);
    runtime.dailySnapshot.closeOffer();

    await backgroundAndResume(device, runtime);

    expect(listSnapshotTitles(device)).toEqual(['Later']);
  });

  it('does not let an empty store replace the snapshot once it is declined', async () => {
    const { device, runtime } = await startWithEmptyStorage();
    runtime.dailySnapshot.closeOffer();

    await backgroundAndResume(device, runtime);

    expect(listSnapshotTitles(device)).toEqual(['Earlier']);
  });

  it('stays open after another backup is restored', async () => {
    const { runtime } = await startWithEmptyStorage();

    await restoreBackupText(runtime, createTestBackupText());

    expect(runtime.dailySnapshot.getState().isOffered).toBe(true);
  });
});
