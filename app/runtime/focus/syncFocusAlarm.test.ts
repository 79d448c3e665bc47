import {
  createFocusDevice,
  listAlertTimes,
  listShadeTitles,
  startFocusSession,
} from '../../../test/support/focusRuntime';
import { startRuntime } from '../../../test/support/testDevice';
import { FOCUS_NOTIFICATION_ID } from '../../domain/focus/focusNotifications';
import { MS_PER_HOUR, MS_PER_MINUTE, toEpochMs } from '../../domain/time/timeOfDay';

function startWithoutPermission(permissionId) {
  const device = createFocusDevice();
  device.permissions.setGranted(permissionId, false);
  return startFocusSession(device);
}

describe('the ongoing notification', () => {
  it('shows when the phase ends', async () => {
    const { device } = await startFocusSession();

    expect(listShadeTitles(device)).toEqual(['Work until 14:33']);
  });

  it('follows the 12-hour setting', async () => {
    const { device, runtime } = await startFocusSession();

    runtime.stores.settings.changeSettings({ use24h: false });
    await runtime.waitUntilIdle();

    expect(listShadeTitles(device)).toEqual([expect.stringMatching(/^Work until 2:33\spm$/)]);
  });

  it('is replaced by the alert with the process dead', async () => {
    const { device, advanceMinutes } = await startFocusSession();
    device.killProcess();

    await advanceMinutes(25);

    expect(listShadeTitles(device)).toEqual(['Work finished']);
  });

  it('is replaced by the alert when the clock is set past the deadline', async () => {
    const { device } = await startFocusSession();
    device.killProcess();

    device.clock.setTime(toEpochMs('2027-01-21', '15:08'));

    expect(listShadeTitles(device)).toEqual(['Work finished']);
  });

  it('returns after a reboot', async () => {
    const { device } = await startFocusSession();
    device.reboot(MS_PER_MINUTE);

    await startRuntime(device);

    expect(listShadeTitles(device)).toEqual(['Work until 14:33']);
  });

  it.each(['pauseSession', 'stopSession'])('is removed with its alarm by %s', async (action) => {
    const { device, runtime, focusSession } = await startFocusSession();

    focusSession[action]();
    await runtime.waitUntilIdle();

    expect(listShadeTitles(device)).toEqual([]);
    expect(await device.notifier.listScheduled()).toEqual([]);
  });
});

describe('the alert', () => {
  it.each([true, false])(
    'arrives once and on time in the foreground with exactAlarms=%s',
    async (isGranted) => {
      const device = createFocusDevice();
      device.permissions.setGranted('exactAlarms', isGranted);
      const { advanceMinutes } = await startFocusSession(device);

      await advanceMinutes(25);
      await advanceMinutes(60);

      expect(listAlertTimes(device)).toEqual(['14:33']);
    },
  );

  it('arrives once when JavaScript reaches the deadline just before the exact alarm', async () => {
    const device = createFocusDevice();
    const { setAlarm } = device.clock;
    device.clock.setAlarm = (callback, dueAtMs) => setAlarm(callback, dueAtMs + 200);
    const { advanceMinutes } = await startFocusSession(device);

    await advanceMinutes(25);
    await advanceMinutes(1);

    expect(listAlertTimes(device)).toEqual(['14:33']);
  });

  it('arrives late from an inexact alarm with the process dead', async () => {
    const { device, advanceMinutes } = await startWithoutPermission('exactAlarms');
    device.killProcess();

    await advanceMinutes(60);

    expect(listAlertTimes(device)).toEqual(['14:48']);
  });

  it('arrives once at boot if the phone was off at the deadline', async () => {
    const { device } = await startFocusSession();

    device.reboot(MS_PER_HOUR);
    await startRuntime(device);

    expect(listAlertTimes(device)).toEqual(['15:08']);
  });

  it('does not return after the user dismisses it', async () => {
    const { device, advanceMinutes } = await startFocusSession();
    await advanceMinutes(30);
    await device.notifier.dismiss(FOCUS_NOTIFICATION_ID);

    await startRuntime(device);

    expect(listShadeTitles(device)).toEqual([]);
  });

  it('stays scheduled if the session fails to load', async () => {
    const { device, advanceMinutes } = await startFocusSession();
    device.keyValueStorage.failNextRead('focusSession');

    await startRuntime(device);
    await advanceMinutes(25);

    expect(listAlertTimes(device)).toEqual(['14:33']);
  });
});

describe('refused notifications', () => {
  it('are not reported as a failed sync', async () => {
    const { runtime } = await startWithoutPermission('notifications');

    expect(runtime.syncHealth.getState().failedSyncIds).toEqual([]);
  });

  it('are scheduled once granted during the phase', async () => {
    const { device, runtime, advanceMinutes } = await startWithoutPermission('notifications');

    device.notifier.setRefused(false);
    await runtime.stores.permissions.refresh();
    await runtime.waitUntilIdle();
    await advanceMinutes(25);

    expect(listAlertTimes(device)).toEqual(['14:33']);
  });
});
