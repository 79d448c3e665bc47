import type { FocusConfig } from '../../app/domain/focus/focusConfig';
import { getLocalTime, MS_PER_MINUTE } from '../../app/domain/time/timeOfDay';
import { FOCUS_CONFIG_COLLECTION } from '../../app/storage/collections';
import type { FakeDevice } from '../fakes/fakeDevice';
import { createTestFocusConfig } from '../fixtures/focus';
import { createTestDevice, seedCollection, startRuntime } from './testDevice';

export const BLOCKED_PACKAGE = 'com.example.clips';

/** Returns a phone at 14:08 that blocks `BLOCKED_PACKAGE` during work. */
export function createFocusDevice(config: Partial<FocusConfig> = {}) {
  const device = createTestDevice();
  const overrides = { blockEnabled: true, blockedPackages: [BLOCKED_PACKAGE], ...config };
  seedCollection(device, FOCUS_CONFIG_COLLECTION, createTestFocusConfig(overrides));
  return device;
}

/** Starts Tarn and a session. By default its first work phase ends at 14:33. */
export async function startFocusSession(device = createFocusDevice()) {
  const runtime = await startRuntime(device);
  runtime.stores.focusSession.startSession();
  await runtime.waitUntilIdle();

  async function advanceMinutes(minutes: number) {
    device.clock.advance(minutes * MS_PER_MINUTE);
    await runtime.waitUntilIdle();
  }

  return { device, runtime, focusSession: runtime.stores.focusSession, advanceMinutes };
}

export function listShadeTitles(device: FakeDevice) {
  return device.notifier.getShade().map(({ payload }) => payload.title);
}

export function listAlertTimes(device: FakeDevice) {
  return device.notifier.deliveryLog
    .filter(({ payload }) => payload.kind === 'focusAlert')
    .map(({ deliveredAtMs }) => getLocalTime(deliveredAtMs));
}
