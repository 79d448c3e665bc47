import {
  clampToRange,
  createIntegerSchema,
  type IntegerRange,
  parseIntegerText,
} from '../common/integerRange';
import {
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  type TimeOfDay,
  toMinuteOfDay,
  toTimeOfDay,
} from '../time/timeOfDay';
import { type Habit, MAX_REMINDERS_PER_HABIT, MAX_TOTAL_REMINDERS } from './habit';
import { type HabitDay, isDayUnfinished } from './habitDay';
import { countReminders } from './habitEdits';
import { createHabitRefusal } from './habitRefusal';

const ROUNDING_STEP_MINUTES = 5;

/** The inputs of "Spread over the day". */
export interface ReminderSpread {
  firstTime: TimeOfDay;
  lastTime: TimeOfDay;
  count: number;
}

/** A `ReminderSpread` with its count as typed. */
interface SpreadDraft extends Omit<ReminderSpread, 'count'> {
  count: string;
}

interface SpreadValidation {
  /** Empty while there is an error. */
  times: TimeOfDay[];
  errors: Partial<Record<keyof SpreadDraft, string>>;
}

export const SPREAD_COUNT_RANGE: IntegerRange = { min: 2, max: MAX_REMINDERS_PER_HABIT };
export const DEFAULT_REMINDER_SPREAD: ReminderSpread = {
  firstTime: '09:00',
  lastTime: '19:00',
  count: 6,
};

const spreadCountSchema = createIntegerSchema(
  SPREAD_COUNT_RANGE,
  `Choose between ${SPREAD_COUNT_RANGE.min} and ${SPREAD_COUNT_RANGE.max} reminders.`,
);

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

/** Starts from the span of the sorted `currentTimes`, or from the default if they have none. */
export function createSpreadDraft(currentTimes: TimeOfDay[]): SpreadDraft {
  const [firstTime, ...laterTimes] = currentTimes;
  const lastTime = laterTimes.at(-1);
  if (firstTime === undefined || lastTime === undefined) {
    return { ...DEFAULT_REMINDER_SPREAD, count: String(DEFAULT_REMINDER_SPREAD.count) };
  }
  return { firstTime, lastTime, count: String(currentTimes.length) };
}

export function validateSpreadDraft(draft: SpreadDraft): SpreadValidation {
  if (draft.firstTime === draft.lastTime) {
    return { times: [], errors: { lastTime: 'Choose a time other than the first.' } };
  }
  const count = spreadCountSchema.safeParse(parseIntegerText(draft.count));
  return count.success
    ? { times: spreadReminderTimes({ ...draft, count: count.data }), errors: {} }
    : { times: [], errors: { count: count.error.issues[0]?.message } };
}

/** Returns the picker's initial value for a new reminder: an hour after the last of `times`. */
export function suggestReminderTime(times: TimeOfDay[]): TimeOfDay {
  const lastTime = times.at(-1);
  return lastTime === undefined
    ? DEFAULT_REMINDER_SPREAD.firstTime
    : toTimeOfDay((toMinuteOfDay(lastTime) + MINUTES_PER_HOUR) % MINUTES_PER_DAY);
}

/** Returns why a habit cannot have `reminderCount` reminders beside `otherHabits`, or null. */
export function findReminderLimitMessage(
  reminderCount: number,
  otherHabits: Habit[],
): string | null {
  if (reminderCount > MAX_REMINDERS_PER_HABIT) {
    return createHabitRefusal('habitReminderLimit').message;
  }
  const totalCount = countReminders(otherHabits) + reminderCount;
  return totalCount > MAX_TOTAL_REMINDERS ? createHabitRefusal('totalReminderLimit').message : null;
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
