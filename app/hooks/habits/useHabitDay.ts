import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Habit } from '../../domain/habits/habit';
import { getHabitDay, type HabitDay } from '../../domain/habits/habitDay';
import type { DateKey } from '../../domain/time/calendar';
import { useRuntime } from '../../runtime/runtimeContext';
import { useToday } from '../useSystemState';

/** Re-renders the caller only when this habit's entry on `date` changes. */
export function useHabitDay(habit: Habit, date: DateKey): HabitDay {
  const today = useToday();
  return useStore(
    useRuntime().stores.habitLogs,
    useShallow((state) => getHabitDay(habit, state.logsByMonth, date, today)),
  );
}
