import type { Habit } from '../../app/domain/habits/habit';
import { type DateKey, getLocalDate } from '../../app/domain/time/calendar';
import { getLocalTime, type TimeOfDay, toEpochMs } from '../../app/domain/time/timeOfDay';
import type { FakeDevice, FakeDeviceOptions } from '../fakes/fakeDevice';
import { createTestLogs, type TestEntries } from '../fixtures/habits';
import { seedHabits } from './seedHabits';
import { createTestDevice, startRuntime } from './testDevice';

/** Starts Tarn on a test device that has `habit` and its `entries` stored. */
export async function startWithHabit(
  habit: Habit,
  entries: TestEntries = {},
  deviceOptions: Partial<FakeDeviceOptions> = {},
) {
  const device = createTestDevice(deviceOptions);
  seedHabits(device, [habit], createTestLogs({ [habit.id]: entries }));
  const runtime = await startRuntime(device);
  return { device, runtime, habitActions: runtime.stores.habitActions };
}

export function advanceTo(device: FakeDevice, date: DateKey, time: TimeOfDay) {
  device.clock.advanceTo(toEpochMs(date, time));
}

/** Returns when each notification was shown, as `YYYY-MM-DD HH:mm` in the current zone. */
export function listDeliveryTimes(device: FakeDevice) {
  return device.notifier.deliveryLog.map(
    ({ deliveredAtMs }) => `${getLocalDate(deliveredAtMs)} ${getLocalTime(deliveredAtMs)}`,
  );
}
