import {
  BLOCKED_PACKAGE,
  listAlertTimes,
  startFocusSession,
} from '../../../test/support/focusRuntime';
import { startRuntime } from '../../../test/support/testDevice';
import { MS_PER_HOUR, toEpochMs } from '../../domain/time/timeOfDay';

describe('the end of a phase', () => {
  it('is not applied by a timer in the background', async () => {
    const { device, focusSession, advanceMinutes } = await startFocusSession();
    device.lifecycle.setActive(false);

    await advanceMinutes(30);

    expect(focusSession.getState().data.state).toBe('running');
  });

  it('is applied on resume', async () => {
    const { device, focusSession, advanceMinutes } = await startFocusSession();
    device.lifecycle.setActive(false);
    await advanceMinutes(30);

    device.lifecycle.setActive(true);

    expect(focusSession.getState().data.state).toBe('awaitingConfirm');
  });

  it('is applied at the next start after process death, with one alert', async () => {
    const { device, advanceMinutes } = await startFocusSession();
    device.killProcess();
    await advanceMinutes(30);

    const { stores } = await startRuntime(device);

    expect(stores.focusSession.getState().data.state).toBe('awaitingConfirm');
    expect(listAlertTimes(device)).toEqual(['14:33']);
  });

  it('leaves nothing blocked if the phone was off at the deadline', async () => {
    const { device } = await startFocusSession();
    device.reboot(MS_PER_HOUR);

    device.systemNavigation.setForegroundPackage(BLOCKED_PACKAGE);

    expect(device.systemNavigation.getForegroundPackage()).toBe(BLOCKED_PACKAGE);
  });
});

describe('setting the clock back an hour', () => {
  it('moves the session, the block deadline and the alarm to 25 minutes from now', async () => {
    const { device, runtime, focusSession, advanceMinutes } = await startFocusSession();

    device.clock.setTime(toEpochMs('2027-01-21', '13:08'));
    await runtime.waitUntilIdle();
    const policy = device.foregroundWatcher.getPolicy();
    device.killProcess();
    await advanceMinutes(120);

    expect(focusSession.getState().data.phaseEndsAt).toBe('2027-01-21T13:33:00.000Z');
    expect(policy.blockUntilEpochMs).toBe(toEpochMs('2027-01-21', '13:33'));
    expect(listAlertTimes(device)).toEqual(['13:33']);
  });
});

describe('setting the clock back after the alert', () => {
  it.each([
    ['in the background', (device) => device.lifecycle.setActive(false)],
    ['dead', (device) => device.killProcess()],
  ])('does not repeat the alert with the process %s', async (_, leaveTarn) => {
    const { device, runtime, advanceMinutes } = await startFocusSession();
    leaveTarn(device);
    await advanceMinutes(30);

    device.clock.setTime(toEpochMs('2027-01-21', '14:20'));
    await runtime.waitUntilIdle();
    await startRuntime(device);
    device.clock.advance(MS_PER_HOUR);

    expect(listAlertTimes(device)).toEqual(['14:33']);
  });

  it('lets the alert’s button start the break', async () => {
    const { device, advanceMinutes } = await startFocusSession();
    device.killProcess();
    await advanceMinutes(30);
    device.clock.setTime(toEpochMs('2027-01-21', '14:20'));

    await device.notifier.tapAction('focus', 'confirmPhase');
    const { stores } = await startRuntime(device);

    expect(stores.focusSession.getState().data.phase).toBe('break');
  });
});

describe('a long break every 4 rounds', () => {
  it('follows rounds 4, 8 and 12, even if round 3 is confirmed an hour late', async () => {
    const { focusSession, advanceMinutes } = await startFocusSession();
    const longBreakCycles = [];

    for (let cycleNumber = 1; cycleNumber <= 12; cycleNumber += 1) {
      await advanceMinutes(25);
      focusSession.confirmNextPhase();
      if (focusSession.getState().data.phase === 'longBreak') {
        longBreakCycles.push(cycleNumber);
      }
      await advanceMinutes(cycleNumber === 2 ? 65 : 15);
      focusSession.confirmNextPhase();
    }

    expect(longBreakCycles).toEqual([4, 8, 12]);
  });
});
