import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Habit } from '../../../domain/habits/habit';
import { getHabitDetail, type HabitDetail } from '../../../domain/habits/habitDetail';
import { useRuntime } from '../../../runtime/runtimeContext';
import { useLocale } from '../../useLocale';
import { useToday } from '../../useSystemState';

export function useHabitDetail(habit: Habit): { detail: HabitDetail; isHistoryLoaded: boolean } {
  const { logsByMonth, historyStatus } = useStore(useRuntime().stores.habitLogs);
  const { firstWeekday } = useLocale();
  const today = useToday();
  const detail = useMemo(
    () => getHabitDetail({ habit, logsByMonth, today, firstWeekday }),
    [habit, logsByMonth, today, firstWeekday],
  );
  return { detail, isHistoryLoaded: historyStatus === 'ready' };
}
