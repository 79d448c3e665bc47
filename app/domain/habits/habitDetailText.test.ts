import { BRITISH_LOCALE } from '../../../test/fakes/fakeLocalization';
import {
  createTestHabit,
  createTestLogs,
  createTestWaterHabit,
} from '../../../test/fixtures/habits';
import { createFormatters } from '../common/formatters';
import { getHabitDetail } from './habitDetail';
import { formatTodayStatus, listStatistics } from './habitDetailText';

function createDetail(habit, entries) {
  const logsByMonth = createTestLogs({ [habit.id]: entries });
  return getHabitDetail({ habit, logsByMonth, today: '2027-01-21', firstWeekday: 1 });
}

function listStatisticTexts(habit, entries, volumeUnit = 'ml') {
  return listStatistics(habit, createDetail(habit, entries), {
    volumeUnit,
    ...createFormatters(BRITISH_LOCALE),
  }).map(({ title, valueText, unitText }) => `${title}: ${valueText} ${unitText}`);
}

describe('formatTodayStatus', () => {
  it.each([
    ['3 pages to go', {}, 0],
    ['1 page to go', {}, 2],
    ['Done for today', {}, 3],
    ['2 over target', {}, 5],
    ['Skipped today', {}, 'skipped'],
    ['Paused', { isPaused: true }, 0],
    ['Day off', { weekdays: [0] }, 1],
  ])('returns "%s"', (expectedText, habitOptions, entry) => {
    const habit = createTestHabit({ dailyTarget: 3, ...habitOptions });
    const { todayDay } = createDetail(habit, { '2027-01-21': entry });

    expect(formatTodayStatus(todayDay, habit.unit, String)).toBe(expectedText);
  });
});

describe('listStatistics', () => {
  it('counts a habit in its own unit', () => {
    const habit = createTestHabit({ startDate: '2027-01-17', dailyTarget: 5 });

    const texts = listStatisticTexts(habit, { '2027-01-17': 5, '2027-01-18': 6, '2027-01-20': 5 });

    expect(texts).toEqual([
      'Current streak: 1 day',
      'Best streak: 2 days',
      'Last 30 days: 75% on target',
      'All time: 16 pages',
    ]);
  });

  it.each([
    ['ml', ['All time: 3.5 L', 'Daily average: 1.75 L']],
    ['flOz', ['All time: 118 fl oz', 'Daily average: 59 fl oz']],
  ])('measures water in %s', (volumeUnit, expectedTexts) => {
    const water = createTestWaterHabit({ startDate: '2027-01-19' });

    const texts = listStatisticTexts(water, { '2027-01-19': 2000, '2027-01-20': 1500 }, volumeUnit);

    expect(texts).toEqual(expect.arrayContaining(expectedTexts));
  });

  it('gives no rate when no day was due', () => {
    const texts = listStatisticTexts(createTestHabit({ isPaused: true }), {});

    expect(texts).toContain('Last 30 days: – no days due');
  });
});
