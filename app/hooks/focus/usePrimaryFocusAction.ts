import { type FocusSession, hasPhaseJustStarted } from '../../domain/focus/focusSession';
import { getConfirmLabel } from '../../domain/focus/focusText';
import { useRuntime } from '../../runtime/runtimeContext';
import type { FocusSessionStore } from '../../stores/focus/focusSessionStore';
import { useFocusSession } from './useFocusState';

interface FocusAction {
  label: string;
  icon: 'play' | 'pause';
  onPress(): void;
}

function getPrimaryAction(session: FocusSession, store: FocusSessionStore): FocusAction {
  switch (session.state) {
    case 'idle':
    case 'stopped':
      return { label: 'Start focus', icon: 'play', onPress: store.startSession };
    case 'running':
      return { label: 'Pause', icon: 'pause', onPress: store.pauseSession };
    case 'paused':
      return { label: 'Resume', icon: 'play', onPress: store.resumeSession };
    case 'awaitingConfirm':
      return {
        label: getConfirmLabel(session.phase),
        icon: 'play',
        onPress: store.confirmNextPhase,
      };
  }
}

/** Returns the button that advances the session from its current state. */
export function usePrimaryFocusAction(): FocusAction {
  const { services, stores } = useRuntime();
  const session = useFocusSession();
  const action = getPrimaryAction(session, stores.focusSession);

  function handlePress(): void {
    // Pause replaces the start button, so a double tap would pause the phase that it started.
    if (hasPhaseJustStarted(session, services.clock.getNowMs())) {
      return;
    }
    services.haptics.playLight();
    action.onPress();
  }

  return { ...action, onPress: handlePress };
}
