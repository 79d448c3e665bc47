import {
  type DayIndex,
  DAYS_PER_WEEK,
  getLocalDate,
  getWeekStart,
  toDateKey,
  toDayIndex,
} from '../time/calendar';
import { MINUTES_PER_DAY, toEpochMs, toMinuteOfDay, toTimeOfDay } from '../time/timeOfDay';
import type { GrayscaleSchedule, WeeklyWindow } from './grayscaleSchedule';

const SUNDAY = 0;
/** Last week's final interval can still be open, and the next start can be in next week. */
const WEEK_OFFSETS = [-1, 0, 1];

/** Local minutes since Sunday 00:00. `endMinute` is exclusive and can pass the end of the week. */
interface WeekInterval {
  startMinute: number;
  endMinute: number;
}

/** What the device needs to decide on grayscale while JavaScript is not running. */
export interface GrayscalePolicy {
  intervals: WeekInterval[];
  manualOverride: { isOn: boolean; expiresAtMs: number | null } | null;
}

interface Occurrence {
  startMs: number;
  endMs: number;
}

function listIntervals({ start, end, days }: WeeklyWindow): WeekInterval[] {
  const endDayOffset = end < start ? 1 : 0;
  return days.map((weekday) => ({
    startMinute: weekday * MINUTES_PER_DAY + toMinuteOfDay(start),
    endMinute: (weekday + endDayOffset) * MINUTES_PER_DAY + toMinuteOfDay(end),
  }));
}

export function getGrayscalePolicy(schedule: GrayscaleSchedule): GrayscalePolicy {
  const { enabled, override } = schedule;
  return {
    intervals: enabled ? listIntervals(schedule) : [],
    manualOverride: override && {
      isOn: override.isOn,
      expiresAtMs: override.expiresAt === null ? null : Date.parse(override.expiresAt),
    },
  };
}

function resolveMinuteOfWeek(weekStart: DayIndex, minuteOfWeek: number): number {
  const date = toDateKey(weekStart + Math.floor(minuteOfWeek / MINUTES_PER_DAY));
  return toEpochMs(date, toTimeOfDay(minuteOfWeek % MINUTES_PER_DAY));
}

/** Intervals are compared as instants, so the hour that DST repeats cannot reopen one. */
function listOccurrences(intervals: WeekInterval[], nowMs: number): Occurrence[] {
  const currentWeekStart = getWeekStart(toDayIndex(getLocalDate(nowMs)), SUNDAY);
  return WEEK_OFFSETS.flatMap((weekOffset) => {
    const weekStart = currentWeekStart + weekOffset * DAYS_PER_WEEK;
    return intervals.map(({ startMinute, endMinute }) => ({
      startMs: resolveMinuteOfWeek(weekStart, startMinute),
      endMs: resolveMinuteOfWeek(weekStart, endMinute),
    }));
  });
}

export function isGrayscaleExpected(policy: GrayscalePolicy, nowMs: number): boolean {
  const { intervals, manualOverride } = policy;
  if (manualOverride !== null && nowMs < (manualOverride.expiresAtMs ?? Infinity)) {
    return manualOverride.isOn;
  }
  return listOccurrences(intervals, nowMs).some(
    ({ startMs, endMs }) => startMs <= nowMs && nowMs < endMs,
  );
}

/** Returns the starts, ends and override expiry after `nowMs`, ascending, for at least a week. */
export function listUpcomingBoundaries(policy: GrayscalePolicy, nowMs: number): number[] {
  return listOccurrences(policy.intervals, nowMs)
    .flatMap(({ startMs, endMs }) => [startMs, endMs])
    .concat(policy.manualOverride?.expiresAtMs ?? [])
    .filter((boundaryMs) => boundaryMs > nowMs)
    .sort((first, second) => first - second);
}
