import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/runtimeContext';

/** Returns false for unreadable settings: that is not a first launch, and the user needs Home. */
export function useIsOnboardingRequired(): boolean {
  return useStore(
    useRuntime().stores.settings,
    ({ status, data }) => status === 'ready' && !data.onboardingDone,
  );
}
