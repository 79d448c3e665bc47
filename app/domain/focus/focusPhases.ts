import { getLocalTime, type TimeOfDay } from '../time/timeOfDay';
import type { FocusConfig } from './focusConfig';
import type { ActiveSession, FocusPhase, SessionInState } from './focusSession';

export type PhasePosition = Pick<ActiveSession, 'phase' | 'cycleIndex'>;

export function getPhaseMinutes(phase: FocusPhase, config: FocusConfig): number {
  return { work: config.workMin, break: config.breakMin, longBreak: config.longBreakMin }[phase];
}

/** Returns the cycle's one-based number, which restarts after each long break. */
export function getCycleNumber(cycleIndex: number, config: FocusConfig): number {
  return (cycleIndex % config.cyclesBeforeLong) + 1;
}

export function getNextPosition(
  { phase, cycleIndex }: PhasePosition,
  config: FocusConfig,
): PhasePosition {
  if (phase !== 'work') {
    return { phase: 'work', cycleIndex: cycleIndex + 1 };
  }
  const isLongBreakDue = getCycleNumber(cycleIndex, config) === config.cyclesBeforeLong;
  return { phase: isLongBreakDue ? 'longBreak' : 'break', cycleIndex };
}

/** Identifies one phase of one session. */
export function getPhaseKey({ id, cycleIndex, phase }: ActiveSession): string {
  return `${id}:${cycleIndex}:${phase}`;
}

export function getPhaseEndTime(session: SessionInState<'running' | 'awaitingConfirm'>): TimeOfDay {
  return getLocalTime(Date.parse(session.phaseEndsAt));
}
