import { createTestHabit } from '../../test/fixtures/habits';
import {
  backgroundAndResume,
  exportBackupText,
  restoreBackupText,
} from '../../test/support/backup';
import { createDeviceWithHabit, readDay, startWithHabit } from '../../test/support/habitRuntime';
import { advanceClockTo, startRuntime } from '../../test/support/testDevice';
import { createAppRuntime } from './createAppRuntime';

const ADD_ONE = { type: 'addUnits', unitCount: 1 };
const HABIT = createTestHabit({ dailyTarget: 8 });

describe('start-up', () => {
  it('accepts a log while an earlier month is still being read', async () => {
    const device = createDeviceWithHabit(HABIT, { '2026-11-30': 2, '2027-01-21': 3 });
    const { getItem } = device.keyValueStorage;
    device.keyValueStorage.getItem = (key) =>
      key === 'habitLogs/2026-11' ? new Promise(() => {}) : getItem(key);
    const runtime = createAppRuntime(device);
    await runtime.ready;

    await runtime.stores.habitActions.changeDay(HABIT.id, ADD_ONE);

    expect(readDay(runtime, HABIT.id).count).toBe(4);
  });
});

describe('returning to Tarn', () => {
  it('repeats a failed write', async () => {
    const { device, runtime, habitActions } = await startWithHabit(HABIT);
    device.keyValueStorage.setDiskFull(true);
    await habitActions.changeDay(HABIT.id, ADD_ONE);
    device.lifecycle.setActive(false);
    await runtime.waitUntilIdle();
    device.keyValueStorage.setDiskFull(false);

    device.lifecycle.setActive(true);
    // `waitUntilIdle` would repeat the write by itself.
    await new Promise(setImmediate);

    expect(readDay(await startRuntime(device), HABIT.id).count).toBe(1);
  });

  it('repeats a failed read', async () => {
    const device = createDeviceWithHabit(HABIT, { '2027-01-21': 3 });
    device.keyValueStorage.failNextRead('habitLogs/2027-01');
    const runtime = await startRuntime(device);

    await backgroundAndResume(device, runtime);

    expect(readDay(runtime, HABIT.id).count).toBe(3);
  });
});

describe('a log', () => {
  it('is stored in a month that began after start-up', async () => {
    const { device, runtime, habitActions } = await startWithHabit(HABIT);
    advanceClockTo(device, '2027-02-01', '00:00');

    await habitActions.changeDay(HABIT.id, ADD_ONE);
    await runtime.waitUntilIdle();

    expect(readDay(await startRuntime(device), HABIT.id, '2027-02-01').count).toBe(1);
  });

  it('survives a restart and a restore with the clock reset to 1970', async () => {
    const { device, runtime, habitActions } = await startWithHabit(HABIT, {}, { nowMs: 0 });
    await habitActions.changeDay(HABIT.id, ADD_ONE);
    await runtime.waitUntilIdle();
    const restartedRuntime = await startRuntime(device);

    await restoreBackupText(restartedRuntime, await exportBackupText(device, restartedRuntime));

    expect(readDay(restartedRuntime, HABIT.id, '1970-01-01').count).toBe(1);
  });
});
