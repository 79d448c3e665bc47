import type { DeviceLocale } from '../domain/common/deviceLocale';

export interface Localization {
  getLocale(): DeviceLocale;
}
