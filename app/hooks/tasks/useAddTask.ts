import { useState } from 'react';
import { useStore } from 'zustand';
import { EMPTY_TASK_DRAFT, type TaskDraft } from '../../domain/tasks/task';
import { useRuntime } from '../../runtime/runtimeContext';

export interface TaskForm {
  draft: TaskDraft;
  error: string | undefined;
  changeDraft(changes: Partial<TaskDraft>): void;
  /** Keeps `draft` and sets `error` if the store refuses it. */
  submitDraft(): void;
}

export function useAddTask(onAdded: (taskId: string) => void): TaskForm {
  const { services, stores } = useRuntime();
  const { newTaskDraft, addTask } = stores.tasks;
  const draft = useStore(newTaskDraft);
  const [error, setError] = useState<string>();

  function changeDraft(changes: Partial<TaskDraft>): void {
    newTaskDraft.setState(changes);
    setError(undefined);
  }

  function submitDraft(): void {
    const result = addTask(newTaskDraft.getState());
    if (!result.isApplied) {
      setError(result.message);
      return;
    }
    services.haptics.playLight();
    changeDraft(EMPTY_TASK_DRAFT);
    onAdded(result.taskId);
  }

  return { draft, error, changeDraft, submitDraft };
}
