import type { Habit } from '../../domain/habits/habit';
import { getReminderDate } from '../../domain/reminders/reminderOccurrence';
import {
  getReminderPolicy,
  isReminderObsolete,
  type ReminderPolicy,
} from '../../domain/reminders/reminderPolicy';
import { addDays, type DateKey, getMonthKey } from '../../domain/time/calendar';
import { getToday } from '../../services/Clock';
import type { Notifier } from '../../services/Notifier';
import type { Unsubscribe } from '../../services/subscription';
import type { RuntimeDependencies } from '../runtimeDependencies';
import type { DeviceSync } from '../syncScheduler';
import { createReminderScheduler } from './reminderScheduler';

async function dismissObsoleteReminders(notifier: Notifier, policy: ReminderPolicy): Promise<void> {
  for (const { id, payload, deliveredAtMs } of await notifier.listPresented()) {
    if (
      payload.kind === 'habitReminder' &&
      isReminderObsolete(policy[payload.habitId], getReminderDate(payload.time, deliveredAtMs))
    ) {
      await notifier.dismiss(id);
    }
  }
}

/**
 * Keeps the device's alarms, reminder policy and shade in sync with the habits. A log reaches the
 * device only when it changes the policy, and never touches an alarm.
 */
export function createRemindersSync({ services, stores }: RuntimeDependencies): DeviceSync {
  const { clock, notifier } = services;
  const scheduler = createReminderScheduler(notifier);
  let appliedPolicyJson: string | null = null;
  let initialHabits: Habit[] | undefined;
  let couldScheduleExactAlarms: boolean | undefined;

  async function syncPolicy(habits: Habit[], today: DateKey): Promise<void> {
    const policy = getReminderPolicy(habits, stores.habitLogs.getState().logsByMonth, today);
    const policyJson = JSON.stringify(policy);
    if (policyJson === appliedPolicyJson) {
      return;
    }
    // The device's policy is unknown if either call below rejects.
    appliedPolicyJson = null;
    await notifier.setReminderPolicy(policy);
    await dismissObsoleteReminders(notifier, policy);
    appliedPolicyJson = policyJson;
  }

  async function syncAlarms(habits: Habit[], today: DateKey): Promise<void> {
    const canScheduleExactAlarms = stores.permissions.getState().exactAlarms;
    // Android deletes exact alarms when their permission is revoked, and sends no broadcast.
    if (couldScheduleExactAlarms && !canScheduleExactAlarms) {
      scheduler.invalidateAlarms();
    }
    couldScheduleExactAlarms = canScheduleExactAlarms;
    await scheduler.applyHabits(habits, today);
  }

  async function syncReminders(): Promise<void> {
    const today = getToday(clock);
    await stores.habitLogs.loadMonth(getMonthKey(addDays(today, -1)));
    const didLoadToday = await stores.habitLogs.loadMonth(getMonthKey(today));
    const { data: habits, status } = stores.habits.getState();
    if (status !== 'ready') {
      return;
    }
    initialHabits ??= habits;
    // Without today's log, only the device's policy knows which targets are met. It is kept until a
    // habit is edited, when a needless reminder is the lesser fault beside a missing one.
    if (didLoadToday || habits !== initialHabits) {
      await syncPolicy(habits, today);
    }
    await syncAlarms(habits, today);
  }

  function subscribeToDateChange(listener: () => void): Unsubscribe {
    return stores.system.subscribe((state, previousState) => {
      if (state.today !== previousState.today) {
        listener();
      }
    });
  }

  return {
    id: 'reminders',
    sources: [
      stores.habits,
      stores.habitLogs,
      stores.permissions,
      { subscribe: subscribeToDateChange },
    ],
    run: syncReminders,
  };
}
