import { PERMISSION_IDS } from '../../app/domain/permissions/permission';
import type { DateKey } from '../../app/domain/time/calendar';
import { type TimeOfDay, toEpochMs } from '../../app/domain/time/timeOfDay';
import { createAppRuntime } from '../../app/runtime/createAppRuntime';
import type { Collection } from '../../app/storage/collections';
import { encodeValue } from '../../app/storage/envelope';
import { createFakeDevice, type FakeDevice, type FakeDeviceOptions } from '../fakes/fakeDevice';
import { BRITISH_LOCALE } from '../fakes/fakeLocalization';
import { TEST_APPS } from '../fixtures/apps';

declare function setProcessTimeZone(timeZone: string): void;

/** Sets the zone of `Date` until the test ends. Every test starts in UTC. */
export function setTimeZone(timeZone: string) {
  setProcessTimeZone(timeZone);
}

/** Moves a running `device` to `timeZone`. */
export function changeTimeZone(device: FakeDevice, timeZone: string) {
  setTimeZone(timeZone);
  device.clock.reportTimeZoneChange();
}

/** Advances the clock to a local time, and fires the timers and alarms due until then. */
export function advanceClockTo(device: FakeDevice, date: DateKey, time: TimeOfDay) {
  device.clock.advanceTo(toEpochMs(date, time));
}

/** Returns a phone at 14:08 local time on Thursday 2027-01-21, with every permission granted. */
export function createTestDevice(options: Partial<FakeDeviceOptions> = {}) {
  return createFakeDevice({
    nowMs: toEpochMs('2027-01-21', '14:08'),
    apps: TEST_APPS,
    grantedPermissionIds: PERMISSION_IDS,
    locale: BRITISH_LOCALE,
    ...options,
  });
}

/** Stores `data` as an earlier process would have. Call it before `startRuntime`. */
export function seedCollection<Data>(device: FakeDevice, collection: Collection<Data>, data: Data) {
  device.keyValueStorage.valuesByKey.set(collection.key, encodeValue(data));
}

/** Starts Tarn's process on `device`, ending the previous one, and waits for start-up to finish. */
export async function startRuntime(device: FakeDevice) {
  device.killProcess();
  const runtime = createAppRuntime(device);
  await runtime.waitUntilIdle();
  return runtime;
}
