import {
  DEFAULT_REMINDER_SPREAD,
  DEFAULT_WATER_REMINDER_TIMES,
} from '../../../domain/habits/reminderTimes';
import { WATER_HABIT_ID } from '../../../domain/habits/waterHabit';
import { useRuntime } from '../../../runtime/runtimeContext';
import { useLocale } from '../../useLocale';
import { usePermission } from '../../usePermission';

interface WaterReminders {
  /** Gives water its default reminder times, and asks for notifications if they are off. */
  enableReminders(): Promise<void>;
}

export function useWaterReminders(): WaterReminders {
  const { stores } = useRuntime();
  const { formatNumber, formatTime } = useLocale();
  const notificationPermission = usePermission('notifications');

  /** Reads the store, because the permission may have changed since this render. */
  function getConfirmationText(): string {
    const { count, firstTime, lastTime } = DEFAULT_REMINDER_SPREAD;
    return stores.permissions.getState().notifications
      ? `${formatNumber(count)} reminders set, from ${formatTime(firstTime)} to ${formatTime(lastTime)}`
      : 'Reminders saved. They’ll show once notifications are on.';
  }

  async function enableReminders(): Promise<void> {
    const result = stores.habitActions.setReminderTimes(
      WATER_HABIT_ID,
      DEFAULT_WATER_REMINDER_TIMES,
    );
    if (!result.isApplied) {
      stores.snackbar.showMessage({ text: result.message });
      return;
    }
    stores.settings.dismissHint('waterReminders');
    if (!notificationPermission.isGranted) {
      await notificationPermission.requestPermission();
    }
    stores.snackbar.showMessage({ text: getConfirmationText() });
  }

  return { enableReminders };
}
