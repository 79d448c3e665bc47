import { listShadeTitles, startFocusSession } from '../../test/support/focusRuntime';
import { startRuntime } from '../../test/support/testDevice';
import { FOCUS_NOTIFICATION_ID } from '../domain/focus/focusNotifications';

async function finishWorkPhase() {
  const context = await startFocusSession();
  await context.advanceMinutes(25);
  const tapConfirm = () => context.device.notifier.tapAction(FOCUS_NOTIFICATION_ID, 'confirmPhase');
  return { ...context, tapConfirm };
}

describe('the button of a focus alert', () => {
  it('starts the break with the process dead', async () => {
    const { device, tapConfirm } = await finishWorkPhase();
    device.killProcess();

    await tapConfirm();
    await startRuntime(device);

    expect(listShadeTitles(device)).toEqual(['Break until 14:38']);
  });

  it.each([
    [1, 'running'],
    [10, 'awaitingConfirm'],
  ])('starts no second phase when it arrives again after %i min', async (minutes, state) => {
    const { device, focusSession, advanceMinutes, tapConfirm } = await finishWorkPhase();
    await tapConfirm();
    await advanceMinutes(minutes);

    await device.notifier.redeliverLastAction();

    expect(focusSession.getState().data).toMatchObject({
      state,
      phase: 'break',
      phaseEndsAt: '2027-01-21T14:38:00.000Z',
    });
  });

  it('starts nothing after Stop', async () => {
    const { focusSession, tapConfirm } = await finishWorkPhase();
    focusSession.stopSession();

    await tapConfirm();

    expect(focusSession.getState().data.state).toBe('stopped');
  });
});

describe('the body of a focus notification', () => {
  it.each([10, 25])('opens Focus at minute %i and starts nothing', async (minutes) => {
    const { device, runtime, focusSession, advanceMinutes } = await startFocusSession();
    await advanceMinutes(minutes);

    await device.notifier.tapBody(FOCUS_NOTIFICATION_ID);

    expect(runtime.stores.launchRequest.getState().pendingRequest).toEqual({ type: 'focus' });
    expect(focusSession.getState().data.phase).toBe('work');
  });
});
