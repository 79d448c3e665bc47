import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Habit } from '../../../domain/habits/habit';
import { getHabitDetail, type HabitDetail } from '../../../domain/habits/habitDetail';
import { useRuntime } from '../../../runtime/runtimeContext';
import { useLocale } from '../../useLocale';
import { useToday } from '../../useSystemState';

export function useHabitDetail(habit: Habit): HabitDetail {
  const logsByMonth = useStore(useRuntime().stores.habitLogs, (state) => state.logsByMonth);
  const { firstWeekday } = useLocale();
  const today = useToday();
  return useMemo(
    () => getHabitDetail({ habit, logsByMonth, today, firstWeekday }),
    [habit, logsByMonth, today, firstWeekday],
  );
}
