import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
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
  const { services, stores } = useRuntime();
  const tasks = useStore(stores.tasks, (state) => state.data);
  const [addedTaskId, setAddedTaskId] = useState<string | null>(null);

  const openEditor = useCallback(
    (taskId: string) => {
      Keyboard.dismiss();
      services.haptics.playLight();
      navigation.setParams({ taskId });
    },
    [navigation, services],
  );

  return {
    groups: useMemo(() => groupTasks(tasks), [tasks]),
    editedTask: useTask(editedTaskId),
    addedTaskId,
    setAddedTaskId,
    openEditor,
    closeEditor: () => navigation.setParams({ taskId: undefined }),
  };
}
