import {
  createTestHabit,
  createTestLogs,
  createTestWaterHabit,
  repeatAmount,
} from '../../../test/fixtures/habits';
import {
  createDeviceWithHabit,
  createEditedFields,
  failEveryRead,
  readDay,
  readDetail,
  readHabit,
  startWithHabit,
} from '../../../test/support/habitRuntime';
import { seedHabits } from '../../../test/support/seedHabits';
import { createTestDevice, startRuntime } from '../../../test/support/testDevice';
import { toEpochMs } from '../../domain/time/timeOfDay';

const TEN_TIMES = Array.from({ length: 10 }, (_, hour) => `0${hour}:00`);
const habit = createTestHabit({ dailyTarget: 6 });
const water = createTestWaterHabit();

async function startWithHabits(habits, logsByMonth = {}) {
  const device = createTestDevice();
  seedHabits(device, habits, logsByMonth);
  const { stores } = await startRuntime(device);
  return { device, stores, habitActions: stores.habitActions };
}

describe('createHabit', () => {
  it('stores a habit that starts today', async () => {
    const { device, habitActions } = await startWithHabit(water);

    const { habitId } = habitActions.createHabit(createEditedFields(habit));

    const storedHabit = readHabit(await startRuntime(device), habitId);
    expect(storedHabit).toMatchObject({ name: 'Read', startDate: '2027-01-21', builtIn: false });
  });

  it.each([
    [98, [], undefined],
    [99, [], 'habitLimit'],
    [39, TEN_TIMES, undefined],
    [40, TEN_TIMES, 'totalReminderLimit'],
  ])(
    'checks the limits beside water and %i other habits',
    async (length, reminderTimes, reason) => {
      const habits = Array.from({ length }, () => createTestHabit({ reminderTimes }));
      const { habitActions } = await startWithHabits([water, ...habits]);

      const result = habitActions.createHabit(createEditedFields(habit, { reminderTimes }));

      expect(result.reason).toBe(reason);
    },
  );
});

describe('editHabit', () => {
  it.each([
    [6, 8, 10],
    [5, 4, 0],
  ])(
    'leaves ten days at %i / 6 alone when the target becomes %i',
    async (count, dailyTarget, streak) => {
      const { runtime, habitActions } = await startWithHabit(
        habit,
        repeatAmount(count, '2027-01-11', 10),
      );

      habitActions.editHabit(habit.id, createEditedFields(habit, { dailyTarget }));

      expect(readDetail(runtime, habit.id).currentStreak).toBe(streak);
      expect(readDay(runtime, habit.id).target).toBe(dailyTarget);
    },
  );

  it.each([
    [9, [6, 9]],
    [6, [6]],
  ])('replaces a revision of the same day with target %i', async (dailyTarget, expectedTargets) => {
    const { runtime, habitActions } = await startWithHabit(habit);
    habitActions.editHabit(habit.id, createEditedFields(habit, { dailyTarget: 8 }));

    habitActions.editHabit(habit.id, createEditedFields(habit, { dailyTarget }));

    const { revisions } = readHabit(runtime, habit.id);
    expect(revisions.map((revision) => revision.dailyTarget)).toEqual(expectedTargets);
  });

  it('keeps a filled-in day met when a habit is edited on its first day', async () => {
    const newHabit = createTestHabit({ startDate: '2027-01-21' });
    const { runtime, habitActions } = await startWithHabit(newHabit);
    await habitActions.changeDay(newHabit.id, { type: 'complete' }, '2027-01-20');

    habitActions.editHabit(newHabit.id, createEditedFields(newHabit, { dailyTarget: 5 }));

    expect(readDay(runtime, newHabit.id, '2027-01-20').status).toBe('done');
  });

  it('keeps the logged volume when the glass size changes', async () => {
    const entries = { '2027-01-20': 830, '2027-01-21': 830 };
    const { runtime, habitActions } = await startWithHabit(water, entries);

    habitActions.editHabit(water.id, createEditedFields(water, { amountPerUnit: 400 }));

    expect(readDay(runtime, water.id, '2027-01-20')).toMatchObject({ count: 3, amount: 830 });
    expect(readDay(runtime, water.id)).toMatchObject({ count: 2, amount: 830 });
  });
});

describe('setPaused', () => {
  it('keeps the streak across a pause', async () => {
    const { device, runtime, habitActions } = await startWithHabit(
      habit,
      repeatAmount(6, '2027-01-18', 3),
    );
    habitActions.setPaused(habit.id, true);
    device.clock.setTime(toEpochMs('2027-04-01', '09:00'));

    habitActions.setPaused(habit.id, false);

    expect(readDetail(runtime, habit.id)).toMatchObject({
      currentStreak: 3,
      todayDay: { status: 'pending' },
    });
  });
});

describe('setReminderTimes', () => {
  it('refuses an eleventh time', async () => {
    const { habitActions } = await startWithHabit(habit);

    const result = habitActions.setReminderTimes(habit.id, [...TEN_TIMES, '18:00']);

    expect(result.message).toBe('A habit can have up to 10 reminders.');
  });
});

describe('moveHabit', () => {
  it.each([
    [-1, ['Read', 'Water', 'Walk']],
    [0, ['Read', 'Water', 'Walk']],
    [2, ['Water', 'Walk', 'Read']],
  ])('moves a habit to index %i', async (toIndex, expectedNames) => {
    const { stores, habitActions } = await startWithHabits([
      water,
      habit,
      createTestHabit({ name: 'Walk' }),
    ]);

    habitActions.moveHabit(habit.id, toIndex);

    expect(stores.habits.getState().data.map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe('deleteHabit', () => {
  it('removes the habit and only its logs in one write', async () => {
    const logs = createTestLogs({
      [habit.id]: { '2026-12-31': 6, '2027-01-02': 'skipped' },
      [water.id]: { '2027-01-02': 250 },
    });
    const { device, stores, habitActions } = await startWithHabits([water, habit], logs);
    const multiSet = jest.spyOn(device.keyValueStorage, 'multiSet');

    await habitActions.deleteHabit(habit.id);

    const writtenKeys = multiSet.mock.calls[0][0].map(([key]) => key);
    expect(writtenKeys.sort()).toEqual(['habitLogs/2026-12', 'habitLogs/2027-01', 'habits']);
    expect(stores.habits.getState().data).toEqual([water]);
    expect(stores.habitLogs.getState().logsByMonth).toEqual({
      '2026-12': {},
      '2027-01': { [water.id]: { amountsByDate: { '2027-01-02': 250 }, skippedDates: [] } },
    });
  });

  it('refuses water', async () => {
    const { habitActions } = await startWithHabit(water);

    const result = await habitActions.deleteHabit(water.id);

    expect(result.reason).toBe('builtInHabit');
  });

  it('refuses while a month of history cannot be read', async () => {
    const device = createDeviceWithHabit(habit, { '2026-12-31': 6 });
    failEveryRead(device, 'habitLogs/2026-12');
    const { stores } = await startRuntime(device);

    const result = await stores.habitActions.deleteHabit(habit.id);

    expect(result.reason).toBe('storageUnavailable');
  });
});
