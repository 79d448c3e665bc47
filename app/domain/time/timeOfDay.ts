import { z } from 'zod';
import { type DateKey, getDayOfMonth, getYear, padToTwoDigits } from './calendar';

/** A wall-clock time as 24-hour `HH:mm`. Times sort chronologically as strings. */
export type TimeOfDay = string;

export const SECONDS_PER_MINUTE = 60;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = MS_PER_SECOND * SECONDS_PER_MINUTE;
export const MS_PER_HOUR = MS_PER_MINUTE * MINUTES_PER_HOUR;

export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export function toMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

export function toTimeOfDay(minuteOfDay: number): TimeOfDay {
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  return `${padToTwoDigits(hour)}:${padToTwoDigits(minuteOfDay % MINUTES_PER_HOUR)}`;
}

/** Returns the wall-clock time of `epochMs` in the device's time zone. */
export function getLocalTime(epochMs: number): TimeOfDay {
  const date = new Date(epochMs);
  return toTimeOfDay(date.getHours() * MINUTES_PER_HOUR + date.getMinutes());
}

/**
 * Returns the instant of `time` on `date` in the device's time zone. A time that DST skips moves
 * forward by the gap, and a time that occurs twice resolves to its first occurrence.
 */
export function toEpochMs(date: DateKey, time: TimeOfDay): number {
  const year = getYear(date);
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return new Date(year, monthIndex, getDayOfMonth(date), 0, toMinuteOfDay(time)).getTime();
}
