import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getHabitsOverview, type HabitsOverview } from '../../domain/habits/habitsOverview';
import type { DateKey } from '../../domain/time/calendar';
import { useRuntime } from '../../runtime/runtimeContext';
import { useToday } from '../useSystemState';

export function useHabitsOverview(date: DateKey): HabitsOverview {
  const { stores } = useRuntime();
  const today = useToday();
  const habits = useStore(stores.habits, (state) => state.data);
  const logsByMonth = useStore(stores.habitLogs, (state) => state.logsByMonth);
  return useMemo(
    () => getHabitsOverview(habits, logsByMonth, date, today),
    [habits, logsByMonth, date, today],
  );
}
