import { z } from 'zod';
import { idSchema } from '../common/id';
import { timeOfDaySchema } from '../time/timeOfDay';
import { NOTIFICATION_CATEGORY_IDS } from './notificationCategories';

const contentSchema = z.object({
  title: z.string(),
  body: z.string(),
  /** Selects the buttons. A notification without a category has none. */
  categoryId: z.enum(NOTIFICATION_CATEGORY_IDS).optional(),
});

/** The Kotlin `reminders` module reads `kind`, `habitId` and `time`. */
const habitReminderPayloadSchema = contentSchema.extend({
  kind: z.literal('habitReminder'),
  habitId: idSchema,
  time: timeOfDaySchema,
});

const focusProgressPayloadSchema = contentSchema.extend({ kind: z.literal('focusProgress') });

const focusAlertPayloadSchema = contentSchema.extend({
  kind: z.literal('focusAlert'),
  /** Identifies the phase that ended, so that the button cannot confirm any other. */
  phaseKey: z.string(),
});

export const notificationPayloadSchema = z.discriminatedUnion('kind', [
  habitReminderPayloadSchema,
  focusProgressPayloadSchema,
  focusAlertPayloadSchema,
]);

export type HabitReminderPayload = z.infer<typeof habitReminderPayloadSchema>;
export type NotificationPayload = z.infer<typeof notificationPayloadSchema>;

interface NotificationKindOptions {
  /** Each kind has its own Android channel, which system settings list by this name. */
  channelName: string;
  channelDescription: string;
  /** No sound, vibration or banner. Android fixes this when it first creates the channel. */
  isSilent: boolean;
  /** Stays in the shade after a tap, until Tarn dismisses it. */
  isOngoing: boolean;
}

export const OPTIONS_BY_KIND: Record<NotificationPayload['kind'], NotificationKindOptions> = {
  habitReminder: {
    channelName: 'Habit reminders',
    channelDescription: 'Reminders at the times you set for each habit.',
    isSilent: false,
    isOngoing: false,
  },
  focusProgress: {
    channelName: 'Running focus timer',
    channelDescription: 'Shows when the current work or break ends.',
    isSilent: true,
    isOngoing: true,
  },
  focusAlert: {
    channelName: 'Focus alerts',
    channelDescription: 'Tells you that work or a break has finished.',
    isSilent: false,
    isOngoing: false,
  },
};
