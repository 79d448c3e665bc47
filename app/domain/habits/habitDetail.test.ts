import { createTestHabit, createTestLogs, repeatAmount } from '../../../test/fixtures/habits';
import { getCalendarYear, getHabitDetail, getMonthWeeks, listEarlierYears } from './habitDetail';

function createInput(habitOptions, entries, firstWeekday = 1) {
  const habit = createTestHabit(habitOptions);
  const logsByMonth = createTestLogs({ [habit.id]: entries });
  return { habit, logsByMonth, today: '2027-01-21', firstWeekday };
}

describe('getHabitDetail', () => {
  it('leaves a skipped day out of the streak and the rate', () => {
    const entries = { ...repeatAmount(1, '2027-01-17', 5), '2027-01-19': 'skipped' };

    const detail = getHabitDetail(createInput({ startDate: '2027-01-17' }, entries));

    expect(detail).toMatchObject({ currentStreak: 4, last30DayTotals: { rate: 1 } });
  });

  it('leaves an unfinished today out of the streak, the rate and the average', () => {
    const entries = { '2027-01-19': 8, '2027-01-20': 10, '2027-01-21': 3 };

    const detail = getHabitDetail(
      createInput({ startDate: '2027-01-19', dailyTarget: 8 }, entries),
    );

    expect(detail).toMatchObject({
      currentStreak: 2,
      last30DayTotals: { rate: 1, averageAmount: 9, count: 21 },
    });
  });

  it('has no rate or average for a new habit', () => {
    const detail = getHabitDetail(createInput({ startDate: '2027-01-21' }, {}));

    expect(detail.allTimeTotals).toMatchObject({ amount: 0, rate: null, averageAmount: null });
  });

  it('follows an unbroken streak through five years and a leap day', () => {
    const entries = repeatAmount(1, '2022-01-22', 1826);

    const detail = getHabitDetail(createInput({ startDate: '2022-01-22' }, entries));

    expect(detail).toMatchObject({
      currentStreak: 1826,
      bestStreak: 1826,
      pastYear: { doneDayCount: 365 },
    });
  });
});

describe('getCalendarYear', () => {
  it('counts every day of a leap year, and no day beside it', () => {
    const input = createInput({ startDate: '2023-12-01' }, repeatAmount(1, '2023-12-01', 500));

    expect(getCalendarYear(input, 2024).doneDayCount).toBe(366);
  });
});

describe('listEarlierYears', () => {
  it.each([
    ['2026-01-22', []],
    ['2026-01-21', [2026]],
    ['2024-12-31', [2026, 2025, 2024]],
  ])('gives a habit started on %s the years %j', (startDate, expectedYears) => {
    expect(listEarlierYears(createTestHabit({ startDate }), '2027-01-21')).toEqual(expectedYears);
  });
});

describe('weeks', () => {
  it.each([
    ['calendar', (input) => getMonthWeeks(input, '2027-01')],
    ['year grid', (input) => getHabitDetail(input).pastYear.weeks],
  ])('puts Sunday 01-10 in the week of Monday 01-04 in the %s', (_, getWeeks) => {
    const weeks = getWeeks(createInput({}, { '2027-01-10': 1 }));

    const week = weeks.find(([firstDay]) => firstDay?.date === '2027-01-04');
    expect(week[6]).toMatchObject({ date: '2027-01-10', status: 'done' });
  });

  it.each([0, 1, 6])('keeps Monday and Wednesday due when firstWeekday is %i', (firstWeekday) => {
    const input = createInput({ startDate: '2027-01-15', weekdays: [1, 3] }, {}, firstWeekday);

    const days = getMonthWeeks(input, '2027-01').flat();

    expect(days.filter((day) => day?.isDue).map((day) => day.date)).toEqual([
      '2027-01-18',
      '2027-01-20',
    ]);
  });

  it('pads the first and last week of a month with null', () => {
    const weeks = getMonthWeeks(createInput({}, {}, 0), '2027-01');

    const emptyCellCounts = weeks.map((week) => week.filter((day) => day === null).length);
    expect(emptyCellCounts).toEqual([5, 0, 0, 0, 0, 6]);
  });
});
