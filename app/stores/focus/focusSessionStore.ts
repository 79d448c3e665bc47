import { createId } from '../../domain/common/id';
import { getPhaseKey } from '../../domain/focus/focusPhases';
import type { FocusSession } from '../../domain/focus/focusSession';
import { applyFocusEvent, type FocusEvent } from '../../domain/focus/focusStateMachine';
import type { Clock } from '../../services/Clock';
import { FOCUS_SESSION_COLLECTION } from '../../storage/collections';
import type { Database } from '../../storage/database';
import { type CollectionStore, createCollectionStore } from '../collectionStore';
import type { FocusConfigStore } from './focusConfigStore';

/** Like `update`, each action returns false only if the session has not loaded. */
export interface FocusSessionStore extends CollectionStore<FocusSession> {
  startSession(): boolean;
  pauseSession(): boolean;
  resumeSession(): boolean;
  confirmNextPhase(): boolean;
  stopSession(): boolean;
  /** Returns a stopped session to idle. */
  resetSession(): boolean;
  /** Ends a phase whose deadline has passed, or clamps its deadline after a clock change. */
  checkDeadline(): boolean;
  /** Ends the running phase if its alert has `phaseKey`, even if the clock was set back since. */
  endAlertedPhase(phaseKey: string): boolean;
}

export function createFocusSessionStore(
  database: Database,
  clock: Clock,
  focusConfig: FocusConfigStore,
): FocusSessionStore {
  const store = createCollectionStore(database, FOCUS_SESSION_COLLECTION);

  function dispatchEvent(event: FocusEvent): boolean {
    const config = focusConfig.getState().data;
    return store.update((session) => applyFocusEvent(session, event, config, clock.getNowMs()));
  }

  function endAlertedPhase(phaseKey: string): boolean {
    const config = focusConfig.getState().data;
    return store.update((session) =>
      session.state === 'running' && getPhaseKey(session) === phaseKey
        ? applyFocusEvent(
            session,
            { type: 'checkDeadline' },
            config,
            Date.parse(session.phaseEndsAt),
          )
        : session,
    );
  }

  return {
    ...store,
    endAlertedPhase,
    startSession: () => dispatchEvent({ type: 'start', sessionId: createId() }),
    pauseSession: () => dispatchEvent({ type: 'pause' }),
    resumeSession: () => dispatchEvent({ type: 'resume' }),
    confirmNextPhase: () => dispatchEvent({ type: 'confirm' }),
    stopSession: () => dispatchEvent({ type: 'stop' }),
    resetSession: () => dispatchEvent({ type: 'reset' }),
    checkDeadline: () => dispatchEvent({ type: 'checkDeadline' }),
  };
}
