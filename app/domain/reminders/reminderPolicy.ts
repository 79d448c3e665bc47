import { type DateKey, getWeekday, toDayIndex, type Weekday } from '../time/calendar';

/** What the device needs to decide on a habit's reminder while JavaScript is not running. */
export interface HabitPolicy {
  activeWeekdays: Weekday[];
  /** A date that needs no reminder because its target is met or it is skipped. */
  suppressedDate: DateKey | null;
}

/** Policies by habit id. A habit without an entry gets no reminder. */
export type ReminderPolicy = Record<string, HabitPolicy>;

export function isReminderAllowed(policy: HabitPolicy | undefined, date: DateKey): boolean {
  return (
    policy !== undefined &&
    policy.activeWeekdays.includes(getWeekday(toDayIndex(date))) &&
    policy.suppressedDate !== date
  );
}
