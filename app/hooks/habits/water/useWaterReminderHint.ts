import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { getDayEntry } from '../../../domain/habits/dayEntry';
import { WATER_HABIT_ID } from '../../../domain/habits/waterHabit';
import { getMonthKey } from '../../../domain/time/calendar';
import { useRuntime } from '../../../runtime/runtimeContext';
import type { AppStores } from '../../../stores/appStores';
import { useIsScreenVisible, useToday } from '../../useSystemState';

const HINT_TIMEOUT_MS = 12_000;

interface WaterReminderHint {
  isShown: boolean;
  hideHint(): void;
}

function canShowHint({ habits, settings }: AppStores): boolean {
  const water = habits.getState().data.find(({ id }) => id === WATER_HABIT_ID);
  const wasShown = settings.getState().data.dismissedHintIds.includes('waterReminders');
  return !wasShown && water?.reminderTimes.length === 0;
}

/**
 * Shows the hint once ever: from the first water logged on the calling screen until a timeout.
 * With `shouldWaitForSnackbar`, it shows only while no snackbar does.
 */
export function useWaterReminderHint(shouldWaitForSnackbar: boolean): WaterReminderHint {
  const { services, stores } = useRuntime();
  const today = useToday();
  const isVisible = useIsScreenVisible();
  const [isPending, setIsPending] = useState(false);
  const isShown = useStore(
    stores.snackbar,
    ({ message }) => isPending && (!shouldWaitForSnackbar || message === null),
  );

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const unsubscribe = stores.habitLogs.subscribe((state, previousState) => {
      const entry = getDayEntry(state.logsByMonth, WATER_HABIT_ID, today);
      const previousEntry = getDayEntry(previousState.logsByMonth, WATER_HABIT_ID, today);
      const wasLoaded = getMonthKey(today) in previousState.logsByMonth;
      if (wasLoaded && entry.amount > previousEntry.amount && canShowHint(stores)) {
        const isRecorded = stores.settings.dismissHint('waterReminders');
        setIsPending(isRecorded);
      }
    });
    return () => {
      unsubscribe();
      setIsPending(false);
    };
  }, [stores, today, isVisible]);

  useEffect(() => {
    if (!isShown) {
      return undefined;
    }
    return services.clock.startTimer(() => setIsPending(false), HINT_TIMEOUT_MS);
  }, [services, isShown]);

  return { isShown, hideHint: () => setIsPending(false) };
}
