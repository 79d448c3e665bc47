import type { FocusConfig } from '../focus/focusConfig';
import type { FocusSession } from '../focus/focusSession';

export interface BlockingPolicy {
  blockedPackages: string[];
  blockUntilEpochMs: number;
}

/** Returns null unless a work phase is running and blocking is enabled. */
export function getBlockingPolicy(
  session: FocusSession,
  { blockEnabled, blockedPackages }: FocusConfig,
): BlockingPolicy | null {
  if (!blockEnabled || session.state !== 'running' || session.phase !== 'work') {
    return null;
  }
  return { blockedPackages, blockUntilEpochMs: Date.parse(session.phaseEndsAt) };
}
