import {
  createAwaitingSession,
  createPausedSession,
  createRunningSession,
} from '../../../test/fixtures/focus';
import {
  CLIPS_PACKAGE_NAME,
  createBlockingDevice,
  PHASE_END_MS,
  tryOpenPackage,
} from '../../../test/support/blocking';
import { startRuntime } from '../../../test/support/testDevice';
import { IDLE_FOCUS_SESSION } from '../../domain/focus/focusSession';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/time/timeOfDay';
import { FOCUS_CONFIG_COLLECTION, FOCUS_SESSION_COLLECTION } from '../../storage/collections';

describe('the blocking policy', () => {
  it('holds the block list and the end of the work phase', async () => {
    const device = createBlockingDevice();

    await startRuntime(device);

    expect(device.foregroundWatcher.getPolicy()).toEqual({
      blockedPackages: ['com.example.clips'],
      blockUntilEpochMs: Date.parse('2027-01-21T14:33:00Z'),
    });
  });

  it.each([
    ['idle', IDLE_FOCUS_SESSION],
    ['paused', createPausedSession(MS_PER_MINUTE)],
    ['awaiting confirmation', createAwaitingSession(PHASE_END_MS - MS_PER_HOUR)],
    ['on a break', createRunningSession(PHASE_END_MS, { phase: 'break' })],
    ['on a long break', createRunningSession(PHASE_END_MS, { phase: 'longBreak' })],
  ])('is null while the session is %s', async (_description, session) => {
    const device = createBlockingDevice(session);

    await startRuntime(device);

    expect(device.foregroundWatcher.getPolicy()).toBeNull();
  });

  it.each([
    ['the session is stopped', (stores) => stores.focusSession.stopSession()],
    [
      'blocking is switched off',
      (stores) => stores.focusConfig.changeConfig({ blockEnabled: false }),
    ],
  ])('is cleared when %s', async (_description, changeState) => {
    const device = createBlockingDevice();
    const runtime = await startRuntime(device);

    changeState(runtime.stores);
    await runtime.waitUntilIdle();

    expect(device.foregroundWatcher.getPolicy()).toBeNull();
  });

  it.each([FOCUS_CONFIG_COLLECTION.key, FOCUS_SESSION_COLLECTION.key])(
    'is cleared when %s fails to load',
    async (key) => {
      const device = createBlockingDevice();
      await startRuntime(device);
      device.keyValueStorage.failNextRead(key);

      await startRuntime(device);

      expect(device.foregroundWatcher.getPolicy()).toBeNull();
    },
  );

  it('ends 25 minutes later at most after the clock is set back an hour', async () => {
    const device = createBlockingDevice();
    const runtime = await startRuntime(device);

    device.clock.setTime(Date.parse('2027-01-21T13:08:00Z'));
    await runtime.waitUntilIdle();

    expect(device.foregroundWatcher.getPolicy().blockUntilEpochMs).toBe(
      Date.parse('2027-01-21T13:33:00Z'),
    );
  });

  it('lasts as long as the countdown after the clock is set back 5 minutes', async () => {
    const device = createBlockingDevice();
    const runtime = await startRuntime(device);
    device.clock.advance(10 * MS_PER_MINUTE);

    device.clock.setTime(device.clock.getNowMs() - 5 * MS_PER_MINUTE);
    await runtime.waitUntilIdle();
    device.clock.advanceTo(Date.parse(runtime.stores.focusSession.getState().data.phaseEndsAt) - 1);

    expect(tryOpenPackage(device, CLIPS_PACKAGE_NAME)).toBe(false);
  });

  it.each(['com.android.settings', 'com.example.phone', 'app.tarn.launcher'])(
    'does not block %s although the stored list contains it',
    async (packageName) => {
      const device = createBlockingDevice(undefined, { blockedPackages: [packageName] });
      const { stores } = await startRuntime(device);

      const didOpen = tryOpenPackage(device, packageName);

      expect(didOpen).toBe(true);
      expect(stores.launchRequest.getState().pendingRequest).toBeNull();
    },
  );
});

describe('blocking with JavaScript dead', () => {
  it.each([
    { clockShiftMs: 0, elapsedMinutes: 24, expectedToOpen: false },
    { clockShiftMs: 0, elapsedMinutes: 25, expectedToOpen: true },
    { clockShiftMs: -MS_PER_HOUR, elapsedMinutes: 24, expectedToOpen: false },
    { clockShiftMs: -MS_PER_HOUR, elapsedMinutes: 25, expectedToOpen: true },
  ])('ends with the phase: %j', async ({ clockShiftMs, elapsedMinutes, expectedToOpen }) => {
    const device = createBlockingDevice();
    await startRuntime(device);
    device.killProcess();
    device.clock.setTime(device.clock.getNowMs() + clockShiftMs);

    device.clock.advance(elapsedMinutes * MS_PER_MINUTE);

    expect(tryOpenPackage(device, CLIPS_PACKAGE_NAME)).toBe(expectedToOpen);
  });

  it('blocks nothing if the phase ended while the phone was off', async () => {
    const device = createBlockingDevice();
    await startRuntime(device);

    device.reboot(MS_PER_HOUR);

    expect(tryOpenPackage(device, CLIPS_PACKAGE_NAME)).toBe(true);
  });
});
