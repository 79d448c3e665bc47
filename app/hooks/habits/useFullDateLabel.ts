import { addDays, type DateKey, getYear } from '../../domain/time/calendar';
import { useLocale } from '../useLocale';
import { useToday } from '../useSystemState';

/** Returns text such as "Yesterday · Wednesday, January 20". It names any year but the current one. */
export function useFullDateLabel(date: DateKey): string {
  const { formatDate, formatRelativeDate } = useLocale();
  const today = useToday();
  const dateText = formatDate(date, 'weekdayMonthDay');
  if (date === today || date === addDays(today, -1)) {
    return `${formatRelativeDate(date, today, 'weekday')} · ${dateText}`;
  }
  const year = getYear(date);
  return year === getYear(today) ? dateText : `${dateText}, ${year}`;
}
