import { createId } from '../common/id';
import { clampToRange } from '../common/integerRange';
import { type DateKey, getLocalDate, toTimestamp } from '../time/calendar';
import {
  type Habit,
  type HabitRevision,
  MAX_HABIT_COUNT,
  MAX_REMINDERS_PER_HABIT,
  MAX_TOTAL_REMINDERS,
} from './habit';
import type { HabitRefusalReason } from './habitRefusal';
import { reviseHabit } from './habitRevisions';

/** The validated values that the editor saves. */
export type HabitFields = Pick<Habit, 'name' | 'unit' | 'iconId' | 'colorId' | 'reminderTimes'> &
  Pick<HabitRevision, 'dailyTarget' | 'weekdays' | 'amountPerUnit'>;

export function buildHabit(fields: HabitFields, nowMs: number): Habit {
  const { dailyTarget, weekdays, amountPerUnit, ...undatedFields } = fields;
  const today = getLocalDate(nowMs);
  return {
    id: createId(),
    ...undatedFields,
    builtIn: false,
    createdAt: toTimestamp(nowMs),
    startDate: today,
    revisions: [{ effectiveDate: today, dailyTarget, weekdays, isPaused: false, amountPerUnit }],
  };
}

/** Labels and reminders apply to all dates; the target, weekdays and glass size from `today`. */
export function applyHabitFields(habit: Habit, fields: HabitFields, today: DateKey): Habit {
  const { dailyTarget, weekdays, amountPerUnit, ...undatedFields } = fields;
  const rules = { dailyTarget, weekdays, amountPerUnit };
  return reviseHabit({ ...habit, ...undatedFields }, rules, today);
}

export function replaceHabit(habits: Habit[], replacement: Habit): Habit[] {
  return habits.map((habit) => (habit.id === replacement.id ? replacement : habit));
}

/** `toIndex` is clamped to the list. Returns `habits` itself if `habitId` is not in it. */
export function moveHabitToIndex(habits: Habit[], habitId: string, toIndex: number): Habit[] {
  const movedHabit = habits.find((habit) => habit.id === habitId);
  if (movedHabit === undefined) {
    return habits;
  }
  const otherHabits = habits.filter((habit) => habit !== movedHabit);
  const index = clampToRange(toIndex, { min: 0, max: otherHabits.length });
  return [...otherHabits.slice(0, index), movedHabit, ...otherHabits.slice(index)];
}

export function countReminders(habits: Habit[]): number {
  return habits.reduce((sum, habit) => sum + habit.reminderTimes.length, 0);
}

export function findExceededHabitLimit(habits: Habit[]): HabitRefusalReason | null {
  if (habits.length > MAX_HABIT_COUNT) {
    return 'habitLimit';
  }
  if (habits.some((habit) => habit.reminderTimes.length > MAX_REMINDERS_PER_HABIT)) {
    return 'habitReminderLimit';
  }
  return countReminders(habits) > MAX_TOTAL_REMINDERS ? 'totalReminderLimit' : null;
}
