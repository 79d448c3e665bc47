import fc from 'fast-check';
import { createTestBackupData } from '../../../test/fixtures/backup';
import { createTestFocusConfig } from '../../../test/fixtures/focus';
import {
  createTestHabit,
  createTestLogs,
  createTestWaterHabit,
  repeatAmount,
} from '../../../test/fixtures/habits';
import { createTestTask } from '../../../test/fixtures/tasks';
import { exportBackupText, restoreBackupText, startWithData } from '../../../test/support/backup';
import { readDay, readDetail, readHabit } from '../../../test/support/habitRuntime';
import { createTestDevice, setTimeZone, startRuntime } from '../../../test/support/testDevice';
import { DEFAULT_GRAYSCALE_SCHEDULE } from '../../domain/grayscale/grayscaleSchedule';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import { addDays, ALL_WEEKDAYS, toTimestamp } from '../../domain/time/calendar';
import { getBackupData } from './exportData';

const text = fc
  .string({ unit: 'binary', maxLength: 20 })
  .map((value) => value.trim())
  .filter((value) => value !== '');
const date = fc.nat(400).map((dayCount) => addDays('2026-01-01', dayCount));
const timestamp = fc.nat().map((seconds) => toTimestamp(seconds * 1000));
const weekdays = fc.subarray([...ALL_WEEKDAYS], { minLength: 1 });
const appFields = { packageName: text, activityName: text, userSerial: fc.nat(10) };

const habit = fc
  .record({
    name: text,
    unit: text,
    startDate: date,
    dailyTarget: fc.integer({ min: 1, max: 100 }),
    weekdays,
    isPaused: fc.boolean(),
    reminderTimes: fc.subarray(['00:00', '08:30', '23:59']),
  })
  .map(createTestHabit);
const entries = fc.dictionary(date, fc.oneof(fc.nat(9999), fc.constant('skipped')));

const backupData = fc
  .record({
    histories: fc.array(fc.tuple(habit, entries)),
    tasks: fc.array(
      fc.record({ title: text, done: fc.boolean(), dueDate: fc.option(date) }).map(createTestTask),
    ),
    favoriteApps: fc.array(fc.record(appFields), { maxLength: 6 }),
    renamedApps: fc.array(fc.record({ ...appFields, label: text })),
    hiddenApps: fc.array(fc.record({ packageName: text, hiddenAt: timestamp })),
    bellDismissals: fc.array(fc.record({ itemKey: text, dismissedAt: timestamp })),
    handledResponses: fc.array(fc.record({ id: text, deliveredAtMs: fc.nat() })),
    focusConfig: fc.record({ blockedPackages: fc.array(text) }).map(createTestFocusConfig),
    grayscaleSchedule: fc
      .record({ enabled: fc.boolean(), days: weekdays })
      .map((fields) => ({ ...DEFAULT_GRAYSCALE_SCHEDULE, ...fields })),
    settings: fc
      .record({ use24h: fc.option(fc.boolean()), isToolbarVisible: fc.boolean() })
      .map((fields) => ({ ...DEFAULT_SETTINGS, ...fields })),
  })
  .map(({ histories, ...collections }) =>
    createTestBackupData({
      ...collections,
      habits: [createTestWaterHabit(), ...histories.map(([loggedHabit]) => loggedHabit)],
      habitLogs: createTestLogs(Object.fromEntries(histories.map(([{ id }, log]) => [id, log]))),
    }),
  );

describe('backup, then restore', () => {
  it('returns equal data on a phone that held any other data', async () => {
    const property = fc.asyncProperty(backupData, backupData, async (sourceData, targetData) => {
      const source = await startWithData(sourceData);
      const target = await startWithData(targetData);

      await restoreBackupText(
        target.runtime,
        await exportBackupText(source.device, source.runtime),
      );

      expect(getBackupData((await startRuntime(target.device)).stores)).toEqual(sourceData);
    });

    await fc.assert(property, { seed: 1, numRuns: 100 });
  });

  it('keeps dates, targets, counts and the best streak months later in another zone', async () => {
    setTimeZone('Asia/Singapore');
    const reading = createTestHabit({
      createdAt: '2026-05-31T17:00:00.000Z',
      startDate: '2026-06-01',
      dailyTarget: 3,
    });
    const habitLogs = createTestLogs({ [reading.id]: repeatAmount(4, '2026-06-01', 40) });
    const source = await startWithData({ habits: [reading], habitLogs });
    const backupText = await exportBackupText(source.device, source.runtime);
    setTimeZone('America/Los_Angeles');
    const runtime = await startRuntime(createTestDevice({ nowMs: Date.parse('2027-08-15') }));

    await restoreBackupText(runtime, backupText);

    expect(readHabit(runtime, reading.id)).toEqual(reading);
    expect(readDay(runtime, reading.id, '2026-06-01')).toMatchObject({ count: 4, target: 3 });
    expect(readDetail(runtime, reading.id).bestStreak).toBe(40);
  });
});
