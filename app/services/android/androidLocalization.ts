import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { Localization } from '../Localization';

export const androidLocalization: Localization = {
  getLocale() {
    const [locale] = getLocales();
    const [calendar] = getCalendars();
    return {
      languageTag: locale.languageTag,
      // expo-localization numbers Sunday as 1, and Tarn as 0.
      firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
      uses24HourClock: calendar.uses24hourClock === true,
      usesMetricUnits: locale.measurementSystem !== 'us',
    };
  },
};
