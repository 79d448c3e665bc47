import { useCallback, useSyncExternalStore } from 'react';
import { getRemainingMs, isSessionActive } from '../../domain/focus/focusSession';
import { formatCountdown } from '../../domain/focus/focusText';
import { MS_PER_SECOND } from '../../domain/time/timeOfDay';
import { useRuntime } from '../../runtime/runtimeContext';
import type { Unsubscribe } from '../../services/subscription';
import { useIsScreenVisible } from '../useSystemState';
import { useFocusSession } from './useFocusState';

interface Countdown {
  text: string;
  /** From 1 at the start of the phase to 0 at its end. */
  remainingFraction: number;
}

/** Re-renders the caller each second while a phase runs and the calling screen is visible. */
export function useCountdown(): Countdown {
  const { clock } = useRuntime().services;
  const session = useFocusSession();
  const isTicking = useIsScreenVisible() && session.state === 'running';

  const subscribeToTicks = useCallback(
    (onTick: () => void): Unsubscribe => {
      let cancelTimer: Unsubscribe | undefined;

      function handleTick(): void {
        const remainingMs = getRemainingMs(session, clock.getNowMs());
        if (isTicking && remainingMs > 0) {
          // The delay aligns each tick with the instant at which the displayed second changes.
          cancelTimer = clock.startTimer(handleTick, remainingMs % MS_PER_SECOND || MS_PER_SECOND);
        }
        onTick();
      }

      handleTick();
      return () => cancelTimer?.();
    },
    [clock, session, isTicking],
  );

  const displayedMs = useSyncExternalStore(
    subscribeToTicks,
    () => Math.ceil(getRemainingMs(session, clock.getNowMs()) / MS_PER_SECOND) * MS_PER_SECOND,
  );

  return {
    text: formatCountdown(displayedMs),
    remainingFraction: isSessionActive(session) ? displayedMs / session.phaseDurationMs : 0,
  };
}
