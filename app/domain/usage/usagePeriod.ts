import { addDays, countDaysBetween, type DateKey, DAYS_PER_WEEK } from '../time/calendar';
import { MS_PER_HOUR, toEpochMs } from '../time/timeOfDay';
import type { TimeRange } from './usageTimeline';

export type UsagePeriod = 'day' | 'week' | 'month';

/** Every period ends today. Android keeps about four weekly buckets. */
const DAY_COUNTS_BY_PERIOD: Record<UsagePeriod, number> = {
  day: 1,
  week: DAYS_PER_WEEK,
  month: 4 * DAYS_PER_WEEK,
};

export function getPeriodStartDate(period: UsagePeriod, today: DateKey): DateKey {
  return addDays(today, 1 - DAY_COUNTS_BY_PERIOD[period]);
}

export function getDayStartMs(date: DateKey): number {
  return toEpochMs(date, '00:00');
}

/** Counts both `firstDate` and `lastDate`. */
export function countDates(firstDate: DateKey, lastDate: DateKey): number {
  return countDaysBetween(firstDate, lastDate) + 1;
}

function getDayRange(date: DateKey): TimeRange {
  return { startMs: getDayStartMs(date), endMs: getDayStartMs(addDays(date, 1)) };
}

export function listDayRanges(firstDate: DateKey, lastDate: DateKey): TimeRange[] {
  return Array.from({ length: countDates(firstDate, lastDate) }, (_, index) =>
    getDayRange(addDays(firstDate, index)),
  );
}

/** Returns adjacent ranges, one for each distinct value of `startTimesMs` before `endMs`. */
export function listAdjacentRanges(startTimesMs: readonly number[], endMs: number): TimeRange[] {
  return [...new Set(startTimesMs)]
    .filter((startMs) => startMs < endMs)
    .sort((first, second) => first - second)
    .map((startMs, index, sortedMs) => ({ startMs, endMs: sortedMs[index + 1] ?? endMs }));
}

/** Returns 24 ranges, or 23 or 25 on a date with a DST transition. */
export function listHourRanges(date: DateKey): TimeRange[] {
  const { startMs, endMs } = getDayRange(date);
  const startTimesMs = Array.from(
    { length: Math.ceil((endMs - startMs) / MS_PER_HOUR) },
    (_, index) => startMs + index * MS_PER_HOUR,
  );
  return listAdjacentRanges(startTimesMs, endMs);
}
