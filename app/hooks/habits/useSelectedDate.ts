import { useCallback, useState } from 'react';
import { type DateKey, getMonthKey, type MonthKey } from '../../domain/time/calendar';
import { useToday } from '../useSystemState';

interface DateSelection {
  selectedDate: DateKey;
  isToday: boolean;
  /** The month last scrolled to, or else the month of `selectedDate`. */
  visibleMonth: MonthKey;
  selectDate(date: DateKey): void;
  selectToday(): void;
  /** null returns to the month of `selectedDate`. */
  setScrolledMonth(month: MonthKey | null): void;
}

/** A selection of today moves on at midnight; a selected past date stays. */
export function useSelectedDate(): DateSelection {
  const today = useToday();
  const [pastDate, setPastDate] = useState<DateKey | null>(null);
  const [scrolledMonth, setScrolledMonth] = useState<MonthKey | null>(null);
  // Travel to an earlier date can put `pastDate` in the future.
  const selectedDate = pastDate !== null && pastDate < today ? pastDate : today;

  const selectDate = useCallback(
    (date: DateKey) => {
      setPastDate(date < today ? date : null);
      setScrolledMonth(null);
    },
    [today],
  );

  return {
    selectedDate,
    isToday: selectedDate === today,
    visibleMonth: scrolledMonth ?? getMonthKey(selectedDate),
    selectDate,
    selectToday: () => selectDate(today),
    setScrolledMonth,
  };
}
