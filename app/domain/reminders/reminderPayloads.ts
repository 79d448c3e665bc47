import type { Habit } from '../habits/habit';
import { getLatestRevision } from '../habits/habitRevisions';
import { WATER_HABIT_ID } from '../habits/waterHabit';
import type { HabitReminderPayload } from '../notifications/notificationPayload';

type ReminderContent = Pick<HabitReminderPayload, 'title' | 'body' | 'categoryId'>;

export function hasActiveReminders(habit: Habit): boolean {
  return habit.reminderTimes.length > 0 && !getLatestRevision(habit).isPaused;
}

/** The content is fixed when the reminder is scheduled, so it must not contain a count. */
function getReminderContent(habit: Habit): ReminderContent {
  if (habit.id === WATER_HABIT_ID) {
    return { title: habit.name, body: 'Time for a glass.', categoryId: 'water' };
  }
  return {
    title: habit.name,
    body: 'It’s time. Log it here when you’re done.',
    categoryId: getLatestRevision(habit).dailyTarget === 1 ? 'singleUnitHabit' : 'multiUnitHabit',
  };
}

/** Returns one payload for each time of each unpaused habit, by notification id. */
export function getReminderPayloadsById(habits: Habit[]): Map<string, HabitReminderPayload> {
  const payloadsById = new Map<string, HabitReminderPayload>();
  for (const habit of habits.filter(hasActiveReminders)) {
    const content = getReminderContent(habit);
    for (const time of habit.reminderTimes) {
      const id = `reminder:${habit.id}:${time}`;
      payloadsById.set(id, { ...content, kind: 'habitReminder', habitId: habit.id, time });
    }
  }
  return payloadsById;
}
