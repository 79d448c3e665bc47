import type { Formatters } from '../common/formatters';
import { countDaysBetween, type DateKey, DAYS_PER_WEEK, getYear } from '../time/calendar';
import type { Task } from './task';

/** Returns text such as "Today", "Saturday" within a week, "Mar 5", or the date with its year. */
export function formatDueDate(dueDate: DateKey, today: DateKey, formatters: Formatters): string {
  const dayOffset = countDaysBetween(today, dueDate);
  if (dayOffset >= 0 && dayOffset < DAYS_PER_WEEK) {
    return formatters.formatRelativeDate(dueDate, today, 'weekday');
  }
  const isSameYear = getYear(dueDate) === getYear(today);
  return formatters.formatRelativeDate(
    dueDate,
    today,
    isSameYear ? 'monthDayShort' : 'monthDayYear',
  );
}

/** Like `formatDueDate`, and marks a past date in words, since the screen may be in grayscale. */
export function describeDueDate(dueDate: DateKey, today: DateKey, formatters: Formatters): string {
  const dateText = formatDueDate(dueDate, today, formatters);
  return dueDate < today ? `Overdue · ${dateText}` : dateText;
}

/** Returns what a screen reader announces for `task`. */
export function describeTask(task: Task, today: DateKey, formatters: Formatters): string {
  return task.done || task.dueDate === null
    ? task.title
    : `${task.title}, ${describeDueDate(task.dueDate, today, formatters)}`;
}
