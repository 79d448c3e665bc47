import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/runtimeContext';
import { EmptyState } from '../common/EmptyState';

export function TasksEmptyState({ hasDoneTasks }: { hasDoneTasks: boolean }): ReactElement {
  const hasFailed = useStore(useRuntime().stores.tasks, (state) => state.status === 'failed');
  if (hasFailed) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Your tasks didn’t load"
        message="They are still on your phone. Tap Retry above to read them again."
      />
    );
  }
  if (hasDoneTasks) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title="All done"
        message="Nothing is left on your list."
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-circle-outline"
      title="No tasks yet"
      message="Add one above. Then tap it to complete, hold to edit, or swipe left to delete."
    />
  );
}
