import { setImmediate as waitForMicrotasks } from 'node:timers/promises';
import { createTestBackupData } from '../../../test/fixtures/backup';
import { createTestLogs } from '../../../test/fixtures/habits';
import { createTestTask } from '../../../test/fixtures/tasks';
import { createDeviceWithData, listTaskTitles, startWithData } from '../../../test/support/backup';
import { startRuntime } from '../../../test/support/testDevice';
import { WATER_HABIT_ID } from '../../domain/habits/waterHabit';
import { createAppRuntime } from '../createAppRuntime';
import { getBackupData } from './exportData';
import { restoreData } from './replaceData';

const WRITE_DELAY_MS = 100;
const OLD_DATA = createTestBackupData({
  habitLogs: createTestLogs({ [WATER_HABIT_ID]: { '2026-05-01': 250, '2026-06-01': 250 } }),
  tasks: [createTestTask({ title: 'Old' })],
});
const NEW_DATA = createTestBackupData({
  habitLogs: createTestLogs({ [WATER_HABIT_ID]: { '2026-06-02': 500, '2027-01-20': 750 } }),
  tasks: [createTestTask({ title: 'New' })],
});

async function startWithSlowWrites() {
  const { device, runtime } = await startWithData(OLD_DATA);
  device.keyValueStorage.setWriteDelay(WRITE_DELAY_MS);
  return { device, runtime };
}

async function finishWrites(device, writeCount) {
  await waitForMicrotasks();
  for (let index = 0; index < writeCount; index += 1) {
    device.clock.advance(WRITE_DELAY_MS);
    await waitForMicrotasks();
  }
}

function addTask({ stores }, title) {
  stores.tasks.addTask({ title, dueDate: null });
}

/** Delays the result of reading `delayedKey` until the returned function is called. */
function delayRead({ keyValueStorage }, delayedKey) {
  const { getItem } = keyValueStorage;
  let finishRead;
  const delay = new Promise((resolve) => (finishRead = resolve));
  keyValueStorage.getItem = (key) => getItem(key).finally(() => key === delayedKey && delay);
  return finishRead;
}

async function readMemoryAndStorage(device, runtime) {
  await runtime.waitUntilIdle();
  return [getBackupData(runtime.stores), getBackupData((await startRuntime(device)).stores)];
}

describe('restoreData', () => {
  it.each([
    [0, 'old', OLD_DATA],
    [1, 'new', NEW_DATA],
    [2, 'new', NEW_DATA],
  ])('after process death at write %i leaves wholly %s data', async (writeCount, _, expected) => {
    const { device, runtime } = await startWithSlowWrites();

    void restoreData(runtime, NEW_DATA);
    await finishWrites(device, writeCount);

    expect(getBackupData((await startRuntime(device)).stores)).toEqual(expected);
  });

  it('changes nothing when its write fails, even after Retry', async () => {
    const { device, runtime } = await startWithData(OLD_DATA);
    device.keyValueStorage.setDiskFull(true);

    await restoreData(runtime, NEW_DATA);
    device.keyValueStorage.setDiskFull(false);
    await runtime.retryFailures();

    expect(await readMemoryAndStorage(device, runtime)).toEqual([OLD_DATA, OLD_DATA]);
  });

  it('keeps a change made during a restore that fails', async () => {
    const { device, runtime } = await startWithSlowWrites();
    device.keyValueStorage.setDiskFull(true);
    void restoreData(runtime, NEW_DATA);

    addTask(runtime, 'Concurrent');
    await finishWrites(device, 1);
    device.keyValueStorage.setDiskFull(false);
    await finishWrites(device, 1);

    expect(listTaskTitles(await startRuntime(device))).toEqual(['Old', 'Concurrent']);
  });

  it('is not overwritten by a change made while it is being stored', async () => {
    const { device, runtime } = await startWithSlowWrites();
    void restoreData(runtime, NEW_DATA);

    addTask(runtime, 'Concurrent');
    await finishWrites(device, 2);

    expect(await readMemoryAndStorage(device, runtime)).toEqual([NEW_DATA, NEW_DATA]);
  });

  it('is not overwritten by earlier writes in flight or queued', async () => {
    const { device, runtime } = await startWithSlowWrites();
    addTask(runtime, 'In flight');
    addTask(runtime, 'Queued');

    void restoreData(runtime, NEW_DATA);
    await finishWrites(device, 3);

    expect(await readMemoryAndStorage(device, runtime)).toEqual([NEW_DATA, NEW_DATA]);
  });

  it('is not overwritten by the retry of an earlier failed write', async () => {
    const { device, runtime } = await startWithData(OLD_DATA);
    device.keyValueStorage.setDiskFull(true);
    addTask(runtime, 'Failed');
    await runtime.waitUntilIdle();
    device.keyValueStorage.setDiskFull(false);

    await restoreData(runtime, NEW_DATA);
    await runtime.retryFailures();

    expect(await readMemoryAndStorage(device, runtime)).toEqual([NEW_DATA, NEW_DATA]);
  });

  it.each(['tasks', 'habitLogs/2026-06'])(
    'is not overwritten by a late read of %s',
    async (key) => {
      const device = createDeviceWithData(OLD_DATA);
      const finishRead = delayRead(device, key);
      const runtime = createAppRuntime(device);
      await waitForMicrotasks();

      await restoreData(runtime, NEW_DATA);
      finishRead();

      expect(await readMemoryAndStorage(device, runtime)).toEqual([NEW_DATA, NEW_DATA]);
    },
  );

  it('is not overwritten by the repair of a damaged value that is read late', async () => {
    const device = createDeviceWithData(OLD_DATA);
    device.keyValueStorage.valuesByKey.set('tasks', '{"schemaVersion":1,"da');
    const finishRead = delayRead(device, 'tasks');
    const runtime = createAppRuntime(device);

    await restoreData(runtime, NEW_DATA);
    finishRead();

    expect(await readMemoryAndStorage(device, runtime)).toEqual([NEW_DATA, NEW_DATA]);
  });
});
