import { MINUTES_PER_HOUR, type TimeOfDay, toMinuteOfDay } from '../time/timeOfDay';

export const HOURS_PER_HALF_DAY = 12;

/** From the first digit to the last, in any script. */
const DIGITS_PATTERN = /\p{Nd}.*\p{Nd}/u;

export interface ClockText {
  hour: string;
  minute: string;
  /** The day period of a locale that writes it first, such as 午後; otherwise empty. */
  prefix: string;
  /** The day period of a locale that writes it last, such as PM; otherwise empty. */
  suffix: string;
}

interface ClockLocale {
  uses24HourClock: boolean;
  formatTime(time: TimeOfDay): string;
}

/** The digits are Latin in every locale, since the bundled fonts have no others. */
export function getClockText(time: TimeOfDay, locale: ClockLocale): ClockText {
  const hourOfDay = Math.floor(toMinuteOfDay(time) / MINUTES_PER_HOUR);
  const [prefix = '', suffix = ''] = locale.formatTime(time).split(DIGITS_PATTERN);
  return {
    hour: locale.uses24HourClock
      ? time.slice(0, 2)
      : String(hourOfDay % HOURS_PER_HALF_DAY || HOURS_PER_HALF_DAY),
    minute: time.slice(3),
    prefix: prefix.trim(),
    suffix: suffix.trim(),
  };
}
