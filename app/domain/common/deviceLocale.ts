import type { Weekday } from '../time/calendar';

/** The phone's regional settings. */
export interface DeviceLocale {
  /** BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  firstWeekday: Weekday;
  uses24HourClock: boolean;
  usesMetricUnits: boolean;
}
