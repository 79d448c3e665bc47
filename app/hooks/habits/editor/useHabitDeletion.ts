import { useState } from 'react';
import { countLoggedDays } from '../../../domain/habits/dayEntry';
import { createHabitRefusal } from '../../../domain/habits/habitRefusal';
import { useAppNavigation } from '../../../navigation/routes';
import { useRuntime } from '../../../runtime/runtimeContext';

export interface PendingDeletion {
  habitName: string;
  loggedDayCount: number;
}

interface HabitDeletion {
  /** Set while the confirmation is open. */
  pendingDeletion: PendingDeletion | null;
  requestDeletion(): Promise<void>;
  cancelDeletion(): void;
  confirmDeletion(): Promise<void>;
}

export function useHabitDeletion(
  habitId: string,
  closeEditor: (screenCount: number) => void,
): HabitDeletion {
  const navigation = useAppNavigation();
  const { habits, habitLogs, habitActions, snackbar } = useRuntime().stores;
  const [pendingDeletion, setPendingDeletion] = useState<PendingDeletion | null>(null);

  async function requestDeletion(): Promise<void> {
    await habitLogs.loadHistory();
    const { logsByMonth, historyStatus } = habitLogs.getState();
    const habit = habits.getState().data.find(({ id }) => id === habitId);
    // With a month unread, the confirmation would understate the history.
    if (habit === undefined || historyStatus !== 'ready') {
      snackbar.showMessage({ text: createHabitRefusal('storageUnavailable').message });
      return;
    }
    setPendingDeletion({
      habitName: habit.name,
      loggedDayCount: countLoggedDays(logsByMonth, habitId),
    });
  }

  async function confirmDeletion(): Promise<void> {
    setPendingDeletion(null);
    const result = await habitActions.deleteHabit(habitId);
    snackbar.showMessage({ text: result.isApplied ? 'Habit deleted.' : result.message });
    if (result.isApplied && navigation.isFocused()) {
      const isAboveDetail = navigation.getState().routes.at(-2)?.name === 'HabitDetail';
      closeEditor(isAboveDetail ? 2 : 1);
    }
  }

  return {
    pendingDeletion,
    requestDeletion,
    cancelDeletion: () => setPendingDeletion(null),
    confirmDeletion,
  };
}
