import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { Habit } from '../../../domain/habits/habit';
import {
  getCalendarYear,
  type HabitYear,
  listEarlierYears,
} from '../../../domain/habits/habitDetail';
import { useRuntime } from '../../../runtime/runtimeContext';
import { useLocale } from '../../useLocale';
import { useToday } from '../../useSystemState';

interface HabitYearState extends HabitYear {
  title: string;
  hasPreviousYear: boolean;
  hasNextYear: boolean;
  showPreviousYear(): void;
  showNextYear(): void;
}

/** Pages from `pastYear` back through the calendar years of the habit's history. */
export function useHabitYear(habit: Habit, pastYear: HabitYear): HabitYearState {
  const logsByMonth = useStore(useRuntime().stores.habitLogs, (state) => state.logsByMonth);
  const { firstWeekday } = useLocale();
  const today = useToday();
  const [pageIndex, setPageIndex] = useState(0);
  const earlierYears = listEarlierYears(habit, today);
  const year = earlierYears[pageIndex - 1];
  const habitYear = useMemo(
    () =>
      year === undefined
        ? pastYear
        : getCalendarYear({ habit, logsByMonth, today, firstWeekday }, year),
    [habit, logsByMonth, today, firstWeekday, pastYear, year],
  );

  return {
    ...habitYear,
    title: year === undefined ? 'Past year' : String(year),
    hasPreviousYear: pageIndex < earlierYears.length,
    hasNextYear: pageIndex > 0,
    showPreviousYear: () => setPageIndex(pageIndex + 1),
    showNextYear: () => setPageIndex(pageIndex - 1),
  };
}
