import type { DayChange } from '../../domain/habits/dayChange';
import type { NotificationActionId } from '../../domain/notifications/notificationCategories';
import type { HabitReminderPayload } from '../../domain/notifications/notificationPayload';
import { getReminderDate } from '../../domain/reminders/reminderOccurrence';
import { getMonthKey } from '../../domain/time/calendar';
import type { AppStores } from '../../stores/appStores';

/**
 * Loads the month of the reminder's date, and returns the synchronous effect of its button. The
 * effect returns false if the change was refused.
 */
export async function prepareReminderAction(
  { habitLogs, habitActions }: AppStores,
  { habitId, time }: HabitReminderPayload,
  deliveredAtMs: number,
  actionId: NotificationActionId,
): Promise<() => boolean> {
  const date = getReminderDate(time, deliveredAtMs);
  const change: DayChange =
    actionId === 'completeDay' ? { type: 'complete' } : { type: 'addUnits', unitCount: 1 };
  await habitLogs.loadMonth(getMonthKey(date));
  return () => habitActions.changeLoadedDay(habitId, change, date).isApplied;
}
