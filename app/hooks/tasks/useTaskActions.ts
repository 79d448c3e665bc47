import { useMemo } from 'react';
import { getTaskItemKey } from '../../domain/bell/bellItems';
import type { ActionResult } from '../../domain/common/actionResult';
import type { Formatters } from '../../domain/common/formatters';
import { selectPlural } from '../../domain/common/text';
import type { Task, TaskDraft } from '../../domain/tasks/task';
import { useRuntime } from '../../runtime/runtimeContext';
import type { RuntimeDependencies } from '../../runtime/runtimeDependencies';
import { useLocale } from '../useLocale';

interface TaskActions {
  /** Shows no snackbar, which would replace the Undo of a deletion. */
  toggleTask(task: Task): void;
  toggleTaskWithUndo(task: Task): void;
  editTask(task: Task, draft: TaskDraft): ActionResult;
  deleteTask(task: Task): void;
  clearDoneTasks(): void;
}

function createTaskActions(
  { services: { haptics }, stores: { bellDismissals, snackbar, tasks } }: RuntimeDependencies,
  { formatNumber }: Formatters,
): TaskActions {
  function showUndo(text: string, onPress: () => void): void {
    snackbar.showMessage({ text, action: { label: 'Undo', onPress } });
  }

  function toggleTask(task: Task): void {
    haptics.playLight();
    tasks.setTaskDone(task.id, !task.done);
  }

  function toggleTaskWithUndo(task: Task): void {
    toggleTask(task);
    const verb = task.done ? 'Reopened' : 'Completed';
    showUndo(`${verb} “${task.title}”`, () => tasks.setTaskDone(task.id, task.done));
  }

  function editTask(task: Task, draft: TaskDraft): ActionResult {
    const result = tasks.editTask(task.id, draft);
    // A changed due date is a new trigger for the bell.
    if (result.isApplied && draft.dueDate !== task.dueDate) {
      bellDismissals.removeDismissal(getTaskItemKey(task.id));
    }
    return result;
  }

  function undoDeletions(): void {
    const result = tasks.undoDeletions();
    if (!result.isApplied) {
      snackbar.showMessage({ text: result.message });
    }
  }

  function formatTaskCount(taskCount: number): string {
    return `${formatNumber(taskCount)} ${selectPlural(taskCount, 'task')}`;
  }

  function deleteTask({ id, title }: Task): void {
    haptics.playLight();
    const deletedCount = tasks.deleteTasks((task) => task.id === id);
    const subject = deletedCount === 1 ? `“${title}”` : formatTaskCount(deletedCount);
    showUndo(`Deleted ${subject}`, undoDeletions);
  }

  function clearDoneTasks(): void {
    const deletedCount = tasks.deleteTasks((task) => task.done);
    showUndo(`Deleted ${formatTaskCount(deletedCount)}`, undoDeletions);
  }

  return { toggleTask, toggleTaskWithUndo, editTask, deleteTask, clearDoneTasks };
}

/** Returns stable functions that change existing tasks, with their haptics and snackbars. */
export function useTaskActions(): TaskActions {
  const runtime = useRuntime();
  const locale = useLocale();
  return useMemo(() => createTaskActions(runtime, locale), [runtime, locale]);
}
