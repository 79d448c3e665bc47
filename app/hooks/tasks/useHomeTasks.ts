import { useState } from 'react';
import { useStore } from 'zustand';
import type { Task } from '../../domain/tasks/task';
import { useRuntime } from '../../runtime/runtimeContext';
import { useIsScreenVisible } from '../useSystemState';

function collectIds(tasks: Task[]): Set<string> {
  return new Set(tasks.map((task) => task.id));
}

/**
 * Returns the open tasks and those completed since Home became visible, so that no row moves
 * during a series of taps.
 */
export function useHomeTasks(): Task[] {
  const isVisible = useIsScreenVisible();
  const tasks = useStore(useRuntime().stores.tasks, (state) => state.data);
  const openTasks = tasks.filter((task) => !task.done);
  const [retained, setRetained] = useState(() => ({ isVisible, ids: collectIds(openTasks) }));
  const homeTasks = tasks.filter((task) => !task.done || retained.ids.has(task.id));

  if (retained.isVisible !== isVisible) {
    setRetained({ isVisible, ids: collectIds(isVisible ? openTasks : homeTasks) });
  } else if (isVisible && openTasks.some((task) => !retained.ids.has(task.id))) {
    setRetained({ isVisible, ids: collectIds(homeTasks) });
  }
  return homeTasks;
}
