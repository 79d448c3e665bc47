import { useStore } from 'zustand';
import type { FocusConfig } from '../../domain/focus/focusConfig';
import type { FocusSession } from '../../domain/focus/focusSession';
import { useRuntime } from '../../runtime/runtimeContext';

/** Re-renders the caller on a transition, but not as the countdown ticks. */
export function useFocusSession(): FocusSession {
  return useStore(useRuntime().stores.focusSession, (state) => state.data);
}

export function useFocusConfig(): FocusConfig {
  return useStore(useRuntime().stores.focusConfig, (state) => state.data);
}
