import { useStore } from 'zustand';
import type { Task } from '../../domain/tasks/task';
import { useRuntime } from '../../runtime/runtimeContext';

export function useTask(taskId: string | undefined): Task | undefined {
  return useStore(useRuntime().stores.tasks, (state) => state.data.find(({ id }) => id === taskId));
}
