import {
  countDaysInMonth,
  type DateKey,
  DAYS_PER_WEEK,
  getDateInMonth,
  getWeekStart,
  type MonthKey,
  toDayIndex,
  type Weekday,
} from '../time/calendar';
import type { Habit } from './habit';
import { getHabitDay, type HabitDay, listHabitDays } from './habitDay';
import type { LogsByMonth } from './habitLog';
import { getRevision } from './habitRevisions';
import {
  type DayTotals,
  getBestStreak,
  getCurrentStreak,
  getDayTotals,
  getTrailingRange,
} from './habitStatistics';

const RECENT_DAY_COUNT = 30;
const YEAR_DAY_COUNT = 365;

/** Seven cells from the locale's first weekday. A cell outside the range is null. */
export type HabitWeek = (HabitDay | null)[];

interface HabitDetailInput {
  habit: Habit;
  logsByMonth: LogsByMonth;
  today: DateKey;
  firstWeekday: Weekday;
}

export interface HabitDetail {
  todayDay: HabitDay;
  /** Today's target, in milliliters for water. */
  targetAmount: number;
  isPaused: boolean;
  /** False until a target is met or an earlier day is logged; the statistics are empty until then. */
  hasHistory: boolean;
  currentStreak: number;
  bestStreak: number;
  /** Its `amount` is 0 for a habit that has never been logged. */
  allTimeTotals: DayTotals;
  last30DayTotals: DayTotals;
  /** The seven days that end today, oldest first. */
  last7Days: HabitDay[];
  last7DayTotals: DayTotals;
  /** The 365 days that end today, oldest week first. */
  yearWeeks: HabitWeek[];
  yearTotals: DayTotals;
}

/** `days` must be consecutive from `firstDate`. */
function groupIntoWeeks(days: HabitDay[], firstDate: DateKey, firstWeekday: Weekday): HabitWeek[] {
  const firstDayIndex = toDayIndex(firstDate);
  const leadingCellCount = firstDayIndex - getWeekStart(firstDayIndex, firstWeekday);
  const weekCount = Math.ceil((leadingCellCount + days.length) / DAYS_PER_WEEK);
  const emptyWeek = Array<null>(DAYS_PER_WEEK).fill(null);
  const cells = [...emptyWeek.slice(0, leadingCellCount), ...days, ...emptyWeek];
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    cells.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK),
  );
}

/** Returns the calendar of `month`. It is apart from `getHabitDetail`, so paging repeats no statistic. */
export function getMonthWeeks(input: HabitDetailInput, month: MonthKey): HabitWeek[] {
  const { habit, logsByMonth, today, firstWeekday } = input;
  const firstDate = getDateInMonth(month, 1);
  const lastDate = getDateInMonth(month, countDaysInMonth(month));
  const days = listHabitDays(habit, logsByMonth, { firstDate, lastDate }, today);
  return groupIntoWeeks(days, firstDate, firstWeekday);
}

export function getHabitDetail(input: HabitDetailInput): HabitDetail {
  const { habit, logsByMonth, today, firstWeekday } = input;
  const yearStartDate = getTrailingRange(today, YEAR_DAY_COUNT).firstDate;
  const firstDate = habit.startDate < yearStartDate ? habit.startDate : yearStartDate;
  const days = listHabitDays(habit, logsByMonth, { firstDate, lastDate: today }, today);
  const yearDays = days.slice(-YEAR_DAY_COUNT);
  const last7Days = yearDays.slice(-DAYS_PER_WEEK);
  const todayDay = getHabitDay(habit, logsByMonth, today, today);
  const allTimeTotals = getDayTotals(days, today);
  return {
    todayDay,
    targetAmount: todayDay.target * todayDay.amountPerUnit,
    isPaused: getRevision(habit, today).isPaused,
    hasHistory: allTimeTotals.doneDayCount > 0 || allTimeTotals.amount > todayDay.amount,
    currentStreak: getCurrentStreak(habit, logsByMonth, today),
    bestStreak: getBestStreak(days, today),
    allTimeTotals,
    last30DayTotals: getDayTotals(yearDays.slice(-RECENT_DAY_COUNT), today),
    last7Days,
    last7DayTotals: getDayTotals(last7Days, today),
    yearWeeks: groupIntoWeeks(yearDays, yearStartDate, firstWeekday),
    yearTotals: getDayTotals(yearDays, today),
  };
}
