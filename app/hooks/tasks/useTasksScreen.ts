import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { Task } from '../../domain/tasks/task';
import { groupTasks, type TaskGroups } from '../../domain/tasks/taskOrder';
import { useAppNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/runtimeContext';
import { useTask } from './useTask';

interface TasksScreenState {
  groups: TaskGroups;
  editedTask: Task | undefined;
  addedTaskId: string | null;
  setAddedTaskId(taskId: string): void;
  openEditor(taskId: string): void;
  closeEditor(): void;
}

/** `editedTaskId` is the route's `taskId` param, which holds the editor's open state. */
export function useTasksScreen(editedTaskId: string | undefined): TasksScreenState {
  const navigation = useAppNavigation();
  const tasks = useStore(useRuntime().stores.tasks, (state) => state.data);
  const [addedTaskId, setAddedTaskId] = useState<string | null>(null);
  return {
    groups: useMemo(() => groupTasks(tasks), [tasks]),
    editedTask: useTask(editedTaskId),
    addedTaskId,
    setAddedTaskId,
    openEditor: useCallback((taskId) => navigation.setParams({ taskId }), [navigation]),
    closeEditor: () => navigation.setParams({ taskId: undefined }),
  };
}
