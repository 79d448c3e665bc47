import { addDays, type DateKey, getLocalDate } from '../time/calendar';
import { getLocalTime, type TimeOfDay, toEpochMs } from '../time/timeOfDay';

/**
 * Returns the date that a reminder for `time` belongs to when it is delivered at `deliveredAtMs`:
 * the date of its nearest occurrence, because an inexact alarm can arrive after midnight.
 */
export function getReminderDate(time: TimeOfDay, deliveredAtMs: number): DateKey {
  const deliveryDate = getLocalDate(deliveredAtMs);
  const getDistanceMs = (date: DateKey): number => Math.abs(toEpochMs(date, time) - deliveredAtMs);
  return [addDays(deliveryDate, -1), deliveryDate, addDays(deliveryDate, 1)].reduce(
    (nearestDate, date) => (getDistanceMs(date) < getDistanceMs(nearestDate) ? date : nearestDate),
  );
}

/** Returns an instant whose local time is `time`: on `date`, or a day later if DST skips `time`. */
export function getDailyFireAtMs(time: TimeOfDay, date: DateKey): number {
  const fireAtMs = toEpochMs(date, time);
  return getLocalTime(fireAtMs) === time ? fireAtMs : toEpochMs(addDays(date, 1), time);
}
