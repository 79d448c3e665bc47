import type { Habit } from '../habits/habit';
import { getHabitDay, type HabitDay } from '../habits/habitDay';
import type { LogsByMonth } from '../habits/habitLog';
import { getLatestRevision } from '../habits/habitRevisions';
import { addDays, type DateKey, getWeekday, toDayIndex, type Weekday } from '../time/calendar';
import { hasActiveReminders } from './reminderPayloads';

/** What the device needs to decide on a habit's reminder while JavaScript is not running. */
export interface HabitPolicy {
  activeWeekdays: Weekday[];
  /** A date that needs no reminder because its target is met or it is skipped. */
  suppressedDate: DateKey | null;
}

/** Policies by habit id. A habit without an entry gets no reminder. */
export type ReminderPolicy = Record<string, HabitPolicy>;

function isDaySuppressed(day: HabitDay): boolean {
  return day.status === 'done' || day.isSkipped;
}

export function getReminderPolicy(
  habits: Habit[],
  logsByMonth: LogsByMonth,
  today: DateKey,
): ReminderPolicy {
  // Yesterday still matters: its last reminder can be in the shade, or arrive after midnight.
  const recentDates = [today, addDays(today, -1)];
  const policy: ReminderPolicy = {};
  for (const habit of habits.filter(hasActiveReminders)) {
    const suppressedDate = recentDates.find((date) =>
      isDaySuppressed(getHabitDay(habit, logsByMonth, date, today)),
    );
    policy[habit.id] = {
      activeWeekdays: getLatestRevision(habit).weekdays,
      suppressedDate: suppressedDate ?? null,
    };
  }
  return policy;
}

export function isReminderAllowed(policy: HabitPolicy | undefined, date: DateKey): boolean {
  return (
    policy !== undefined &&
    policy.activeWeekdays.includes(getWeekday(toDayIndex(date))) &&
    policy.suppressedDate !== date
  );
}

/** A reminder in the shade is obsolete once it would not fire, or a later date is met or skipped. */
export function isReminderObsolete(policy: HabitPolicy | undefined, date: DateKey): boolean {
  const suppressedDate = policy?.suppressedDate ?? null;
  return !isReminderAllowed(policy, date) || (suppressedDate !== null && date < suppressedDate);
}
