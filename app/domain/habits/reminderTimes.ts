import { clampToRange, type IntegerRange } from '../common/integerRange';
import { MINUTES_PER_HOUR, type TimeOfDay, toMinuteOfDay, toTimeOfDay } from '../time/timeOfDay';
import { type Habit, MAX_REMINDERS_PER_HABIT } from './habit';
import { type HabitDay, isDayUnfinished } from './habitDay';

const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const ROUNDING_STEP_MINUTES = 5;

/** The inputs of "Spread over the day". */
export interface ReminderSpread {
  firstTime: TimeOfDay;
  lastTime: TimeOfDay;
  count: number;
}

export const SPREAD_COUNT_RANGE: IntegerRange = { min: 2, max: MAX_REMINDERS_PER_HABIT };
export const DEFAULT_REMINDER_SPREAD: ReminderSpread = {
  firstTime: '09:00',
  lastTime: '19:00',
  count: 6,
};

/** Returns `times` in chronological order, without duplicates. */
export function mergeReminderTimes(times: readonly TimeOfDay[]): TimeOfDay[] {
  return [...new Set(times)].sort();
}

/**
 * Returns evenly spaced times from `firstTime` to `lastTime`, crossing midnight if `lastTime` is
 * the earlier one. The times between are rounded to 5 minutes where that keeps them distinct.
 */
export function spreadReminderTimes({ firstTime, lastTime, count }: ReminderSpread): TimeOfDay[] {
  const firstMinute = toMinuteOfDay(firstTime);
  const spanMinutes = (toMinuteOfDay(lastTime) - firstMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const intervalCount = clampToRange(count, SPREAD_COUNT_RANGE) - 1;
  const intervalMinutes = spanMinutes / intervalCount;
  const stepMinutes = intervalMinutes >= ROUNDING_STEP_MINUTES ? ROUNDING_STEP_MINUTES : 1;
  const innerTimes = Array.from({ length: intervalCount - 1 }, (_, index) => {
    const minute = firstMinute + (index + 1) * intervalMinutes;
    return toTimeOfDay((Math.round(minute / stepMinutes) * stepMinutes) % MINUTES_PER_DAY);
  });
  return mergeReminderTimes([firstTime, ...innerTimes, lastTime]);
}

/** The times that "Remind me through the day" gives water. */
export const DEFAULT_WATER_REMINDER_TIMES = spreadReminderTimes(DEFAULT_REMINDER_SPREAD);

/** Returns the first reminder after `currentTime` on `day`, or null if no more will fire that day. */
export function getNextReminderTime(
  habit: Habit,
  day: HabitDay,
  currentTime: TimeOfDay,
): TimeOfDay | null {
  if (!isDayUnfinished(day)) {
    return null;
  }
  return mergeReminderTimes(habit.reminderTimes).find((time) => time > currentTime) ?? null;
}
