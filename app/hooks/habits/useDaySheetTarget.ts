import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import type { Habit } from '../../domain/habits/habit';
import { createHabitRefusal } from '../../domain/habits/habitRefusal';
import type { DateKey } from '../../domain/time/calendar';
import { useRuntime } from '../../runtime/runtimeContext';
import { isDayUnavailable } from './useLogFailure';

export type OpenDaySheet = (habitId: string, date: DateKey) => void;

interface DaySheetTarget {
  /** The props of the open `HabitDaySheet`, or null while it is closed. */
  sheetProps: { habit: Habit; date: DateKey; onClose(): void } | null;
  openDaySheet: OpenDaySheet;
}

/** An open sheet keeps its date past midnight, and follows changes to its habit. */
export function useDaySheetTarget(): DaySheetTarget {
  const { services, stores } = useRuntime();
  const [target, setTarget] = useState<{ habitId: string; date: DateKey } | null>(null);
  const habit = useStore(stores.habits, ({ data }) =>
    data.find(({ id }) => id === target?.habitId),
  );

  const openDaySheet = useCallback<OpenDaySheet>(
    (habitId, date) => {
      if (isDayUnavailable(stores.habitLogs.getState(), date)) {
        stores.snackbar.showMessage({ text: createHabitRefusal('storageUnavailable').message });
        return;
      }
      services.haptics.playLight();
      setTarget({ habitId, date });
    },
    [services, stores],
  );

  return {
    sheetProps:
      target && habit ? { habit, date: target.date, onClose: () => setTarget(null) } : null,
    openDaySheet,
  };
}
