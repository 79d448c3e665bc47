import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { DeviceLocale } from '../domain/common/deviceLocale';
import { type DateKey, getLocalDate } from '../domain/time/calendar';
import { MS_PER_MINUTE } from '../domain/time/timeOfDay';
import type { AppServices } from '../services/AppServices';
import type { ReadonlyStore } from './collectionStore';

export interface SystemState {
  /** The start of the current minute. It advances only while Tarn is active. */
  minuteStartMs: number;
  today: DateKey;
  isActive: boolean;
  locale: DeviceLocale;
}

/** The device state that screens render from. Mutations read the time from `Clock` instead. */
export interface SystemStore extends ReadonlyStore<SystemState> {
  refresh(): void;
}

type SystemStoreDependencies = Pick<AppServices, 'clock' | 'lifecycle' | 'localization'>;

export function createSystemStore({
  clock,
  lifecycle,
  localization,
}: SystemStoreDependencies): SystemStore {
  function readState(): SystemState {
    const nowMs = clock.getNowMs();
    return {
      minuteStartMs: nowMs - (nowMs % MS_PER_MINUTE),
      today: getLocalDate(nowMs),
      isActive: lifecycle.isActive(),
      locale: localization.getLocale(),
    };
  }

  const { setState, ...store } = createStore(readState);

  function refresh(): void {
    const state = readState();
    const { locale } = store.getState();
    // Formatters and collators are memoized on the identity of `locale`.
    setState(shallow(locale, state.locale) ? { ...state, locale } : state);
  }

  return { ...store, refresh };
}
