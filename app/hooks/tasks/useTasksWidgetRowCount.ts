import { useHomeTasks } from './useHomeTasks';

const MAX_ROW_COUNT = 3;

/** Returns the rows that `TasksWidget` can fill. Completing a task on Home does not lower it. */
export function useTasksWidgetRowCount(): number {
  return Math.max(1, Math.min(MAX_ROW_COUNT, useHomeTasks().length));
}
