import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/runtimeContext';
import { EmptyState } from '../common/EmptyState';
import { NewHabitPrompt } from './NewHabitPrompt';

/** Explains a list without cards, or invites a second habit. */
export function HabitListFooter({ hasCards }: { hasCards: boolean }): ReactElement | null {
  const { data: habits, status } = useStore(useRuntime().stores.habits);

  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Your habits didn’t load"
        message="They are still on your phone. Tap Retry above to load them."
      />
    );
  }
  if (!hasCards) {
    return (
      <EmptyState
        icon="cafe-outline"
        title="A day of rest"
        message="Nothing is scheduled, and your streaks are safe."
      />
    );
  }
  return habits.every((habit) => habit.builtIn) ? <NewHabitPrompt /> : null;
}
