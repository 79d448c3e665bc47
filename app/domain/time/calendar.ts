import { z } from 'zod';

/** A calendar date as `YYYY-MM-DD`, with no time zone. Keys sort chronologically as strings. */
export type DateKey = string;
/** A calendar month as `YYYY-MM`. */
export type MonthKey = string;
/** Days since 1970-01-01. Date arithmetic uses it because it is unaffected by DST. */
export type DayIndex = number;
/** 0 is Sunday and 6 is Saturday, in every locale. */
export type Weekday = number;

export const DAYS_PER_WEEK = 7;
export const ALL_WEEKDAYS: readonly Weekday[] = [0, 1, 2, 3, 4, 5, 6];

const MS_PER_UTC_DAY = 86_400_000;
const MONTHS_PER_YEAR = 12;
const EPOCH_WEEKDAY = 4;

export const dateKeySchema = z.iso.date();
export const monthKeySchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const timestampSchema = z.iso.datetime();
export const weekdaysSchema = z
  .array(z.int().min(0).max(6))
  .min(1, 'Choose at least one day.')
  .max(DAYS_PER_WEEK);

export function padToTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** Returns the date of `epochMs` in the device's time zone. */
export function getLocalDate(epochMs: number): DateKey {
  const date = new Date(epochMs);
  return `${date.getFullYear()}-${padToTwoDigits(date.getMonth() + 1)}-${padToTwoDigits(date.getDate())}`;
}

/** Returns `epochMs` in the ISO 8601 UTC form that stored records use. */
export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function toDayIndex(date: DateKey): DayIndex {
  return Date.parse(date) / MS_PER_UTC_DAY;
}

export function toDateKey(dayIndex: DayIndex): DateKey {
  return toTimestamp(dayIndex * MS_PER_UTC_DAY).slice(0, 10);
}

export function addDays(date: DateKey, dayCount: number): DateKey {
  return toDateKey(toDayIndex(date) + dayCount);
}

/** The result is negative if `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: DateKey, toDate: DateKey): number {
  return toDayIndex(toDate) - toDayIndex(fromDate);
}

export function getWeekday(dayIndex: DayIndex): Weekday {
  return (((dayIndex + EPOCH_WEEKDAY) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Returns the first day of the week that contains `dayIndex`. */
export function getWeekStart(dayIndex: DayIndex, firstWeekday: Weekday): DayIndex {
  return dayIndex - getWeekday(dayIndex - firstWeekday);
}

/** Returns the seven weekdays in display order. */
export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return ALL_WEEKDAYS.map((offset) => (firstWeekday + offset) % DAYS_PER_WEEK);
}

export function getYear(date: DateKey | MonthKey): number {
  return Number(date.slice(0, 4));
}

export function getMonthKey(date: DateKey): MonthKey {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: DateKey): number {
  return Number(date.slice(8));
}

export function getDateInMonth(month: MonthKey, dayOfMonth: number): DateKey {
  return `${month}-${padToTwoDigits(dayOfMonth)}`;
}

export function addMonths(month: MonthKey, monthCount: number): MonthKey {
  const year = getYear(month);
  const monthIndex = year * MONTHS_PER_YEAR + Number(month.slice(5)) - 1 + monthCount;
  return `${Math.floor(monthIndex / MONTHS_PER_YEAR)}-${padToTwoDigits((monthIndex % MONTHS_PER_YEAR) + 1)}`;
}

export function countDaysInMonth(month: MonthKey): number {
  return countDaysBetween(getDateInMonth(month, 1), getDateInMonth(addMonths(month, 1), 1));
}
