import { applyDayChange, type DayChange, getInverseChange } from '../../domain/habits/dayChange';
import { type DayEntry, listLoggedDates, setDayEntry } from '../../domain/habits/dayEntry';
import type { Habit } from '../../domain/habits/habit';
import { getHabitDay, type HabitDay } from '../../domain/habits/habitDay';
import { replaceHabit } from '../../domain/habits/habitEdits';
import { createHabitRefusal, type HabitRefusal } from '../../domain/habits/habitRefusal';
import { moveStartDateBack } from '../../domain/habits/habitRevisions';
import { type DateKey, getMonthKey } from '../../domain/time/calendar';
import { getToday } from '../../services/Clock';
import type { HabitActionDependencies } from './habitActionDependencies';
import { runWithHabit } from './runWithHabit';

interface DayUndo {
  habitId: string;
  date: DateKey;
  inverseChange: DayChange;
  previousStartDate: DateKey;
}

interface AppliedDayChange {
  isApplied: true;
  day: HabitDay;
  /** This change took the day from below its target to at least its target. */
  didReachTarget: boolean;
  undo: DayUndo;
}

export type DayChangeResult = AppliedDayChange | HabitRefusal;

export interface HabitDayActions {
  /** Loads the month of `date` and applies `change`. `date` defaults to today at call time. */
  changeDay(habitId: string, change: DayChange, date?: DateKey): Promise<DayChangeResult>;
  /** The synchronous core of `changeDay`, for use in a transaction. Await `loadMonth` first. */
  changeLoadedDay(habitId: string, change: DayChange, date: DateKey): DayChangeResult;
  /** Reverts one applied change, and keeps the changes made since. */
  undoDayChange(undo: DayUndo): DayChangeResult;
}

export function createHabitDayActions(dependencies: HabitActionDependencies): HabitDayActions {
  const { database, clock, habits, habitLogs } = dependencies;

  function readDay(habit: Habit, date: DateKey): HabitDay {
    return getHabitDay(habit, habitLogs.getState().logsByMonth, date, getToday(clock));
  }

  function writeEntry(habit: Habit, date: DateKey, entry: DayEntry): HabitDay {
    const nextHabit = date < habit.startDate ? moveStartDateBack(habit, date) : habit;
    database.runTransaction(() => {
      if (nextHabit !== habit) {
        habits.update((data) => replaceHabit(data, nextHabit));
      }
      habitLogs.updateMonth(getMonthKey(date), (log) => setDayEntry(log, habit.id, date, entry));
    });
    return readDay(nextHabit, date);
  }

  function changeHabitDay(habit: Habit, change: DayChange, date: DateKey): DayChangeResult {
    const previousDay = readDay(habit, date);
    if (previousDay.status === 'future') {
      return createHabitRefusal('futureDate');
    }
    if (!(getMonthKey(date) in habitLogs.getState().logsByMonth)) {
      return createHabitRefusal('storageUnavailable');
    }
    const entry = applyDayChange(previousDay, change);
    if (entry === null) {
      return createHabitRefusal('countOutOfRange');
    }
    const isUnchanged =
      entry.amount === previousDay.amount && entry.isSkipped === previousDay.isSkipped;
    const day = isUnchanged ? previousDay : writeEntry(habit, date, entry);
    const inverseChange = getInverseChange(previousDay, entry);
    return {
      isApplied: true,
      day,
      didReachTarget: day.status === 'done' && previousDay.status !== 'done',
      undo: { habitId: habit.id, date, inverseChange, previousStartDate: habit.startDate },
    };
  }

  function changeLoadedDay(habitId: string, change: DayChange, date: DateKey): DayChangeResult {
    return runWithHabit(habits, habitId, (habit) => changeHabitDay(habit, change, date));
  }

  async function changeDay(
    habitId: string,
    change: DayChange,
    date = getToday(clock),
  ): Promise<DayChangeResult> {
    await habitLogs.loadMonth(getMonthKey(date));
    return changeLoadedDay(habitId, change, date);
  }

  /** Moves the start forward again, but not past a date that has been filled in since. */
  function restoreStartDate({ habitId, previousStartDate }: DayUndo): void {
    const loggedDates = listLoggedDates(habitLogs.getState().logsByMonth, habitId);
    const startDate = loggedDates.find((date) => date < previousStartDate) ?? previousStartDate;
    runWithHabit(habits, habitId, (habit) =>
      habits.update((data) => replaceHabit(data, { ...habit, startDate })),
    );
  }

  function undoDayChange(undo: DayUndo): DayChangeResult {
    return database.runTransaction(() => {
      const result = changeLoadedDay(undo.habitId, undo.inverseChange, undo.date);
      if (undo.date < undo.previousStartDate) {
        restoreStartDate(undo);
      }
      return result;
    });
  }

  return { changeDay, changeLoadedDay, undoDayChange };
}
