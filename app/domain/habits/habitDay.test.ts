import {
  createTestHabit,
  createTestLogs,
  createTestWaterHabit,
} from '../../../test/fixtures/habits';
import { countLoggedDays } from './dayEntry';
import { getDayProgress, getHabitDay } from './habitDay';

const TODAY = '2027-01-21';

describe('getHabitDay', () => {
  it.each([
    ['done', true, '2027-01-20', 2, {}],
    ['partial', true, '2027-01-20', 1, {}],
    ['missed', true, '2027-01-20', 0, {}],
    ['pending', true, TODAY, 0, {}],
    ['skipped', false, TODAY, 'skipped', {}],
    ['paused', false, TODAY, 1, { isPaused: true }],
    ['unscheduled', false, TODAY, 1, { weekdays: [1] }],
    ['done', false, TODAY, 2, { weekdays: [1] }],
    ['beforeStart', false, '2026-12-31', 0, {}],
    ['future', false, '2027-01-22', 2, {}],
  ])(
    'returns %s and isDue %s on %s with entry %s and rules %j',
    (status, isDue, date, entry, rules) => {
      const habit = createTestHabit({ dailyTarget: 2, ...rules });
      const logs = createTestLogs({ [habit.id]: { [date]: entry } });

      expect(getHabitDay(habit, logs, date, TODAY)).toMatchObject({ status, isDue });
    },
  );
});

describe('getDayProgress', () => {
  it.each([
    [100, 0.05],
    [1000, 0.5],
    [2500, 1],
  ])('converts %i ml of 2 L to %d', (amount, expectedProgress) => {
    const water = createTestWaterHabit();
    const logs = createTestLogs({ [water.id]: { [TODAY]: amount } });

    expect(getDayProgress(getHabitDay(water, logs, TODAY, TODAY))).toBe(expectedProgress);
  });
});

describe('countLoggedDays', () => {
  it('counts the amounts and skips of one habit across months', () => {
    const logs = createTestLogs({
      read: { '2026-12-31': 4, '2027-01-01': 'skipped' },
      walk: { '2027-01-02': 1 },
    });

    expect(countLoggedDays(logs, 'read')).toBe(2);
  });
});
