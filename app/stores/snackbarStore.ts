import { createStore } from 'zustand/vanilla';
import type { Clock } from '../services/Clock';
import type { Unsubscribe } from '../services/subscription';
import type { ReadonlyStore } from './collectionStore';

export const SNACKBAR_DURATION_MS = 5000;

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress(): void };
}

export interface SnackbarState {
  message: SnackbarMessage | null;
  /** The mounted `SnackbarHost`s, oldest first. Only the last one shows the message. */
  hostIds: string[];
}

export interface SnackbarStore extends ReadonlyStore<SnackbarState> {
  /** Shows `message` for 5 s, replacing the current one. */
  showMessage(message: SnackbarMessage): void;
  dismissMessage(): void;
  registerHost(hostId: string): Unsubscribe;
}

export function createSnackbarStore(clock: Clock): SnackbarStore {
  const { setState, ...store } = createStore<SnackbarState>(() => ({ message: null, hostIds: [] }));
  let cancelTimeout: Unsubscribe | undefined;

  function dismissMessage(): void {
    cancelTimeout?.();
    setState({ message: null });
  }

  function showMessage(message: SnackbarMessage): void {
    cancelTimeout?.();
    cancelTimeout = clock.startTimer(dismissMessage, SNACKBAR_DURATION_MS);
    setState({ message });
  }

  function registerHost(hostId: string): Unsubscribe {
    setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }

  return { ...store, showMessage, dismissMessage, registerHost };
}
