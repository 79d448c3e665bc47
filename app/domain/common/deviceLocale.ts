import type { Weekday } from '../time/calendar';

/** The phone's regional settings. */
export interface DeviceLocale {
  /** BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  firstWeekday: Weekday;
  uses24HourClock: boolean;
  usesMetricUnits: boolean;
}

/** Applies the user's 12- or 24-hour setting. A `use24h` of null keeps the phone's. */
export function applyHourFormat(locale: DeviceLocale, use24h: boolean | null): DeviceLocale {
  return { ...locale, uses24HourClock: use24h ?? locale.uses24HourClock };
}
