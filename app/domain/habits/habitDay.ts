import {
  addMonths,
  countDaysInMonth,
  type DateKey,
  DAYS_PER_WEEK,
  getDateInMonth,
  getDayOfMonth,
  getMonthKey,
  getWeekday,
  toDayIndex,
  type Weekday,
} from '../time/calendar';
import { EMPTY_HABIT_MONTH_LOG } from './dayEntry';
import type { Habit } from './habit';
import type { HabitMonthLog, LogsByMonth } from './habitLog';
import { getRevision } from './habitRevisions';

/** `pending` is a due today with nothing logged. A met target is `done` even if it was not due. */
export type DayStatus =
  | 'done'
  | 'partial'
  | 'pending'
  | 'missed'
  | 'skipped'
  | 'paused'
  | 'unscheduled'
  | 'beforeStart'
  | 'future';

/** One habit on one date. Every field is a primitive, so a shallow comparison detects a change. */
export interface HabitDay {
  date: DateKey;
  /** Milliliters for water; equal to `count` for every other habit. */
  amount: number;
  amountPerUnit: number;
  count: number;
  target: number;
  status: DayStatus;
  isSkipped: boolean;
  /** The date is from the habit's start to today, on one of its weekdays, and not paused. */
  isScheduled: boolean;
  /** Scheduled and not skipped. It stays true once the target is met. */
  isDue: boolean;
}

/** Inclusive bounds. */
export interface DateRange {
  firstDate: DateKey;
  lastDate: DateKey;
}

/** Returns `startDate`, or `today` if travel has put today before it. */
export function getFirstTrackedDate(habit: Habit, today: DateKey): DateKey {
  return habit.startDate < today ? habit.startDate : today;
}

function getTrackedStatus(day: HabitDay, isPaused: boolean, today: DateKey): DayStatus {
  if (day.count >= day.target) {
    return 'done';
  }
  if (day.isSkipped) {
    return 'skipped';
  }
  if (!day.isScheduled) {
    return isPaused ? 'paused' : 'unscheduled';
  }
  if (day.amount > 0) {
    return 'partial';
  }
  return day.date === today ? 'pending' : 'missed';
}

function createHabitDay(
  habit: Habit,
  log: HabitMonthLog,
  date: DateKey,
  weekday: Weekday,
  today: DateKey,
): HabitDay {
  const amount = log.amountsByDate[date] ?? 0;
  const isSkipped = log.skippedDates.includes(date);
  const { dailyTarget, weekdays, isPaused, amountPerUnit } = getRevision(habit, date);
  const isFuture = date > today;
  const isTracked = date === today || (!isFuture && date >= habit.startDate);
  const isScheduled = isTracked && !isPaused && weekdays.includes(weekday);
  const day: HabitDay = {
    date,
    amount,
    amountPerUnit,
    count: Math.floor(amount / amountPerUnit),
    target: dailyTarget,
    status: isFuture ? 'future' : 'beforeStart',
    isSkipped,
    isScheduled,
    isDue: isScheduled && !isSkipped,
  };
  if (isTracked) {
    day.status = getTrackedStatus(day, isPaused, today);
  }
  return day;
}

export function getHabitDay(
  habit: Habit,
  logsByMonth: LogsByMonth,
  date: DateKey,
  today: DateKey,
): HabitDay {
  const log = logsByMonth[getMonthKey(date)]?.[habit.id] ?? EMPTY_HABIT_MONTH_LOG;
  return createHabitDay(habit, log, date, getWeekday(toDayIndex(date)), today);
}

/** Returns each day of the range, oldest first. It iterates by month, as `Date` is slow on Hermes. */
export function listHabitDays(
  habit: Habit,
  logsByMonth: LogsByMonth,
  { firstDate, lastDate }: DateRange,
  today: DateKey,
): HabitDay[] {
  const days: HabitDay[] = [];
  const firstMonth = getMonthKey(firstDate);
  const lastMonth = getMonthKey(lastDate);
  let weekday = getWeekday(toDayIndex(firstDate));
  for (let month = firstMonth; month <= lastMonth; month = addMonths(month, 1)) {
    const log = logsByMonth[month]?.[habit.id] ?? EMPTY_HABIT_MONTH_LOG;
    const firstDay = month === firstMonth ? getDayOfMonth(firstDate) : 1;
    const lastDay = month === lastMonth ? getDayOfMonth(lastDate) : countDaysInMonth(month);
    for (let dayOfMonth = firstDay; dayOfMonth <= lastDay; dayOfMonth += 1) {
      days.push(createHabitDay(habit, log, getDateInMonth(month, dayOfMonth), weekday, today));
      weekday = (weekday + 1) % DAYS_PER_WEEK;
    }
  }
  return days;
}

/** Returns the logged share of the day's target, from 0 to 1. Part of a glass counts. */
export function getDayProgress(day: HabitDay): number {
  return Math.min(1, day.amount / (day.target * day.amountPerUnit));
}

/** Returns true if the day is due and still below its target. */
export function isDayUnfinished(day: HabitDay): boolean {
  return day.isDue && day.status !== 'done';
}
