import type { Task } from './task';

export const MAX_TASK_COUNT = 2000;

/**
 * Android cannot read a stored value above about 2 MB, and the title's length limit counts
 * graphemes, which have no maximum size. The other fields add under 200 bytes a task.
 */
const MAX_TOTAL_TITLE_BYTES = 1_400_000;

function countTitleBytes(tasks: Task[]): number {
  return new TextEncoder().encode(JSON.stringify(tasks.map((task) => task.title))).length;
}

/** Returns the user's message for the limit that `tasks` exceeds, or null if it can be stored. */
export function findTaskLimitMessage(tasks: Task[]): string | null {
  if (tasks.length > MAX_TASK_COUNT) {
    return 'You can have up to 2,000 tasks.';
  }
  return countTitleBytes(tasks) > MAX_TOTAL_TITLE_BYTES ? 'Your task list is full.' : null;
}
