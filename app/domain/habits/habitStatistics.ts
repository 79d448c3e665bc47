import { addDays, type DateKey } from '../time/calendar';
import type { Habit } from './habit';
import { type DateRange, getFirstTrackedDate, type HabitDay, listHabitDays } from './habitDay';
import type { LogsByMonth } from './habitLog';

/** The current streak is read in batches, so its cost follows its length and not the history's. */
const STREAK_BATCH_DAY_COUNT = 28;

/** A rated day is a due day that has ended or has met its target. */
export interface DayTotals {
  amount: number;
  count: number;
  /** Days that met their target, due or not. */
  doneDayCount: number;
  /** The share of rated days that met their target, from 0 to 1; null without a rated day. */
  rate: number | null;
  /** The mean amount of the rated days; null without one. */
  averageAmount: number | null;
}

/** Returns the `dayCount` dates that end on `lastDate`. */
export function getTrailingRange(lastDate: DateKey, dayCount: number): DateRange {
  return { firstDate: addDays(lastDate, 1 - dayCount), lastDate };
}

function isStreakBreak(day: HabitDay, today: DateKey): boolean {
  return day.isDue && day.status !== 'done' && day.date !== today;
}

export function getCurrentStreak(habit: Habit, logsByMonth: LogsByMonth, today: DateKey): number {
  const firstTrackedDate = getFirstTrackedDate(habit, today);
  let streakLength = 0;
  let lastDate = today;
  while (lastDate >= firstTrackedDate) {
    const range = getTrailingRange(lastDate, STREAK_BATCH_DAY_COUNT);
    for (const day of listHabitDays(habit, logsByMonth, range, today).reverse()) {
      if (day.status === 'done') {
        streakLength += 1;
      } else if (isStreakBreak(day, today)) {
        return streakLength;
      }
    }
    lastDate = addDays(range.firstDate, -1);
  }
  return streakLength;
}

/** `days` must be consecutive. */
export function getBestStreak(days: HabitDay[], today: DateKey): number {
  let bestLength = 0;
  let streakLength = 0;
  for (const day of days) {
    if (day.status === 'done') {
      streakLength += 1;
    } else if (isStreakBreak(day, today)) {
      bestLength = Math.max(bestLength, streakLength);
      streakLength = 0;
    }
  }
  return Math.max(bestLength, streakLength);
}

/** Future dates, which hold amounts after travel to an earlier date, are left out. */
export function getDayTotals(days: HabitDay[], today: DateKey): DayTotals {
  const totals = { amount: 0, count: 0, doneDayCount: 0 };
  const rated = { amount: 0, dayCount: 0, doneDayCount: 0 };
  for (const day of days) {
    const isDone = day.status === 'done';
    if (day.status !== 'future') {
      totals.amount += day.amount;
      totals.count += day.count;
      totals.doneDayCount += isDone ? 1 : 0;
    }
    if (day.isDue && (isDone || day.date !== today)) {
      rated.amount += day.amount;
      rated.dayCount += 1;
      rated.doneDayCount += isDone ? 1 : 0;
    }
  }
  if (rated.dayCount === 0) {
    return { ...totals, rate: null, averageAmount: null };
  }
  const rate = rated.doneDayCount / rated.dayCount;
  return { ...totals, rate, averageAmount: rated.amount / rated.dayCount };
}
