import type { DeviceLocale } from '../../app/domain/common/deviceLocale';
import type { Localization } from '../../app/services/Localization';

export const BRITISH_LOCALE: DeviceLocale = {
  languageTag: 'en-GB',
  firstWeekday: 1,
  uses24HourClock: true,
  usesMetricUnits: true,
};

export const AMERICAN_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  firstWeekday: 0,
  uses24HourClock: false,
  usesMetricUnits: false,
};

export interface FakeLocalization extends Localization {
  setLocale(locale: DeviceLocale): void;
}

export function createFakeLocalization(initialLocale: DeviceLocale): FakeLocalization {
  let locale = initialLocale;
  return {
    getLocale: () => locale,
    setLocale(nextLocale) {
      locale = nextLocale;
    },
  };
}
