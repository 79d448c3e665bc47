import { useStore } from 'zustand';
import { getLatestRevision } from '../../domain/habits/habitRevisions';
import { useRuntime } from '../../runtime/runtimeContext';

/** Pausing applies immediately and does not change the editor's draft. */
export function useHabitPause(habitId: string): { isPaused: boolean; togglePause(): void } {
  const { habits, habitActions, snackbar } = useRuntime().stores;
  const isPaused = useStore(habits, ({ data }) =>
    data.some((habit) => habit.id === habitId && getLatestRevision(habit).isPaused),
  );

  function togglePause(): void {
    const result = habitActions.setPaused(habitId, !isPaused);
    if (!result.isApplied) {
      snackbar.showMessage({ text: result.message });
    }
  }

  return { isPaused, togglePause };
}
