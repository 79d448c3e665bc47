import { useStore } from 'zustand';
import { type DateKey, getMonthKey } from '../../domain/time/calendar';
import { useRuntime } from '../../runtime/runtimeContext';
import type { HabitLogsState } from '../../stores/habits/habitLogsStore';

/** Returns true if a failed read leaves the counts of `date` unknown, although they compute to 0. */
export function isDayUnavailable(state: HabitLogsState, date: DateKey): boolean {
  return state.historyStatus === 'failed' && !(getMonthKey(date) in state.logsByMonth);
}

export function useIsDayUnavailable(date: DateKey): boolean {
  return useStore(useRuntime().stores.habitLogs, (state) => isDayUnavailable(state, date));
}

/** Returns true if any month failed to load, which makes streaks and rates wrong. */
export function useHasHistoryFailed(): boolean {
  return useStore(useRuntime().stores.habitLogs, (state) => state.historyStatus === 'failed');
}
