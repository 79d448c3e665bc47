import { getLocalTime } from '../../app/domain/time/timeOfDay';
import { NotificationRefusedError, type Notifier } from '../../app/services/Notifier';
import { createFakeScheduler, type FakeTrigger } from './fakeNotifierScheduler';
import { createFakeShade, type FakeShade } from './fakeNotifierShade';
import type { FakeSystem } from './fakeSystem';

export interface FakeNotifier extends Notifier, FakeShade {
  /** Lets `durationMs` pass on the device's clock, firing due notifications. */
  advance(durationMs: number): void;
  /** Returns the next time that `id` is scheduled for, or undefined if it has no schedule. */
  getFireAtMs(id: string): number | undefined;
  /** Denies or grants the notifications permission. While refused, `schedule` and `present` reject. */
  setRefused(isRefused: boolean): void;
}

export function createFakeNotifier(system: FakeSystem): FakeNotifier {
  const { clock, permissions } = system;
  const { postNotification, ...shade } = createFakeShade(system);
  const scheduler = createFakeScheduler(system, postNotification);

  function assertPermission(id: string): void {
    if (!permissions.hasPermission('notifications')) {
      throw new NotificationRefusedError(id);
    }
  }

  return {
    ...shade,
    async schedule(id, fireAtMs, repeat, payload) {
      assertPermission(id);
      const trigger: FakeTrigger =
        repeat === 'daily'
          ? { type: 'daily', time: getLocalTime(fireAtMs) }
          : { type: 'date', fireAtMs };
      scheduler.addSchedule({ id, payload }, trigger);
    },
    cancel: async (id) => scheduler.removeSchedule(id),
    cancelAll: async () =>
      scheduler.listRequests().forEach(({ id }) => scheduler.removeSchedule(id)),
    listScheduled: async () => scheduler.listRequests(),
    async present(id, payload) {
      assertPermission(id);
      postNotification({ id, payload });
    },
    setReminderPolicy: async (policy) => scheduler.setPolicy(policy),
    advance: (durationMs) => clock.advance(durationMs),
    getFireAtMs: scheduler.getFireAtMs,
    setRefused: (isRefused) => permissions.setGranted('notifications', !isRefused),
  };
}
