import type { Task } from './task';

export interface DeletedTask {
  task: Task;
  /** The task's index in the stored list before its deletion. */
  index: number;
}

/** Returns the tasks that match `predicate`, in the order that `restoreTasks` expects. */
export function listDeletedTasks(tasks: Task[], predicate: (task: Task) => boolean): DeletedTask[] {
  return tasks.flatMap((task, index) => (predicate(task) ? { task, index } : []));
}

/** `deletedTasks` must have the latest deletion first, and ascending indexes within a deletion. */
export function restoreTasks(tasks: Task[], deletedTasks: DeletedTask[]): Task[] {
  const restoredTasks = [...tasks];
  for (const { task, index } of deletedTasks) {
    restoredTasks.splice(index, 0, task);
  }
  return restoredTasks;
}
