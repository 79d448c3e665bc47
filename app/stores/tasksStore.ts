import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ActionResult, Refusal } from '../domain/common/actionResult';
import { createId } from '../domain/common/id';
import { EMPTY_TASK_DRAFT, type Task, type TaskDraft, taskSchema } from '../domain/tasks/task';
import { type DeletedTask, listDeletedTasks, restoreTasks } from '../domain/tasks/taskDeletion';
import { findTaskLimitMessage } from '../domain/tasks/taskLimits';
import { toTimestamp } from '../domain/time/calendar';
import type { Clock } from '../services/Clock';
import { TASKS_COLLECTION } from '../storage/collections';
import type { Database } from '../storage/database';
import { type CollectionStore, createCollectionStore } from './collectionStore';
import { SNACKBAR_DURATION_MS } from './snackbarStore';

const STORAGE_REFUSAL: Refusal = {
  isApplied: false,
  message: 'Tarn couldn’t read your tasks, so nothing was changed.',
};

export interface TasksStore extends CollectionStore<Task[]> {
  /** The add field's unsaved input, in memory only, so that leaving the screen keeps it. */
  newTaskDraft: StoreApi<TaskDraft>;
  addTask(draft: TaskDraft): ActionResult<{ taskId: string }>;
  editTask(taskId: string, draft: TaskDraft): ActionResult;
  setTaskDone(taskId: string, isDone: boolean): void;
  /** Stores the deletion immediately. Returns how many tasks `undoDeletions` would restore. */
  deleteTasks(predicate: (task: Task) => boolean): number;
  /** Restores the latest series of deletions that were each under 5 s apart. */
  undoDeletions(): ActionResult;
  clearUndoHistory(): void;
}

export function createTasksStore(database: Database, clock: Clock): TasksStore {
  const store = createCollectionStore(database, TASKS_COLLECTION);
  const newTaskDraft = createStore(() => EMPTY_TASK_DRAFT);
  let deletedTasks: DeletedTask[] = [];
  let lastDeletionMs = 0;

  function getTasks(): Task[] {
    return store.getState().data;
  }

  function applyChanges(taskId: string, changes: Partial<Task>): Task[] {
    return getTasks().map((task) => (task.id === taskId ? { ...task, ...changes } : task));
  }

  /** `limitHint` follows the message of an exceeded limit. */
  function saveWithinLimits(tasks: Task[], limitHint: string): ActionResult {
    const limitMessage = findTaskLimitMessage(tasks);
    if (limitMessage !== null) {
      return { isApplied: false, message: `${limitMessage} ${limitHint}` };
    }
    return store.update(() => tasks) ? { isApplied: true } : STORAGE_REFUSAL;
  }

  function saveDraft(
    draft: TaskDraft,
    buildTasks: (validDraft: TaskDraft) => Task[],
  ): ActionResult {
    const title = taskSchema.shape.title.safeParse(draft.title);
    if (!title.success) {
      const message = title.error.issues.map((issue) => issue.message).join(' ');
      return { isApplied: false, message };
    }
    const tasks = buildTasks({ title: title.data, dueDate: draft.dueDate });
    return saveWithinLimits(tasks, 'Delete some to make room.');
  }

  function addTask(draft: TaskDraft): ActionResult<{ taskId: string }> {
    const taskId = createId();
    const createdAt = toTimestamp(clock.getNowMs());
    const result = saveDraft(draft, (validDraft) => [
      ...getTasks(),
      { id: taskId, ...validDraft, done: false, createdAt, doneAt: null },
    ]);
    return result.isApplied ? { ...result, taskId } : result;
  }

  function editTask(taskId: string, draft: TaskDraft): ActionResult {
    return saveDraft(draft, (validDraft) => applyChanges(taskId, validDraft));
  }

  function setTaskDone(taskId: string, isDone: boolean): void {
    const doneAt = isDone ? toTimestamp(clock.getNowMs()) : null;
    store.update(() => applyChanges(taskId, { done: isDone, doneAt }));
  }

  function deleteTasks(predicate: (task: Task) => boolean): number {
    const nowMs = clock.getNowMs();
    const isSameSeries = Math.abs(nowMs - lastDeletionMs) < SNACKBAR_DURATION_MS;
    deletedTasks = listDeletedTasks(getTasks(), predicate).concat(isSameSeries ? deletedTasks : []);
    lastDeletionMs = nowMs;
    store.update((tasks) => tasks.filter((task) => !predicate(task)));
    return deletedTasks.length;
  }

  function clearUndoHistory(): void {
    deletedTasks = [];
  }

  function undoDeletions(): ActionResult {
    const tasks = restoreTasks(getTasks(), deletedTasks);
    clearUndoHistory();
    return saveWithinLimits(tasks, 'Nothing was restored.');
  }

  return {
    ...store,
    newTaskDraft,
    addTask,
    editTask,
    setTaskDone,
    deleteTasks,
    undoDeletions,
    clearUndoHistory,
  };
}
