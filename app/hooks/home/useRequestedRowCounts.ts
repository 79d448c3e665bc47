import type { RowCounts } from '../../domain/home/homeLayout';
import { useHomeHabits } from '../habits/useHomeHabits';
import { useHomeTasks } from '../tasks/useHomeTasks';
import { useSettings } from '../useSettings';

/** Returns the number of rows that each widget could fill; 0 for one that is turned off. */
export function useRequestedRowCounts(): RowCounts {
  const widgets = useSettings((settings) => settings.widgets);
  const habitRowCount = Math.max(1, useHomeHabits().length);
  const taskRowCount = Math.max(1, useHomeTasks().length);
  return {
    habits: widgets.habits ? habitRowCount : 0,
    tasks: widgets.tasks ? taskRowCount : 0,
    focus: widgets.focus ? 1 : 0,
  };
}
