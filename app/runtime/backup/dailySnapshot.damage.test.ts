import { createTestHabit, createTestLogs } from '../../../test/fixtures/habits';
import {
  backgroundAndResume,
  restoreBackupText,
  startWithData,
} from '../../../test/support/backup';
import { readDay } from '../../../test/support/habitRuntime';
import { advanceClockTo, startRuntime } from '../../../test/support/testDevice';

const HABIT = createTestHabit();

/** Writes a snapshot on 2027-01-21, and truncates the value of `key` on the next day. */
async function createDamagedDevice(key) {
  const habitLogs = createTestLogs({ [HABIT.id]: { '2026-12-31': 2, '2027-01-20': 3 } });
  const { device, runtime } = await startWithData({ habits: [HABIT], habitLogs });
  await backgroundAndResume(device, runtime);
  device.killProcess();
  advanceClockTo(device, '2027-01-22', '08:00');
  device.keyValueStorage.valuesByKey.set(key, '{"schemaVersion":1,"da');
  return device;
}

function getSnapshotDate({ files }) {
  return JSON.parse(files.snapshotText).createdAt.slice(0, 10);
}

describe('the snapshot after a stored value is damaged', () => {
  it.each([
    ['habits', true],
    ['habitLogs/2026-12', true],
    ['tasks', true],
    ['bellDismissals', false],
    ['focusSession', false],
  ])('is offered for %s: %s', async (key, expectedIsOffered) => {
    const { dailySnapshot } = await startRuntime(await createDamagedDevice(key));

    expect(dailySnapshot.getState().isOffered).toBe(expectedIsOffered);
  });

  it('is not overwritten by a later process', async () => {
    const device = await createDamagedDevice('habits');
    await startRuntime(device);

    await backgroundAndResume(device, await startRuntime(device));

    expect(getSnapshotDate(device)).toBe('2027-01-21');
  });

  it('is not overwritten if its record was unreadable when the damage was found', async () => {
    const device = await createDamagedDevice('habits');
    device.keyValueStorage.failNextRead('snapshotRecord');
    await startRuntime(device);

    await backgroundAndResume(device, await startRuntime(device));

    expect(getSnapshotDate(device)).toBe('2027-01-21');
  });

  it('restores the lost habit with its history', async () => {
    const device = await createDamagedDevice('habits');
    const runtime = await startRuntime(device);
    await backgroundAndResume(device, runtime);

    await restoreBackupText(runtime, device.files.snapshotText);

    expect(readDay(runtime, HABIT.id, '2027-01-20').count).toBe(3);
  });

  it('is written as usual if there is no earlier one', async () => {
    const device = await createDamagedDevice('habits');
    device.files.snapshotText = null;

    await backgroundAndResume(device, await startRuntime(device));

    expect(getSnapshotDate(device)).toBe('2027-01-22');
  });
});
