import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { applyHourFormat, type DeviceLocale } from '../domain/common/deviceLocale';
import { createFormatters, type Formatters } from '../domain/common/formatters';
import { resolveVolumeUnit } from '../domain/habits/volume';
import type { VolumeUnit } from '../domain/settings/settings';
import { useRuntime } from '../runtime/runtimeContext';
import { useSettings } from './useSettings';

/** The phone's locale with the user's overrides applied, and the formatters for it. */
export interface AppLocale extends DeviceLocale, Formatters {
  volumeUnit: VolumeUnit;
}

export const LocaleContext = createContext<AppLocale | null>(null);

/** Builds the value of `LocaleContext`. */
export function useResolvedLocale(): AppLocale {
  const deviceLocale = useStore(useRuntime().stores.system, (state) => state.locale);
  const use24h = useSettings((settings) => settings.use24h);
  const volumeUnit = useSettings((settings) => settings.volumeUnit);

  return useMemo(() => {
    const locale = applyHourFormat(deviceLocale, use24h);
    return {
      ...locale,
      ...createFormatters(locale),
      volumeUnit: resolveVolumeUnit(volumeUnit, locale),
    };
  }, [deviceLocale, use24h, volumeUnit]);
}

export function useLocale(): AppLocale {
  const locale = useContext(LocaleContext);
  if (locale === null) {
    throw new Error('useLocale must be called under a LocaleContext provider');
  }
  return locale;
}
