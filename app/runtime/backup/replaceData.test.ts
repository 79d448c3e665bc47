import { createTestBackupData, createTestBackupText } from '../../../test/fixtures/backup';
import { createTestHabit, createTestLogs } from '../../../test/fixtures/habits';
import { createTestTask } from '../../../test/fixtures/tasks';
import {
  createDeviceWithData,
  listTaskTitles,
  restoreBackupText,
  startWithData,
} from '../../../test/support/backup';
import { tryOpenPackage } from '../../../test/support/blocking';
import {
  BLOCKED_PACKAGE,
  listAlertTimes,
  startFocusSession,
} from '../../../test/support/focusRuntime';
import { failEveryRead, readDay } from '../../../test/support/habitRuntime';
import { listDeliveryTimes } from '../../../test/support/reminders';
import { advanceClockTo, startRuntime } from '../../../test/support/testDevice';
import { WATER_HABIT_ID } from '../../domain/habits/waterHabit';
import { getBackupData } from './exportData';
import { resetData, restoreData } from './replaceData';

const HABIT = createTestHabit({ reminderTimes: ['18:00'] });
const OLD_DATA = {
  habits: [HABIT],
  habitLogs: createTestLogs({ [HABIT.id]: { '2026-06-01': 1, '2027-01-20': 1 } }),
  tasks: [createTestTask({ title: 'Old' })],
};

describe.each([
  ['restoreData', (runtime) => restoreData(runtime, createTestBackupData())],
  ['resetData', resetData],
])('%s, as any replacement,', (_, startReplacement) => {
  async function replaceData(runtime) {
    await startReplacement(runtime);
    await runtime.waitUntilIdle();
  }

  it('leaves none of the old data after a restart', async () => {
    const { device, runtime } = await startWithData(OLD_DATA);

    await replaceData(runtime);

    const { habits, habitLogs, tasks } = getBackupData((await startRuntime(device)).stores);
    expect([habits.map(({ name }) => name), habitLogs, tasks]).toEqual([['Water'], {}, []]);
  });

  it('cancels the old reminders', async () => {
    const { device, runtime } = await startWithData(OLD_DATA);

    await replaceData(runtime);

    advanceClockTo(device, '2027-01-21', '19:00');
    expect(listDeliveryTimes(device)).toEqual([]);
  });

  it('empties the shade', async () => {
    const { device, runtime } = await startWithData(OLD_DATA);
    advanceClockTo(device, '2027-01-21', '18:01');

    await replaceData(runtime);

    expect(device.notifier.getShade()).toEqual([]);
  });

  it('ends blocking', async () => {
    const { device, runtime } = await startFocusSession();

    await replaceData(runtime);

    expect(tryOpenPackage(device, BLOCKED_PACKAGE)).toBe(true);
  });

  it('cancels the focus alert', async () => {
    const { device, runtime } = await startFocusSession();

    await replaceData(runtime);

    advanceClockTo(device, '2027-01-21', '15:00');
    expect(listAlertTimes(device)).toEqual([]);
  });

  it('returns color immediately while the screen is gray', async () => {
    const { device, runtime } = await startWithData();
    await runtime.stores.grayscale.setManually(true);

    await replaceData(runtime);

    expect(await device.grayscale.isOn()).toBe(false);
  });

  it('clears unsaved drafts', async () => {
    const { runtime } = await startWithData(OLD_DATA);
    const { habitDraftCache, tasks } = runtime.stores;
    habitDraftCache.set(HABIT.id, { name: 'Draft' });
    tasks.newTaskDraft.setState({ title: 'Draft' });

    await replaceData(runtime);

    expect([habitDraftCache.size, tasks.newTaskDraft.getState().title]).toEqual([0, '']);
  });

  it('dismisses the snackbar', async () => {
    const { runtime } = await startWithData();
    runtime.stores.snackbar.showMessage({ text: 'Task deleted' });

    await replaceData(runtime);

    expect(runtime.stores.snackbar.getState().message).toBeNull();
  });

  it('leaves no deleted task for Undo to bring back', async () => {
    const { device, runtime } = await startWithData(OLD_DATA);
    runtime.stores.tasks.deleteTasks(() => true);

    await replaceData(runtime);
    runtime.stores.tasks.undoDeletions();

    expect(listTaskTitles(await startRuntime(device))).toEqual([]);
  });

  it.each(['habits', 'habitLogs/2027-01'])('makes unreadable %s usable again', async (key) => {
    const device = createDeviceWithData(OLD_DATA);
    failEveryRead(device, key);
    const runtime = await startRuntime(device);

    await replaceData(runtime);
    await runtime.stores.habitActions.changeDay(WATER_HABIT_ID, { type: 'addUnits', unitCount: 1 });

    expect(readDay(runtime, WATER_HABIT_ID).count).toBe(1);
  });

  it('clears the failure of an unreadable key', async () => {
    const device = createDeviceWithData(OLD_DATA);
    failEveryRead(device, 'tasks');
    const runtime = await startRuntime(device);

    await replaceData(runtime);

    expect(runtime.database.health.getState().readFailuresByKey).toEqual({});
  });
});

describe('restoreData', () => {
  it('schedules the reminders of the backup', async () => {
    const { device, runtime } = await startWithData();

    await restoreBackupText(runtime, createTestBackupText({ habits: [HABIT] }));

    advanceClockTo(device, '2027-01-21', '19:00');
    expect(listDeliveryTimes(device)).toEqual(['2027-01-21 18:00']);
  });
});

describe('resetData', () => {
  it('deletes the recovery keys', async () => {
    const { device, runtime } = await startWithData();
    device.keyValueStorage.valuesByKey.set('recovery/tasks/1000', '{"schema');

    await resetData(runtime);

    expect(device.keyValueStorage.valuesByKey.has('recovery/tasks/1000')).toBe(false);
  });

  it('deletes the snapshot', async () => {
    const { device, runtime } = await startWithData(OLD_DATA);
    await runtime.dailySnapshot.saveIfDue();

    await resetData(runtime);

    expect(device.files.snapshotText).toBeNull();
  });

  it('deletes the wallpaper photo', async () => {
    const { device, runtime } = await startWithData();
    device.wallpaperPhotos.urisByFileName.set('lake.jpeg', 'file:///lake.jpeg');

    await resetData(runtime);

    expect(device.wallpaperPhotos.getPhotoUri('lake.jpeg')).toBeNull();
  });

  it('reports a file that could not be deleted', async () => {
    const { device, runtime } = await startWithData();
    device.files.deleteSnapshot = () => Promise.reject(new Error('EIO'));

    expect(await resetData(runtime)).toEqual({ status: 'reset', didCleanUp: false });
  });

  it('keeps the snapshot if storage cannot be written', async () => {
    const { device, runtime } = await startWithData(OLD_DATA);
    await runtime.dailySnapshot.saveIfDue();
    device.keyValueStorage.setDiskFull(true);

    await resetData(runtime);

    expect(device.files.snapshotText).toContain('"title":"Old"');
  });
});
