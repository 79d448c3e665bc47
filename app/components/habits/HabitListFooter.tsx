import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/runtimeContext';
import { EmptyState } from '../common/EmptyState';

/** Explains a list without cards, or invites a second habit. */
export function HabitListFooter({ hasCards }: { hasCards: boolean }): ReactElement | null {
  const navigation = useAppNavigation();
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
  if (habits.every((habit) => habit.builtIn)) {
    return (
      <EmptyState
        icon="leaf-outline"
        title="Room for one more"
        message="A few pages, a short walk, a quiet minute. Start with something small."
        action={{
          label: 'Choose a habit',
          variant: 'secondary',
          onPress: () => navigation.navigate('HabitEditor'),
        }}
      />
    );
  }
  return null;
}
