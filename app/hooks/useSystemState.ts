import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import type { DateKey } from '../domain/time/calendar';
import { useRuntime } from '../runtime/runtimeContext';

/** Re-renders the caller at local midnight. */
export function useToday(): DateKey {
  return useStore(useRuntime().stores.system, (state) => state.today);
}

/** Re-renders the caller once a minute while Tarn is active. */
export function useMinuteStartMs(): number {
  return useStore(useRuntime().stores.system, (state) => state.minuteStartMs);
}

/** True while Tarn is active and the calling screen is the top one. */
export function useIsScreenVisible(): boolean {
  const isActive = useStore(useRuntime().stores.system, (state) => state.isActive);
  return useIsFocused() && isActive;
}
