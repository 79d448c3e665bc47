import type { Habit } from '../../domain/habits/habit';
import { createHabitRefusal, type HabitRefusal } from '../../domain/habits/habitRefusal';
import type { HabitsStore } from './habitsStore';

/** Runs `action` on the habit with `habitId`, or returns why that habit is unavailable. */
export function runWithHabit<Result>(
  habits: HabitsStore,
  habitId: string,
  action: (habit: Habit) => Result,
): Result | HabitRefusal {
  const { data, status } = habits.getState();
  if (status !== 'ready') {
    return createHabitRefusal('storageUnavailable');
  }
  const habit = data.find(({ id }) => id === habitId);
  return habit ? action(habit) : createHabitRefusal('habitNotFound');
}
