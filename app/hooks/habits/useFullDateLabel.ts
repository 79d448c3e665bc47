import { addDays, type DateKey } from '../../domain/time/calendar';
import { useLocale } from '../useLocale';
import { useToday } from '../useSystemState';

const YEAR_LENGTH = 4;

/** Returns text such as "Yesterday · Wednesday, January 20". It names any year but the current one. */
export function useFullDateLabel(date: DateKey): string {
  const { formatDate, formatRelativeDate } = useLocale();
  const today = useToday();
  const dateText = formatDate(date, 'weekdayMonthDay');
  if (date === today || date === addDays(today, -1)) {
    return `${formatRelativeDate(date, today, 'weekday')} · ${dateText}`;
  }
  const year = date.slice(0, YEAR_LENGTH);
  return today.startsWith(year) ? dateText : `${dateText}, ${year}`;
}
