import { shallow } from 'zustand/vanilla/shallow';
import { createTestHabit, createTestLogs, repeatAmount } from '../../../test/fixtures/habits';
import {
  countSelectableDays,
  getHabitsOverview,
  getHomeHabitIds,
  getOverallProgress,
} from './habitsOverview';

const TODAY = '2027-01-21';
const habits = [
  createTestHabit({ id: 'done', startDate: '2027-01-19' }),
  createTestHabit({ id: 'skipped', startDate: TODAY }),
  createTestHabit({ id: 'paused', isPaused: true }),
  createTestHabit({ id: 'unfinished', startDate: '2027-01-20' }),
];
const entriesByHabitId = {
  done: repeatAmount(1, '2027-01-19', 3),
  skipped: { [TODAY]: 'skipped' },
};
const logs = createTestLogs(entriesByHabitId);

describe('getHabitsOverview', () => {
  it('separates unscheduled habits, and keeps done and skipped ones in order', () => {
    const { scheduledRows, unscheduledRows } = getHabitsOverview(habits, logs, TODAY, TODAY);

    expect(scheduledRows.map((row) => row.habit.id)).toEqual(['done', 'skipped', 'unfinished']);
    expect(unscheduledRows.map((row) => row.habit.id)).toEqual(['paused']);
  });

  it('lists a habit with the scheduled ones on a date before its start', () => {
    const { unscheduledRows } = getHabitsOverview(habits, logs, '2027-01-10', TODAY);

    expect(unscheduledRows.map((row) => row.habit.id)).toEqual(['paused']);
  });

  it('summarizes the due habits', () => {
    const { summary } = getHabitsOverview(habits, logs, TODAY, TODAY);

    expect(summary).toEqual({ doneCount: 1, dueCount: 2, last7DayRate: 0.75, topStreak: 3 });
  });

  it('changes only the row of the habit that was logged', () => {
    const previousRows = getHabitsOverview(habits, logs, TODAY, TODAY).scheduledRows;
    const nextLogs = createTestLogs({ ...entriesByHabitId, unfinished: { [TODAY]: 1 } });

    const rows = getHabitsOverview(habits, nextLogs, TODAY, TODAY).scheduledRows;

    expect(rows.map((row, index) => shallow(row, previousRows[index]))).toEqual([
      true,
      true,
      false,
    ]);
  });
});

describe('countSelectableDays', () => {
  it('reaches eight weeks before the earliest start', () => {
    expect(countSelectableDays(habits, TODAY)).toBe(77);
  });
});

describe('getOverallProgress', () => {
  it.each([
    [TODAY, 0.5],
    ['2027-01-19', 1],
    ['2027-01-18', null],
  ])('on %s is %s', (date, expectedProgress) => {
    expect(getOverallProgress(habits, logs, date, TODAY)).toBe(expectedProgress);
  });
});

describe('getHomeHabitIds', () => {
  it('lists the scheduled habits, unfinished first', () => {
    expect(getHomeHabitIds(habits, logs, TODAY)).toEqual(['unfinished', 'done', 'skipped']);
  });
});
