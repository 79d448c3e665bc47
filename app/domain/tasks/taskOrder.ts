import type { Task } from './task';

/** Sorts after every date key. */
const NO_DUE_DATE_SORT_KEY = '~';

export interface TaskGroups {
  openTasks: Task[];
  /** Most recently completed first. */
  doneTasks: Task[];
}

function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Returns a copy with the earliest due date first and undated tasks last. Ties keep their order. */
export function sortByDueDate<Item extends Task>(tasks: Item[]): Item[] {
  return [...tasks].sort((first, second) =>
    compareStrings(first.dueDate ?? NO_DUE_DATE_SORT_KEY, second.dueDate ?? NO_DUE_DATE_SORT_KEY),
  );
}

export function groupTasks(tasks: Task[]): TaskGroups {
  return {
    openTasks: sortByDueDate(tasks.filter((task) => !task.done)),
    doneTasks: tasks
      .filter((task) => task.done)
      .sort((first, second) => compareStrings(second.doneAt ?? '', first.doneAt ?? '')),
  };
}
