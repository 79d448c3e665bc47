import { type DateKey, getMonthKey } from '../time/calendar';
import type { HabitMonthLog, LogsByMonth, MonthLog } from './habitLog';

/** What is stored for one habit on one date. */
export interface DayEntry {
  amount: number;
  isSkipped: boolean;
}

export const EMPTY_HABIT_MONTH_LOG: HabitMonthLog = { amountsByDate: {}, skippedDates: [] };

export function getDayEntry(logsByMonth: LogsByMonth, habitId: string, date: DateKey): DayEntry {
  const log = logsByMonth[getMonthKey(date)]?.[habitId] ?? EMPTY_HABIT_MONTH_LOG;
  return { amount: log.amountsByDate[date] ?? 0, isSkipped: log.skippedDates.includes(date) };
}

/** Returns `monthLog` itself if it holds nothing for `habitId`. */
export function removeHabitLog(monthLog: MonthLog, habitId: string): MonthLog {
  const { [habitId]: removedLog, ...otherLogs } = monthLog;
  return removedLog ? otherLogs : monthLog;
}

/** Returns a copy of `monthLog` with `entry` on `date`. An amount of 0 is not stored. */
export function setDayEntry(
  monthLog: MonthLog,
  habitId: string,
  date: DateKey,
  entry: DayEntry,
): MonthLog {
  const log = monthLog[habitId] ?? EMPTY_HABIT_MONTH_LOG;
  const amountsByDate = { ...log.amountsByDate, [date]: entry.amount };
  if (entry.amount === 0) {
    delete amountsByDate[date];
  }
  const otherSkippedDates = log.skippedDates.filter((skippedDate) => skippedDate !== date);
  const skippedDates = entry.isSkipped ? [...otherSkippedDates, date] : otherSkippedDates;
  return { ...monthLog, [habitId]: { amountsByDate, skippedDates } };
}

/** Returns the dates on which the habit has an amount or a skip, oldest first. */
export function listLoggedDates(logsByMonth: LogsByMonth, habitId: string): DateKey[] {
  const dates = Object.values(logsByMonth).flatMap((monthLog) => {
    const log = monthLog[habitId] ?? EMPTY_HABIT_MONTH_LOG;
    return [...Object.keys(log.amountsByDate), ...log.skippedDates];
  });
  return [...new Set(dates)].sort();
}

export function countLoggedDays(logsByMonth: LogsByMonth, habitId: string): number {
  return listLoggedDates(logsByMonth, habitId).length;
}
