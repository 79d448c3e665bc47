import type { FocusConfig } from '../../app/domain/focus/focusConfig';
import type { FocusSession } from '../../app/domain/focus/focusSession';
import { FOCUS_CONFIG_COLLECTION, FOCUS_SESSION_COLLECTION } from '../../app/storage/collections';
import type { FakeDevice } from '../fakes/fakeDevice';
import { createRunningSession, createTestFocusConfig } from '../fixtures/focus';
import { createTestDevice, seedCollection } from './testDevice';

export const CLIPS_PACKAGE_NAME = 'com.example.clips';
/** 25 minutes after the time of a test device. */
export const PHASE_END_MS = Date.parse('2027-01-21T14:33:00Z');

/** Returns a phone with Clips on the block list and, by default, a work phase that just started. */
export function createBlockingDevice(
  session: FocusSession = createRunningSession(PHASE_END_MS),
  configOverrides: Partial<FocusConfig> = {},
) {
  const device = createTestDevice();
  const config = { blockEnabled: true, blockedPackages: [CLIPS_PACKAGE_NAME], ...configOverrides };
  seedCollection(device, FOCUS_CONFIG_COLLECTION, createTestFocusConfig(config));
  seedCollection(device, FOCUS_SESSION_COLLECTION, session);
  return device;
}

/** Opens an app from outside Tarn, as Recents does. Returns true if it stays in the foreground. */
export function tryOpenPackage({ systemNavigation }: FakeDevice, packageName: string) {
  systemNavigation.setForegroundPackage(packageName);
  return systemNavigation.getForegroundPackage() === packageName;
}
