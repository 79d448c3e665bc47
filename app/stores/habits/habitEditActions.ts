import { removeHabitLog } from '../../domain/habits/dayEntry';
import type { Habit } from '../../domain/habits/habit';
import {
  applyHabitFields,
  buildHabit,
  findExceededHabitLimit,
  type HabitFields,
  moveHabitToIndex,
  replaceHabit,
} from '../../domain/habits/habitEdits';
import { createHabitRefusal, type HabitRefusal } from '../../domain/habits/habitRefusal';
import { reviseHabit } from '../../domain/habits/habitRevisions';
import { mergeReminderTimes } from '../../domain/habits/reminderTimes';
import type { DateKey } from '../../domain/time/calendar';
import type { TimeOfDay } from '../../domain/time/timeOfDay';
import { getToday } from '../../services/Clock';
import type { HabitActionDependencies } from './habitActionDependencies';
import { runWithHabit } from './runWithHabit';

export type HabitEditResult = { isApplied: true; habitId: string } | HabitRefusal;

export interface HabitEditActions {
  createHabit(fields: HabitFields): HabitEditResult;
  editHabit(habitId: string, fields: HabitFields): HabitEditResult;
  setPaused(habitId: string, isPaused: boolean): HabitEditResult;
  setReminderTimes(habitId: string, times: readonly TimeOfDay[]): HabitEditResult;
  moveHabit(habitId: string, toIndex: number): HabitEditResult;
  /** Deletes the habit and its logs in one transaction, once every month has loaded. */
  deleteHabit(habitId: string): Promise<HabitEditResult>;
}

export function createHabitEditActions(dependencies: HabitActionDependencies): HabitEditActions {
  const { database, clock, habits, habitLogs } = dependencies;

  function saveHabits(nextHabits: Habit[], habitId: string): HabitEditResult {
    const exceededLimit = findExceededHabitLimit(nextHabits);
    if (exceededLimit !== null) {
      return createHabitRefusal(exceededLimit);
    }
    const didUpdate = habits.update(() => nextHabits);
    return didUpdate ? { isApplied: true, habitId } : createHabitRefusal('storageUnavailable');
  }

  function createHabit(fields: HabitFields): HabitEditResult {
    const habit = buildHabit(fields, clock.getNowMs());
    return saveHabits([...habits.getState().data, habit], habit.id);
  }

  function updateHabit(
    habitId: string,
    transform: (habit: Habit, today: DateKey) => Habit,
  ): HabitEditResult {
    return runWithHabit(habits, habitId, (habit) => {
      const nextHabit = transform(habit, getToday(clock));
      return saveHabits(replaceHabit(habits.getState().data, nextHabit), habitId);
    });
  }

  function moveHabit(habitId: string, toIndex: number): HabitEditResult {
    return runWithHabit(habits, habitId, () =>
      saveHabits(moveHabitToIndex(habits.getState().data, habitId, toIndex), habitId),
    );
  }

  function deleteLoadedHabit({ id: habitId, builtIn }: Habit): HabitEditResult {
    const { logsByMonth, historyStatus } = habitLogs.getState();
    if (builtIn) {
      return createHabitRefusal('builtInHabit');
    }
    if (historyStatus !== 'ready') {
      return createHabitRefusal('storageUnavailable');
    }
    database.runTransaction(() => {
      habits.update((data) => data.filter((habit) => habit.id !== habitId));
      for (const month of Object.keys(logsByMonth)) {
        habitLogs.updateMonth(month, (monthLog) => removeHabitLog(monthLog, habitId));
      }
    });
    return { isApplied: true, habitId };
  }

  async function deleteHabit(habitId: string): Promise<HabitEditResult> {
    await habitLogs.loadHistory();
    return runWithHabit(habits, habitId, deleteLoadedHabit);
  }

  return {
    createHabit,
    editHabit: (habitId, fields) =>
      updateHabit(habitId, (habit, today) => applyHabitFields(habit, fields, today)),
    setPaused: (habitId, isPaused) =>
      updateHabit(habitId, (habit, today) => reviseHabit(habit, { isPaused }, today)),
    setReminderTimes: (habitId, times) =>
      updateHabit(habitId, (habit) => ({ ...habit, reminderTimes: mergeReminderTimes(times) })),
    moveHabit,
    deleteHabit,
  };
}
