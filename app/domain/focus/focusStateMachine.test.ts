import {
  createAwaitingSession,
  createPausedSession,
  createRunningSession,
} from '../../../test/fixtures/focus';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../time/timeOfDay';
import { DEFAULT_FOCUS_CONFIG } from './focusConfig';
import { IDLE_FOCUS_SESSION } from './focusSession';
import { applyFocusEvent } from './focusStateMachine';

const NOW_MS = Date.parse('2027-01-21T14:00:00Z');
const DEADLINE_MS = NOW_MS + 10 * MS_PER_MINUTE;

function applyEvent(session, type, nowMs = NOW_MS) {
  return applyFocusEvent(session, { type, sessionId: 'new' }, DEFAULT_FOCUS_CONFIG, nowMs);
}

const SESSIONS = {
  idle: IDLE_FOCUS_SESSION,
  running: createRunningSession(DEADLINE_MS),
  paused: createPausedSession(10 * MS_PER_MINUTE),
  awaitingConfirm: createAwaitingSession(NOW_MS),
  stopped: applyEvent(createRunningSession(DEADLINE_MS), 'stop'),
};

describe('transitions', () => {
  it.each([
    ['idle', 'start', 'running'],
    ['running', 'pause', 'paused'],
    ['paused', 'resume', 'running'],
    ['awaitingConfirm', 'confirm', 'running'],
    ['running', 'stop', 'stopped'],
    ['paused', 'stop', 'stopped'],
    ['awaitingConfirm', 'stop', 'stopped'],
    ['stopped', 'reset', 'idle'],
    ['stopped', 'start', 'running'],
  ])('transitions from %s on %s to %s', (state, eventType, expectedState) => {
    expect(applyEvent(SESSIONS[state], eventType).state).toBe(expectedState);
  });

  it.each([
    ['idle', 'confirm'],
    ['running', 'start'],
    ['running', 'confirm'],
    ['running', 'reset'],
    ['paused', 'confirm'],
    ['awaitingConfirm', 'resume'],
    ['awaitingConfirm', 'checkDeadline'],
    ['stopped', 'confirm'],
  ])('stays %s on %s', (state, eventType) => {
    expect(applyEvent(SESSIONS[state], eventType)).toBe(SESSIONS[state]);
  });
});

describe('the deadline', () => {
  it.each([
    [-1, 'running'],
    [0, 'awaitingConfirm'],
  ])('at an offset of %i ms gives the state %s', (offsetMs, expectedState) => {
    const session = applyEvent(SESSIONS.running, 'checkDeadline', DEADLINE_MS + offsetMs);

    expect(session.state).toBe(expectedState);
  });

  it('takes precedence over a pause that arrives after it', () => {
    expect(applyEvent(SESSIONS.running, 'pause', DEADLINE_MS).state).toBe('awaitingConfirm');
  });

  it('moves by the length of a pause', () => {
    const pausedSession = applyEvent(SESSIONS.running, 'pause');

    const session = applyEvent(pausedSession, 'resume', NOW_MS + MS_PER_HOUR);

    expect(session.phaseEndsAt).toBe('2027-01-21T15:10:00.000Z');
  });

  it('counts from the confirmation, however late that is', () => {
    const session = applyEvent(SESSIONS.awaitingConfirm, 'confirm', NOW_MS + MS_PER_HOUR);

    expect(session.phaseEndsAt).toBe('2027-01-21T15:05:00.000Z');
  });
});

describe('the totals of a stopped session', () => {
  const breakSession = applyEvent(createRunningSession(NOW_MS), 'confirm');

  it.each([
    ['during work', 0, 15, SESSIONS.running],
    ['while paused', 0, 15, SESSIONS.paused],
    ['after work has ended', 1, 25, SESSIONS.awaitingConfirm],
    ['during a break', 1, 25, breakSession],
  ])('%s are %i cycles and %i minutes', (_, completedCycleCount, minutes, session) => {
    expect(applyEvent(session, 'stop')).toMatchObject({
      completedCycleCount,
      completedWorkMs: minutes * MS_PER_MINUTE,
    });
  });
});
