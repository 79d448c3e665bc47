import fc from 'fast-check';
import { createTestHabit } from '../../../test/fixtures/habits';
import { setDayEntry } from './dayEntry';
import { habitSchema } from './habit';
import { getHabitDetail } from './habitDetail';
import { reviseHabit } from './habitRevisions';

const PROPERTY_OPTIONS = { seed: 20_270_121, numRuns: 200 };

const rulesArbitrary = fc.record({
  dailyTarget: fc.integer({ min: 1, max: 3 }),
  amountPerUnit: fc.integer({ min: 1, max: 3 }),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  isPaused: fc.constantFrom(false, false, false, true),
});
const entryArbitrary = fc.record({
  amount: fc.integer({ min: 0, max: 40 }),
  isSkipped: fc.constantFrom(false, false, false, false, true),
});
const periodArbitrary = fc.record({
  rules: rulesArbitrary,
  entries: fc.array(entryArbitrary, { minLength: 1, maxLength: 45, size: 'max' }),
});

/** Consecutive days that each carry their own rules. They span a year end and a leap day. */
const daysArbitrary = fc.array(periodArbitrary, { minLength: 1, maxLength: 6 }).map((periods) =>
  periods
    .flatMap(({ rules, entries }) => entries.map((entry) => ({ rules, entry })))
    .map((day, offset) => {
      const utcDate = new Date(Date.UTC(2027, 11, 20 + offset));
      return { ...day, date: utcDate.toISOString().slice(0, 10), weekday: utcDate.getUTCDay() };
    }),
);

/** Applies each day's edit and entry in order, and returns the detail on the last day. */
function getDetailAfter(days) {
  let habit = createTestHabit({ startDate: days[0].date });
  const logsByMonth = {};
  for (const { date, rules, entry } of days) {
    const month = date.slice(0, 7);
    habit = reviseHabit(habit, rules, date);
    logsByMonth[month] = setDayEntry(logsByMonth[month] ?? {}, habit.id, date, entry);
  }
  return getHabitDetail({ habit, logsByMonth, today: days.at(-1).date, firstWeekday: 1 });
}

/** The naive reference, one letter a day: Done when due, done as an Extra, or Missed. */
function getOutcomes(days) {
  const outcomes = days.map(({ rules, entry, weekday }, index) => {
    const isDue = rules.weekdays.includes(weekday) && !rules.isPaused && !entry.isSkipped;
    if (entry.amount >= rules.dailyTarget * rules.amountPerUnit) {
      return isDue ? 'D' : 'E';
    }
    return isDue && index < days.length - 1 ? 'M' : '';
  });
  return outcomes.join('');
}

describe('statistics compared with a naive reference', () => {
  it('agrees on the current and best streak', () => {
    const property = fc.property(daysArbitrary, (days) => {
      const streakLengths = getOutcomes(days)
        .split('M')
        .map((streak) => streak.length);

      const { currentStreak, bestStreak } = getDetailAfter(days);

      expect(currentStreak).toBe(streakLengths.at(-1));
      expect(bestStreak).toBe(Math.max(...streakLengths));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('agrees on the 30-day rate', () => {
    const property = fc.property(daysArbitrary, (days) => {
      const ratedOutcomes = getOutcomes(days.slice(-30)).replaceAll('E', '');
      const doneCount = ratedOutcomes.replaceAll('M', '').length;

      const { rate } = getDetailAfter(days).last30DayTotals;

      expect(rate).toBe(ratedOutcomes === '' ? null : doneCount / ratedOutcomes.length);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('agrees on the total count', () => {
    const property = fc.property(daysArbitrary, (days) => {
      const counts = days.map(({ entry, rules }) => Math.floor(entry.amount / rules.amountPerUnit));

      const { allTimeTotals } = getDetailAfter(days);

      expect(allTimeTotals.count).toBe(counts.reduce((sum, count) => sum + count));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('reviseHabit', () => {
  it('returns a storable habit after edits on dates in any order', () => {
    const editsArbitrary = fc.array(fc.tuple(rulesArbitrary, fc.integer({ min: 10, max: 20 })));
    const property = fc.property(editsArbitrary, (edits) => {
      const editedHabit = edits.reduce(
        (habit, [rules, dayOfMonth]) => reviseHabit(habit, rules, `2027-01-${dayOfMonth}`),
        createTestHabit({ startDate: '2027-01-12' }),
      );

      expect(habitSchema.safeParse(editedHabit).success).toBe(true);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
