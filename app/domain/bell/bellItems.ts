import type { FocusSession, SessionInState } from '../focus/focusSession';
import type { Habit } from '../habits/habit';
import { getHabitDay, isDayUnfinished } from '../habits/habitDay';
import type { LogsByMonth } from '../habits/habitLog';
import type { Task } from '../tasks/task';
import { sortByDueDate } from '../tasks/taskOrder';
import { type DateKey, getLocalDate } from '../time/calendar';
import { type TimeOfDay, toEpochMs } from '../time/timeOfDay';

export interface BellItem {
  key: string;
  /** The time of the latest trigger. Without one, a dismissal applies until it is removed. */
  triggeredAtMs?: number;
}

export interface FocusBellItem extends BellItem {
  session: SessionInState<'awaitingConfirm'>;
}

export interface HabitBellItem extends BellItem {
  habit: Habit;
  date: DateKey;
  reminderTime: TimeOfDay;
}

type DueTask = Task & { dueDate: DateKey };

export interface TaskBellItem extends BellItem {
  task: DueTask;
}

export interface BellItems {
  focusItems: FocusBellItem[];
  habitItems: HabitBellItem[];
  taskItems: TaskBellItem[];
}

interface BellSources {
  focusSession: FocusSession;
  habits: Habit[];
  logsByMonth: LogsByMonth;
  tasks: Task[];
}

export function getTaskItemKey(taskId: string): string {
  return `task:${taskId}`;
}

function listFocusItems(session: FocusSession): FocusBellItem[] {
  if (session.state !== 'awaitingConfirm') {
    return [];
  }
  const key = `focus:${session.id}:${session.phase}`;
  return [{ key, triggeredAtMs: Date.parse(session.phaseEndsAt), session }];
}

/** Returns null unless a reminder has passed on `date` since `habit` was created. */
function createHabitItem(habit: Habit, date: DateKey, nowMs: number): HabitBellItem | null {
  const reminderTime = [...habit.reminderTimes]
    .sort()
    .reverse()
    .find((time) => toEpochMs(date, time) <= nowMs);
  if (reminderTime === undefined) {
    return null;
  }
  const triggeredAtMs = toEpochMs(date, reminderTime);
  if (triggeredAtMs < Date.parse(habit.createdAt)) {
    return null;
  }
  return { key: `habit:${habit.id}:${date}`, triggeredAtMs, habit, date, reminderTime };
}

function listTaskItems(tasks: Task[], today: DateKey): TaskBellItem[] {
  const dueTasks = tasks.filter(
    (task): task is DueTask => !task.done && task.dueDate !== null && task.dueDate <= today,
  );
  return sortByDueDate(dueTasks).map((task) => ({ key: getTaskItemKey(task.id), task }));
}

/** Returns everything that needs attention at `nowMs`, dismissed or not. */
export function getPendingItems(sources: BellSources, nowMs: number): BellItems {
  const today = getLocalDate(nowMs);
  return {
    focusItems: listFocusItems(sources.focusSession),
    habitItems: sources.habits
      .filter((habit) => isDayUnfinished(getHabitDay(habit, sources.logsByMonth, today, today)))
      .flatMap((habit) => createHabitItem(habit, today, nowMs) ?? []),
    taskItems: listTaskItems(sources.tasks, today),
  };
}

export function flattenItems({ focusItems, habitItems, taskItems }: BellItems): BellItem[] {
  return [...focusItems, ...habitItems, ...taskItems];
}
