import {
  countDaysInMonth,
  type DateKey,
  DAYS_PER_WEEK,
  getDateInMonth,
  getWeekStart,
  getYear,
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

export interface HabitYear {
  /** Oldest first. */
  weeks: HabitWeek[];
  doneDayCount: number;
}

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
  /** The 365 days that end today. */
  pastYear: HabitYear;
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

function buildHabitYear(input: HabitDetailInput, days: HabitDay[], firstDate: DateKey): HabitYear {
  return {
    weeks: groupIntoWeeks(days, firstDate, input.firstWeekday),
    doneDayCount: getDayTotals(days, input.today).doneDayCount,
  };
}

export function getCalendarYear(input: HabitDetailInput, year: number): HabitYear {
  const range = { firstDate: `${year}-01-01`, lastDate: `${year}-12-31` };
  const days = listHabitDays(input.habit, input.logsByMonth, range, input.today);
  return buildHabitYear(input, days, range.firstDate);
}

/** Returns the habit's calendar years before this one, latest first; none if `pastYear` covers them. */
export function listEarlierYears(habit: Habit, today: DateKey): number[] {
  if (habit.startDate >= getTrailingRange(today, YEAR_DAY_COUNT).firstDate) {
    return [];
  }
  const yearCount = getYear(today) - getYear(habit.startDate);
  return Array.from({ length: yearCount }, (_, index) => getYear(today) - 1 - index);
}

export function getHabitDetail(input: HabitDetailInput): HabitDetail {
  const { habit, logsByMonth, today } = input;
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
    pastYear: buildHabitYear(input, yearDays, yearStartDate),
  };
}
