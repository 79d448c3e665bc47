import { type DateKey, DAYS_PER_WEEK, getWeekday, toDayIndex } from '../time/calendar';
import type { Habit } from './habit';
import { getHabitDay, type HabitDay, isDayUnfinished, listHabitDays } from './habitDay';
import type { LogsByMonth } from './habitLog';
import { getRevision } from './habitRevisions';
import { getCurrentStreak, getDayTotals, getTrailingRange } from './habitStatistics';

/** How far before the first habit's start the date selector reaches. */
const BACKFILL_DAY_COUNT = 8 * DAYS_PER_WEEK;

/** Primitives and the stored habit: a row stays shallowly equal until its own habit changes. */
export interface HabitRow extends HabitDay {
  habit: Habit;
  /** As of today, whichever date the row shows. */
  currentStreak: number;
}

interface DueCounts {
  dueCount: number;
  /** The due habits that met their target. */
  doneCount: number;
}

export interface HabitsSummary extends DueCounts {
  /** The rate of all habits over the seven days that end today; null without a rated day. */
  last7DayRate: number | null;
  /** The longest current streak. */
  topStreak: number;
}

export interface HabitsOverview {
  /** Includes habits that start later, so that filling in a day moves no row between the lists. */
  scheduledRows: HabitRow[];
  /** Habits that are paused or off that weekday. */
  unscheduledRows: HabitRow[];
  summary: HabitsSummary;
}

function countDueDays(days: HabitDay[]): DueCounts {
  const dueDays = days.filter((day) => day.isDue);
  const doneCount = dueDays.filter((day) => day.status === 'done').length;
  return { dueCount: dueDays.length, doneCount };
}

/** Returns the share of the habits due on `date` that are done, or null if none is due. */
export function getOverallProgress(
  habits: Habit[],
  logsByMonth: LogsByMonth,
  date: DateKey,
  today: DateKey,
): number | null {
  const days = habits.map((habit) => getHabitDay(habit, logsByMonth, date, today));
  const { dueCount, doneCount } = countDueDays(days);
  return dueCount === 0 ? null : doneCount / dueCount;
}

/** Returns the number of dates, ending today, that the date selector offers. */
export function countSelectableDays(habits: Habit[], today: DateKey): number {
  const todayIndex = toDayIndex(today);
  const firstIndex = Math.min(todayIndex, ...habits.map((habit) => toDayIndex(habit.startDate)));
  return todayIndex - firstIndex + 1 + BACKFILL_DAY_COUNT;
}

/** Unlike `isScheduled`, this ignores the habit's start date. */
function matchesSchedule({ habit, date }: HabitRow): boolean {
  const { isPaused, weekdays } = getRevision(habit, date);
  return !isPaused && weekdays.includes(getWeekday(toDayIndex(date)));
}

/** Returns the Habits screen's rows and summary for the selected `date`. */
export function getHabitsOverview(
  habits: Habit[],
  logsByMonth: LogsByMonth,
  date: DateKey,
  today: DateKey,
): HabitsOverview {
  const rows = habits.map((habit) => ({
    ...getHabitDay(habit, logsByMonth, date, today),
    habit,
    currentStreak: getCurrentStreak(habit, logsByMonth, today),
  }));
  const weekRange = getTrailingRange(today, DAYS_PER_WEEK);
  const recentDays = habits.flatMap((habit) => listHabitDays(habit, logsByMonth, weekRange, today));
  return {
    scheduledRows: rows.filter(matchesSchedule),
    unscheduledRows: rows.filter((row) => !matchesSchedule(row)),
    summary: {
      ...countDueDays(rows),
      last7DayRate: getDayTotals(recentDays, today).rate,
      topStreak: Math.max(0, ...rows.map((row) => row.currentStreak)),
    },
  };
}

/** Returns the ids of today's scheduled habits in the user's order, unfinished ones first. */
export function getHomeHabitIds(
  habits: Habit[],
  logsByMonth: LogsByMonth,
  today: DateKey,
): string[] {
  const unfinishedIds: string[] = [];
  const finishedIds: string[] = [];
  for (const habit of habits) {
    const day = getHabitDay(habit, logsByMonth, today, today);
    if (isDayUnfinished(day)) {
      unfinishedIds.push(habit.id);
    } else if (day.isScheduled) {
      finishedIds.push(habit.id);
    }
  }
  return [...unfinishedIds, ...finishedIds];
}
