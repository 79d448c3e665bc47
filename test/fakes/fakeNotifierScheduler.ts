import type { ReminderPolicy } from '../../app/domain/reminders/reminderPolicy';
import { addDays, type DateKey, getLocalDate } from '../../app/domain/time/calendar';
import { MS_PER_MINUTE, type TimeOfDay, toEpochMs } from '../../app/domain/time/timeOfDay';
import type { NotificationRequest } from '../../app/services/Notifier';
import type { Unsubscribe } from '../../app/services/subscription';
import { type DeliveryEvent, getDeliveryDate } from './fakeNotifierRule';
import type { FakeSystem } from './fakeSystem';

/** How late an alarm fires without the exact-alarm permission. Android allows up to an hour. */
const INEXACT_ALARM_DELAY_MS = 15 * MS_PER_MINUTE;

export type FakeTrigger = { type: 'daily'; time: TimeOfDay } | { type: 'date'; fireAtMs: number };

interface Schedule {
  request: NotificationRequest;
  trigger: FakeTrigger;
  scheduledAtMs: number;
  triggerMs: number;
  cancelAlarm: Unsubscribe;
}

/** Simulates expo-notifications' scheduler and the Kotlin receiver: it needs no process. */
interface FakeScheduler {
  addSchedule(request: NotificationRequest, trigger: FakeTrigger): void;
  removeSchedule(id: string): void;
  listRequests(): NotificationRequest[];
  getFireAtMs(id: string): number | undefined;
  setPolicy(policy: ReminderPolicy): void;
}

function getNextTriggerMs(trigger: FakeTrigger, nowMs: number): number | undefined {
  const today = getLocalDate(nowMs);
  const candidates =
    trigger.type === 'date'
      ? [trigger.fireAtMs]
      : [today, addDays(today, 1)].map((date) => toEpochMs(date, trigger.time));
  return candidates.find((epochMs) => epochMs > nowMs);
}

export function createFakeScheduler(
  { broadcasts, clock, permissions }: FakeSystem,
  postNotification: (request: NotificationRequest) => void,
): FakeScheduler {
  const schedulesById = new Map<string, Schedule>();
  const lastDeliveredDatesById = new Map<string, DateKey>();
  let reminderPolicy: ReminderPolicy = {};
  let canScheduleExactAlarms = permissions.hasPermission('exactAlarms');

  function deliverIfDue({ request, scheduledAtMs }: Schedule, event: DeliveryEvent): void {
    const { id, payload } = request;
    if (payload.kind === 'habitReminder') {
      const policy = reminderPolicy[payload.habitId];
      const lastDeliveredDate = lastDeliveredDatesById.get(id);
      const reminder = { time: payload.time, policy, lastDeliveredDate, scheduledAtMs };
      const date = getDeliveryDate(reminder, event, clock.getNowMs());
      if (date !== null) {
        lastDeliveredDatesById.set(id, date);
        postNotification(request);
      }
    } else if (event === 'alarm') {
      postNotification(request);
    }
  }

  function removeSchedule(id: string): void {
    schedulesById.get(id)?.cancelAlarm();
    schedulesById.delete(id);
    lastDeliveredDatesById.delete(id);
  }

  function handleAlarm(schedule: Schedule): void {
    deliverIfDue(schedule, 'alarm');
    addSchedule(schedule.request, schedule.trigger);
  }

  function addSchedule(request: NotificationRequest, trigger: FakeTrigger): void {
    const previousSchedule = schedulesById.get(request.id);
    if (previousSchedule) {
      deliverIfDue({ ...previousSchedule, request }, 'reschedule');
      previousSchedule.cancelAlarm();
    }
    const triggerMs = getNextTriggerMs(trigger, clock.getNowMs());
    if (triggerMs === undefined) {
      removeSchedule(request.id);
      return;
    }
    const dueAtMs = triggerMs + (canScheduleExactAlarms ? 0 : INEXACT_ALARM_DELAY_MS);
    const cancelAlarm = clock.setAlarm(() => handleAlarm(schedule), dueAtMs);
    const schedule: Schedule = {
      request,
      trigger,
      scheduledAtMs: clock.getNowMs(),
      triggerMs,
      cancelAlarm,
    };
    schedulesById.set(request.id, schedule);
  }

  function rescheduleAll(): void {
    for (const { request, trigger } of [...schedulesById.values()]) {
      if (getNextTriggerMs(trigger, clock.getNowMs()) === undefined) {
        postNotification(request);
      }
      addSchedule(request, trigger);
    }
  }

  /** Android broadcasts a grant, and silently deletes the alarms on a revocation. */
  function handleExactAlarmsChange(): void {
    canScheduleExactAlarms = permissions.hasPermission('exactAlarms');
    if (canScheduleExactAlarms) {
      rescheduleAll();
    } else {
      schedulesById.forEach((schedule) => schedule.cancelAlarm());
    }
  }

  broadcasts.addReceiver((broadcast) => {
    if (broadcast !== 'permissionChanged') {
      rescheduleAll();
    } else if (permissions.hasPermission('exactAlarms') !== canScheduleExactAlarms) {
      handleExactAlarmsChange();
    }
  });

  return {
    addSchedule,
    removeSchedule,
    listRequests: () => [...schedulesById.values()].map((schedule) => schedule.request),
    getFireAtMs: (id) => schedulesById.get(id)?.triggerMs,
    setPolicy(policy) {
      reminderPolicy = policy;
    },
  };
}
