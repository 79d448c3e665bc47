import { useCallback } from 'react';
import type { DayChange } from '../../domain/habits/dayChange';
import type { Habit } from '../../domain/habits/habit';
import { describeDayChange } from '../../domain/habits/habitDayText';
import type { DateKey } from '../../domain/time/calendar';
import { useRuntime } from '../../runtime/runtimeContext';
import { getToday } from '../../services/Clock';
import type { DayChangeResult } from '../../stores/habits/habitDayActions';
import { useLocale } from '../useLocale';

/** `date` defaults to today at call time. */
type ChangeHabitDay = (habit: Habit, change: DayChange, date?: DateKey) => Promise<DayChangeResult>;

/** Returns a stable function that changes a day, with a haptic and a snackbar that offers Undo. */
export function useChangeHabitDay(): ChangeHabitDay {
  const { services, stores } = useRuntime();
  const locale = useLocale();

  return useCallback(
    async (habit, change, date) => {
      const { habitActions, snackbar } = stores;
      const today = getToday(services.clock);
      const result = await habitActions.changeDay(habit.id, change, date);
      if (!result.isApplied) {
        snackbar.showMessage({ text: result.message });
        return result;
      }
      const { day, didReachTarget, undo } = result;

      function undoChange(): void {
        const undoResult = habitActions.undoDayChange(undo);
        if (!undoResult.isApplied) {
          snackbar.showMessage({ text: undoResult.message });
        }
      }

      if (didReachTarget) {
        services.haptics.playSuccess();
      } else {
        services.haptics.playLight();
      }
      const dateSuffix =
        day.date === today
          ? ''
          : ` · ${locale.formatRelativeDate(day.date, today, 'monthDayShort')}`;
      snackbar.showMessage({
        text: describeDayChange(habit, change, locale) + dateSuffix,
        action: { label: 'Undo', onPress: undoChange },
      });
      return result;
    },
    [services, stores, locale],
  );
}
