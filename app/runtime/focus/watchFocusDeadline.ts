import { getRemainingMs } from '../../domain/focus/focusSession';
import type { Unsubscribe } from '../../services/subscription';
import type { RuntimeDependencies } from '../runtimeDependencies';

/**
 * Applies the deadline when it arrives, when the session loads, on resume and on a clock change.
 * No timer runs in the background, where the alarm reports the end of a phase.
 */
export function watchFocusDeadline({ services, stores }: RuntimeDependencies): void {
  const { clock, lifecycle } = services;
  let cancelTimer: Unsubscribe | undefined;

  function handleChange(): void {
    // A transition re-enters this function, so the timer is canceled after it.
    stores.focusSession.checkDeadline();
    cancelTimer?.();
    const session = stores.focusSession.getState().data;
    if (session.state === 'running' && lifecycle.isActive()) {
      cancelTimer = clock.startTimer(handleChange, getRemainingMs(session, clock.getNowMs()));
    }
  }

  stores.focusSession.subscribe(handleChange);
  lifecycle.subscribe(handleChange);
  clock.subscribeToTimeChange(handleChange);
}
