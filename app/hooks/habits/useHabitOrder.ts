import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import type { Habit } from '../../domain/habits/habit';
import { moveHabitToIndex } from '../../domain/habits/habitEdits';
import { useRuntime } from '../../runtime/runtimeContext';
import { useLocale } from '../useLocale';

export type MoveHabit = (habit: Habit, toIndex: number) => void;

interface HabitOrder {
  habits: Habit[];
  /** `habits` with the drag in progress applied. */
  displayedHabits: Habit[];
  previewMove: MoveHabit;
  moveHabit: MoveHabit;
}

/** `onPreview` must be stable, so that a drag re-renders only the rows that it moves. */
export function useHabitOrder(onPreview: (toIndex: number) => void): HabitOrder {
  const { services, stores } = useRuntime();
  const { formatNumber } = useLocale();
  const habits = useStore(stores.habits, (state) => state.data);
  const [previewHabits, setPreviewHabits] = useState<Habit[] | null>(null);

  const previewMove = useCallback<MoveHabit>(
    (habit, toIndex) => {
      services.haptics.playLight();
      setPreviewHabits(moveHabitToIndex(stores.habits.getState().data, habit.id, toIndex));
      onPreview(toIndex);
    },
    [services, stores, onPreview],
  );

  const moveHabit = useCallback<MoveHabit>(
    (habit, toIndex) => {
      const { habitActions, snackbar } = stores;
      const fromIndex = stores.habits.getState().data.findIndex(({ id }) => id === habit.id);
      setPreviewHabits(null);
      if (toIndex === fromIndex) {
        return;
      }
      const result = habitActions.moveHabit(habit.id, toIndex);
      if (!result.isApplied) {
        snackbar.showMessage({ text: result.message });
        return;
      }
      snackbar.showMessage({
        text: `Moved ${habit.name} to position ${formatNumber(toIndex + 1)}`,
        action: { label: 'Undo', onPress: () => habitActions.moveHabit(habit.id, fromIndex) },
      });
    },
    [stores, formatNumber],
  );

  return { habits, displayedHabits: previewHabits ?? habits, previewMove, moveHabit };
}
