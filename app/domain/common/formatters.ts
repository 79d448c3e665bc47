import {
  addDays,
  countDaysBetween,
  type DateKey,
  DAYS_PER_WEEK,
  listWeekdays,
  type Weekday,
} from '../time/calendar';
import { MS_PER_MINUTE, type TimeOfDay, toMinuteOfDay } from '../time/timeOfDay';
import type { DeviceLocale } from './deviceLocale';

const DATE_STYLES = {
  weekdayNarrow: { weekday: 'narrow' },
  weekdayShort: { weekday: 'short' },
  weekday: { weekday: 'long' },
  weekdayMonthDay: { weekday: 'long', month: 'long', day: 'numeric' },
  monthDay: { month: 'long', day: 'numeric' },
  monthDayShort: { month: 'short', day: 'numeric' },
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  monthShort: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const TWELVE_HOUR_TIME: Intl.DateTimeFormatOptions = {
  hour: 'numeric',
  minute: '2-digit',
  hourCycle: 'h12',
};
const NAMES_BY_DAY_OFFSET: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};
const REFERENCE_SUNDAY = '2023-01-01';

type DateStyle = keyof typeof DATE_STYLES;
type WeekdayStyle = 'weekdayNarrow' | 'weekdayShort' | 'weekday';

export interface Formatters {
  /** Groups digits and keeps at most two decimals. */
  formatNumber(value: number): string;
  /** Returns `fraction` as a whole percentage: 0.856 is "86%". */
  formatPercent(fraction: number): string;
  formatTime(time: TimeOfDay): string;
  formatDate(date: DateKey, style: DateStyle): string;
  /** Returns Yesterday, Today or Tomorrow, and otherwise `date` in `style`. */
  formatRelativeDate(date: DateKey, today: DateKey, style: DateStyle): string;
  formatWeekday(weekday: Weekday, style: WeekdayStyle): string;
  /** Returns "every day", or a list such as "Mon, Wed" in the locale's order. */
  formatWeekdays(weekdays: readonly Weekday[]): string;
}

/** `Intl` objects call into Java on Hermes, so each is built on first use and then reused. */
export function createFormatters(locale: DeviceLocale): Formatters {
  const dateFormats = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();
  let numberFormat: Intl.NumberFormat | undefined;

  // Date keys and times of day carry no zone, so they are formatted as UTC instants.
  function formatInstant(epochMs: number, options: Intl.DateTimeFormatOptions): string {
    const dateFormat =
      dateFormats.get(options) ??
      new Intl.DateTimeFormat(locale.languageTag, {
        ...options,
        calendar: 'gregory',
        timeZone: 'UTC',
      });
    dateFormats.set(options, dateFormat);
    return dateFormat.format(epochMs);
  }

  function formatNumber(value: number): string {
    numberFormat ??= new Intl.NumberFormat(locale.languageTag, { maximumFractionDigits: 2 });
    return numberFormat.format(value);
  }

  function formatPercent(fraction: number): string {
    return `${formatNumber(Math.round(fraction * 100))}%`;
  }

  function formatTime(time: TimeOfDay): string {
    return locale.uses24HourClock
      ? time
      : formatInstant(toMinuteOfDay(time) * MS_PER_MINUTE, TWELVE_HOUR_TIME);
  }

  function formatDate(date: DateKey, style: DateStyle): string {
    return formatInstant(Date.parse(date), DATE_STYLES[style]);
  }

  function formatRelativeDate(date: DateKey, today: DateKey, style: DateStyle): string {
    return NAMES_BY_DAY_OFFSET[countDaysBetween(today, date)] ?? formatDate(date, style);
  }

  function formatWeekday(weekday: Weekday, style: WeekdayStyle): string {
    return formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
  }

  function formatWeekdays(weekdays: readonly Weekday[]): string {
    if (weekdays.length === DAYS_PER_WEEK) {
      return 'every day';
    }
    return listWeekdays(locale.firstWeekday)
      .filter((weekday) => weekdays.includes(weekday))
      .map((weekday) => formatWeekday(weekday, 'weekdayShort'))
      .join(', ');
  }

  return {
    formatNumber,
    formatPercent,
    formatTime,
    formatDate,
    formatRelativeDate,
    formatWeekday,
    formatWeekdays,
  };
}
