import { createTestHabit } from '../../../../test/fixtures/habits';
import { getCalendarYear, getHabitDetail } from '../../../domain/habits/habitDetail';
import { listMonthLabels } from './yearGridGeometry';

const INPUT = { habit: createTestHabit(), logsByMonth: {}, today: '2027-02-02', firstWeekday: 1 };

describe('listMonthLabels', () => {
  it.each([
    [{ min: 4, max: 14 }, ['2026-02-01', '2026-03-01', '2026-04-01']],
    [{ min: 5, max: 13 }, ['2026-03-01']],
  ])('returns the labels that fit wholly in columns %j', (columnRange, expectedDates) => {
    const { weeks } = getCalendarYear(INPUT, 2026);

    const labels = listMonthLabels(weeks, columnRange);

    expect(labels.map(({ date }) => date)).toEqual(expectedDates);
  });

  it('moves the label of a month that starts in the last column one column left', () => {
    const { weeks } = getHabitDetail(INPUT).pastYear;

    const labels = listMonthLabels(weeks, { min: 50, max: 52 });

    expect(labels).toEqual([{ date: '2027-02-01', columnIndex: 51 }]);
  });
});
