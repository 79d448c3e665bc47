import { useState } from 'react';
import { useStore } from 'zustand';
import type { Habit } from '../../../domain/habits/habit';
import { getMonthWeeks, type HabitWeek } from '../../../domain/habits/habitDetail';
import { addMonths, getDateInMonth, getMonthKey } from '../../../domain/time/calendar';
import { useRuntime } from '../../../runtime/runtimeContext';
import { useLocale } from '../../useLocale';
import { useToday } from '../../useSystemState';

interface MonthCalendarState {
  title: string;
  weeks: HabitWeek[];
  isCurrentMonth: boolean;
  showPreviousMonth(): void;
  showNextMonth(): void;
  showCurrentMonth(): void;
}

export function useMonthCalendar(habit: Habit): MonthCalendarState {
  const logsByMonth = useStore(useRuntime().stores.habitLogs, (state) => state.logsByMonth);
  const { firstWeekday, formatDate } = useLocale();
  const today = useToday();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(getMonthKey(today), monthOffset);

  return {
    title: formatDate(getDateInMonth(month, 1), 'monthYear'),
    weeks: getMonthWeeks({ habit, logsByMonth, today, firstWeekday }, month),
    isCurrentMonth: monthOffset === 0,
    showPreviousMonth: () => setMonthOffset(monthOffset - 1),
    showNextMonth: () => setMonthOffset(monthOffset + 1),
    showCurrentMonth: () => setMonthOffset(0),
  };
}
