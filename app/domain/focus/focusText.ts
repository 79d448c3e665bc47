import type { Formatters } from '../common/formatters';
import { selectPlural } from '../common/text';
import { type DateKey, getLocalDate, padToTwoDigits } from '../time/calendar';
import { MS_PER_SECOND, SECONDS_PER_MINUTE } from '../time/timeOfDay';
import type { FocusConfig } from './focusConfig';
import {
  getCycleNumber,
  getNextPosition,
  getPhaseEndTime,
  getPhaseMinutes,
  type PhasePosition,
} from './focusPhases';
import type { ActiveSession, FocusPhase } from './focusSession';

export const PHASE_NAMES: Record<FocusPhase, string> = {
  work: 'Work',
  break: 'Break',
  longBreak: 'Long break',
};

/** Returns minutes and seconds, rounded up so that "0:00" shows only once the phase has ended. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / MS_PER_SECOND);
  const minutes = Math.floor(seconds / SECONDS_PER_MINUTE);
  return `${minutes}:${padToTwoDigits(seconds % SECONDS_PER_MINUTE)}`;
}

export function formatCycle(cycleIndex: number, config: FocusConfig): string {
  return `Round ${getCycleNumber(cycleIndex, config)} of ${config.cyclesBeforeLong}`;
}

export function formatDurations({
  workMin,
  breakMin,
}: Pick<FocusConfig, 'workMin' | 'breakMin'>): string {
  return `${workMin} min work, ${breakMin} min break`;
}

export function formatPhaseEnd(phase: FocusPhase): string {
  return `${PHASE_NAMES[phase]} finished`;
}

export function formatPhaseStatus(
  session: ActiveSession,
  today: DateKey,
  { formatDate, formatTime }: Formatters,
): string {
  if (session.state === 'paused') {
    return 'Paused';
  }
  const endTime = formatTime(getPhaseEndTime(session));
  if (session.state === 'running') {
    return `Ends at ${endTime}`;
  }
  const endDate = getLocalDate(Date.parse(session.phaseEndsAt));
  return endDate === today
    ? `Ended at ${endTime}`
    : `Ended on ${formatDate(endDate, 'monthDayShort')}`;
}

export function formatSessionResult(completedCycleCount: number): string {
  if (completedCycleCount === 0) {
    return 'You stopped during the first round.\nStart again whenever you’re ready.';
  }
  const cycleText = `${completedCycleCount} ${selectPlural(completedCycleCount, 'round')}`;
  return `You completed ${cycleText}.\nThat was time well spent.`;
}

export function formatNextPhase(position: PhasePosition, config: FocusConfig): string {
  const { phase } = getNextPosition(position, config);
  return `Next: ${getPhaseMinutes(phase, config)} min ${PHASE_NAMES[phase].toLowerCase()}`;
}

/** Returns the label of the button that starts the phase after `endedPhase`. */
export function getConfirmLabel(endedPhase: FocusPhase): string {
  return endedPhase === 'work' ? 'Start break' : 'Start work';
}
