import { getReminderDate } from '../../app/domain/reminders/reminderOccurrence';
import { type HabitPolicy, isReminderAllowed } from '../../app/domain/reminders/reminderPolicy';
import type { DateKey } from '../../app/domain/time/calendar';
import {
  MS_PER_HOUR,
  MS_PER_MINUTE,
  type TimeOfDay,
  toEpochMs,
} from '../../app/domain/time/timeOfDay';

// Mirrors DeliveryRule.kt in modules/reminders. Both are tested on delivery-cases.csv.

const MAX_CLOCK_SKEW_MS = MS_PER_MINUTE;
const MAX_ALARM_DELAY_MS = MS_PER_HOUR;

export type DeliveryEvent = 'alarm' | 'reschedule';

interface ReminderState {
  time: TimeOfDay;
  policy: HabitPolicy | undefined;
  lastDeliveredDate: DateKey | undefined;
  /** When the pending alarm was set. */
  scheduledAtMs: number;
}

function isDue(
  event: DeliveryEvent,
  occurrenceMs: number,
  scheduledAtMs: number,
  nowMs: number,
): boolean {
  const delayMs = nowMs - occurrenceMs;
  if (event === 'alarm') {
    return delayMs >= -MAX_CLOCK_SKEW_MS;
  }
  return scheduledAtMs < occurrenceMs && delayMs >= 0 && delayMs < MAX_ALARM_DELAY_MS;
}

/** Returns the date that `event` delivers `reminder` for, or null if it stays silent. */
export function getDeliveryDate(
  reminder: ReminderState,
  event: DeliveryEvent,
  nowMs: number,
): DateKey | null {
  const date = getReminderDate(reminder.time, nowMs);
  const shouldDeliver =
    isDue(event, toEpochMs(date, reminder.time), reminder.scheduledAtMs, nowMs) &&
    isReminderAllowed(reminder.policy, date) &&
    date !== reminder.lastDeliveredDate;
  return shouldDeliver ? date : null;
}
