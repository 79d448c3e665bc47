import {
  createTestHabit,
  createTestLogs,
  createTestWaterHabit,
} from '../../../test/fixtures/habits';
import { getHabitDay } from './habitDay';
import { describeDayChange, describeHabitDay } from './habitDayText';

const TODAY = '2027-01-21';
const LOCALE = { volumeUnit: 'ml', formatNumber: String };
const WATER = createTestWaterHabit();
const READ = createTestHabit();

describe('describeHabitDay', () => {
  it.each([
    ['0 / 8 glasses', WATER, 0],
    ['5 / 8 glasses · 1.25 L', WATER, 1250],
    ['3 / 1 page', READ, 3],
    ['Skipped · 0 / 1 page', READ, 'skipped'],
    ['Paused · 0 / 1 page', createTestHabit({ isPaused: true }), 0],
  ])('returns "%s"', (expected, habit, entry) => {
    const day = getHabitDay(
      habit,
      createTestLogs({ [habit.id]: { [TODAY]: entry } }),
      TODAY,
      TODAY,
    );

    expect(describeHabitDay(habit, day, LOCALE)).toBe(expected);
  });
});

describe('describeDayChange', () => {
  it.each([
    ['Added a glass', WATER, { type: 'addUnits', unitCount: 1 }],
    ['Added 330 ml', WATER, { type: 'addAmount', amount: 330 }],
    ['Added a page to Read', READ, { type: 'addUnits', unitCount: 1 }],
    ['Removed 2 pages from Read', READ, { type: 'addUnits', unitCount: -2 }],
    ['Set to 12 pages', READ, { type: 'setCount', count: 12 }],
    ['Completed Read', READ, { type: 'complete' }],
    ['Skipped Read', READ, { type: 'setSkipped', isSkipped: true }],
  ])('returns "%s"', (expected, habit, change) => {
    expect(describeDayChange(habit, change, LOCALE)).toBe(expected);
  });
});
