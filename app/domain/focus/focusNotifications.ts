import type { Formatters } from '../common/formatters';
import type { NotificationPayload } from '../notifications/notificationPayload';
import type { FocusConfig } from './focusConfig';
import { getPhaseEndTime, getPhaseKey } from './focusPhases';
import type { ActiveSession, SessionInState } from './focusSession';
import { formatCycle, formatPhaseEnd, PHASE_NAMES } from './focusText';

/** Both notifications have this id, so the alert replaces the ongoing one with JavaScript dead. */
export const FOCUS_NOTIFICATION_ID = 'focus';

export function createProgressPayload(
  session: SessionInState<'running'>,
  config: FocusConfig,
  formatTime: Formatters['formatTime'],
): NotificationPayload {
  return {
    kind: 'focusProgress',
    title: `${PHASE_NAMES[session.phase]} until ${formatTime(getPhaseEndTime(session))}`,
    body: formatCycle(session.cycleIndex, config),
  };
}

export function createAlertPayload(session: ActiveSession): NotificationPayload {
  const isWork = session.phase === 'work';
  return {
    kind: 'focusAlert',
    title: formatPhaseEnd(session.phase),
    body: `Your ${isWork ? 'break' : 'next round'} starts when you’re ready.`,
    categoryId: isWork ? 'workEnd' : 'breakEnd',
    phaseKey: getPhaseKey(session),
  };
}
