import fc from 'fast-check';
import { BLOCKED_PACKAGE, startFocusSession } from '../../../test/support/focusRuntime';
import { startRuntime } from '../../../test/support/testDevice';
import { FOCUS_NOTIFICATION_ID } from '../../domain/focus/focusNotifications';
import { MS_PER_MINUTE } from '../../domain/time/timeOfDay';

const PROPERTY_OPTIONS = { seed: 20270121, numRuns: 150 };

const ACTIONS = {
  start: ({ runtime }) => runtime.stores.focusSession.startSession(),
  pause: ({ runtime }) => runtime.stores.focusSession.pauseSession(),
  resume: ({ runtime }) => runtime.stores.focusSession.resumeSession(),
  confirm: ({ runtime }) => runtime.stores.focusSession.confirmNextPhase(),
  stop: ({ runtime }) => runtime.stores.focusSession.stopSession(),
  changeConfig: ({ runtime }, minutes) =>
    runtime.stores.focusConfig.changeConfig({ workMin: minutes, blockEnabled: minutes % 2 === 0 }),
  advanceClock: ({ device }, minutes) => device.clock.advance(minutes * MS_PER_MINUTE),
  setClockBack: ({ device: { clock } }, minutes) =>
    clock.setTime(clock.getNowMs() - minutes * MS_PER_MINUTE),
  setClockForward: ({ device: { clock } }, minutes) =>
    clock.setTime(clock.getNowMs() + minutes * MS_PER_MINUTE),
  advanceInBackground({ device }, minutes) {
    device.lifecycle.setActive(false);
    device.clock.advance(minutes * MS_PER_MINUTE);
    device.lifecycle.setActive(true);
  },
  toggleExactAlarms({ device: { lifecycle, permissions } }) {
    lifecycle.setActive(false);
    permissions.setGranted('exactAlarms', !permissions.hasPermission('exactAlarms'));
    lifecycle.setActive(true);
  },
  async tapAlertButton({ device: { notifier } }) {
    if (notifier.getShade().some(({ payload }) => payload.kind === 'focusAlert')) {
      await notifier.tapAction(FOCUS_NOTIFICATION_ID, 'confirmPhase');
    }
  },
  async restartProcess(context, minutes) {
    context.device.killProcess();
    context.device.clock.advance(minutes * MS_PER_MINUTE);
    context.runtime = await startRuntime(context.device);
  },
  async rebootDevice(context, minutes) {
    context.device.reboot(minutes * MS_PER_MINUTE);
    context.runtime = await startRuntime(context.device);
  },
};

const eventSequences = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.integer({ min: 1, max: 40 })),
  { minLength: 10, maxLength: 40 },
);

/** Calls `assertInvariant` after each event of many random sequences. */
function checkAfterEachEvent(assertInvariant) {
  const property = fc.asyncProperty(eventSequences, async (events) => {
    const { device, runtime } = await startFocusSession();
    const context = { device, runtime };
    for (const [actionName, minutes] of events) {
      await ACTIONS[actionName](context, minutes);
      await context.runtime.waitUntilIdle();
      const { focusSession, focusConfig } = context.runtime.stores;
      assertInvariant(device, focusSession.getState().data, focusConfig.getState().data);
    }
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

describe('after any sequence of events', () => {
  it('has an alarm at the deadline of a running phase, and otherwise none', async () => {
    await checkAfterEachEvent((device, session) => {
      const expectedFireAtMs =
        session.state === 'running' ? Date.parse(session.phaseEndsAt) : undefined;

      expect(device.notifier.getFireAtMs(FOCUS_NOTIFICATION_ID)).toBe(expectedFireAtMs);
    });
  });

  it('blocks until the deadline of running work, and otherwise not at all', async () => {
    await checkAfterEachEvent((device, session, config) => {
      const isBlocking =
        session.state === 'running' && session.phase === 'work' && config.blockEnabled;
      const expectedPolicy = isBlocking
        ? { blockedPackages: [BLOCKED_PACKAGE], blockUntilEpochMs: Date.parse(session.phaseEndsAt) }
        : null;

      expect(device.foregroundWatcher.getPolicy()).toEqual(expectedPolicy);
    });
  });

  it('shows only the notification of the current state', async () => {
    // A reboot removes a delivered alert, which is not repeated.
    const allowedKindsByState = {
      running: [['focusProgress']],
      awaitingConfirm: [['focusAlert'], []],
    };

    await checkAfterEachEvent((device, session) => {
      const kinds = device.notifier.getShade().map(({ payload }) => payload.kind);

      expect(allowedKindsByState[session.state] ?? [[]]).toContainEqual(kinds);
    });
  });

  it('has alerted at most once for each phase', async () => {
    await checkAfterEachEvent((device) => {
      const phaseKeys = device.notifier.deliveryLog.flatMap(
        ({ payload }) => payload.phaseKey ?? [],
      );

      expect(phaseKeys).toEqual([...new Set(phaseKeys)]);
    });
  });
});
