import type { Refusal } from '../common/actionResult';
import { MAX_HABIT_COUNT, MAX_TOTAL_REMINDERS, REMINDER_LIMIT_MESSAGE } from './habit';

const MESSAGES_BY_REASON = {
  futureDate: 'That day hasn’t come yet.',
  countOutOfRange: 'Choose a whole number from 0 to 9,999.',
  habitNotFound: 'That habit no longer exists.',
  builtInHabit: 'Water can be paused, but not deleted.',
  habitLimit: `You can have up to ${MAX_HABIT_COUNT} habits. Delete one to add another.`,
  habitReminderLimit: REMINDER_LIMIT_MESSAGE,
  totalReminderLimit: `You can have up to ${MAX_TOTAL_REMINDERS} reminders across all habits. Remove some first.`,
  storageUnavailable: 'Tarn couldn’t read your habits, so nothing was changed.',
};

export type HabitRefusalReason = keyof typeof MESSAGES_BY_REASON;

export interface HabitRefusal extends Refusal {
  reason: HabitRefusalReason;
}

export function createHabitRefusal(reason: HabitRefusalReason): HabitRefusal {
  return { isApplied: false, reason, message: MESSAGES_BY_REASON[reason] };
}
