import { useState } from 'react';
import type { Task, TaskDraft } from '../../domain/tasks/task';
import type { TaskForm } from './useAddTask';
import { useTaskActions } from './useTaskActions';

interface TaskEditor extends TaskForm {
  isConfirmingDiscard: boolean;
  /** Closes the editor, or asks first if it has unsaved changes. */
  requestClose(): void;
  cancelDiscard(): void;
  deleteTask(): void;
}

export function useTaskEditor(task: Task, onClose: () => void): TaskEditor {
  const actions = useTaskActions();
  const [draft, setDraft] = useState<TaskDraft>({ title: task.title, dueDate: task.dueDate });
  const [error, setError] = useState<string>();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function changeDraft(changes: Partial<TaskDraft>): void {
    setDraft({ ...draft, ...changes });
    setError(undefined);
  }

  function submitDraft(): void {
    const result = actions.editTask(task, draft);
    if (result.isApplied) {
      onClose();
    } else {
      setError(result.message);
    }
  }

  function requestClose(): void {
    if (draft.title.trim() === task.title && draft.dueDate === task.dueDate) {
      onClose();
    } else {
      setIsConfirmingDiscard(true);
    }
  }

  function deleteTask(): void {
    onClose();
    actions.deleteTask(task);
  }

  return {
    draft,
    error,
    isConfirmingDiscard,
    changeDraft,
    submitDraft,
    requestClose,
    cancelDiscard: () => setIsConfirmingDiscard(false),
    deleteTask,
  };
}
