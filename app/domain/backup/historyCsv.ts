import Papa from 'papaparse';
import type { Habit } from '../habits/habit';
import { type DayStatus, type HabitDay, listHabitDays } from '../habits/habitDay';
import type { LogsByMonth } from '../habits/habitLog';
import type { DateKey } from '../time/calendar';
import { listHistoryDates } from './historyDates';

const HEADER_ROW = 'date,habit,count,target,unit,status\r\n';

/** Text that a spreadsheet would run as a formula, or convert to a number, a date or a time. */
const CONVERTIBLE_TEXT_PATTERN = /^[=+\-@]|^\d[\d .,:/%eE+-]*$/;

const STATUS_LABELS: Record<DayStatus, string> = {
  done: 'done',
  partial: 'partly done',
  pending: 'pending',
  missed: 'missed',
  skipped: 'skipped',
  paused: 'paused',
  unscheduled: 'not scheduled',
  beforeStart: 'before start',
  future: 'upcoming',
};

function formatTextCell(text: string): string {
  return Papa.unparse([[text]], { quotes: true, escapeFormulae: CONVERTIBLE_TEXT_PATTERN });
}

/** Travel can leave an entry on a date after today or before the habit's start. */
function isExported({ status, amount, isSkipped }: HabitDay): boolean {
  return amount > 0 || isSkipped || (status !== 'future' && status !== 'beforeStart');
}

/** Only the name and the unit can need escaping, so each is escaped once instead of on every row. */
function formatRows(habit: Habit, days: HabitDay[]): string {
  const name = formatTextCell(habit.name);
  const unit = formatTextCell(habit.unit);
  const rows = days.map(
    ({ date, count, target, status }) =>
      `${date},${name},${count},${target},${unit},${STATUS_LABELS[status]}\r\n`,
  );
  return rows.join('');
}

/** Returns one row per habit and day, from the habit's start to `today`. */
export function createHistoryCsv(
  habits: Habit[],
  logsByMonth: LogsByMonth,
  today: DateKey,
): string {
  const dates = [
    ...listHistoryDates(logsByMonth),
    ...habits.map((habit) => habit.startDate),
    today,
  ].sort();
  const range = { firstDate: dates[0] ?? today, lastDate: dates.at(-1) ?? today };
  const rowsByHabit = habits.map((habit) =>
    formatRows(habit, listHabitDays(habit, logsByMonth, range, today).filter(isExported)),
  );
  // Excel reads a file without the mark in the system's legacy code page.
  return `${Papa.BYTE_ORDER_MARK}${HEADER_ROW}${rowsByHabit.join('')}`;
}
