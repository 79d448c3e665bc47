import { shallow } from 'zustand/vanilla/shallow';
import type { Habit } from '../../domain/habits/habit';
import type { HabitReminderPayload } from '../../domain/notifications/notificationPayload';
import { getDailyFireAtMs } from '../../domain/reminders/reminderOccurrence';
import { getReminderPayloadsById } from '../../domain/reminders/reminderPayloads';
import type { DateKey } from '../../domain/time/calendar';
import { NotificationRefusedError, type Notifier } from '../../services/Notifier';

type PayloadsById = Map<string, HabitReminderPayload>;

interface ReminderScheduler {
  /** Sets every alarm of `habits` on the first call, and only the difference afterward. */
  applyHabits(habits: Habit[], today: DateKey): Promise<void>;
  /** Makes the next `applyHabits` set every alarm again. */
  invalidateAlarms(): void;
}

export function createReminderScheduler(notifier: Notifier): ReminderScheduler {
  /** What this runtime has scheduled. Being in `listScheduled` does not prove an alarm exists. */
  const scheduledPayloads: PayloadsById = new Map();
  let appliedHabits: Habit[] | null = null;

  async function cancelObsoleteReminders(expectedPayloads: PayloadsById): Promise<void> {
    for (const { id, payload } of await notifier.listScheduled()) {
      if (payload.kind === 'habitReminder' && !expectedPayloads.has(id)) {
        scheduledPayloads.delete(id);
        await notifier.cancel(id);
      }
    }
  }

  async function scheduleChangedReminders(
    expectedPayloads: PayloadsById,
    today: DateKey,
  ): Promise<void> {
    for (const [id, payload] of expectedPayloads) {
      if (!shallow(payload, scheduledPayloads.get(id))) {
        await notifier.schedule(id, getDailyFireAtMs(payload.time, today), 'daily', payload);
        scheduledPayloads.set(id, payload);
      }
    }
  }

  async function applyHabits(habits: Habit[], today: DateKey): Promise<void> {
    if (habits === appliedHabits) {
      return;
    }
    const expectedPayloads = getReminderPayloadsById(habits);
    await cancelObsoleteReminders(expectedPayloads);
    try {
      await scheduleChangedReminders(expectedPayloads, today);
      appliedHabits = habits;
    } catch (error) {
      // A refusal is the user's choice, and has its own notice. The next call tries again.
      if (!(error instanceof NotificationRefusedError)) {
        throw error;
      }
    }
  }

  function invalidateAlarms(): void {
    scheduledPayloads.clear();
    appliedHabits = null;
  }

  return { applyHabits, invalidateAlarms };
}
