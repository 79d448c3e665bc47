import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { FINISHED_ONBOARDING_SETTINGS } from '../../domain/onboarding/onboardingSettings';
import { useRuntime } from '../../runtime/runtimeContext';

/**
 * Returns false for unreadable or damaged settings, although both fall back to
 * `onboardingDone: false`: Tarn may be the only home screen, and neither is a first launch.
 */
export function useIsOnboardingRequired(): boolean {
  const { database, stores } = useRuntime();

  useLayoutEffect(() => {
    const { onboardingDone } = stores.settings.getState().data;
    if (!onboardingDone && database.health.getState().hasRecoveredValue) {
      stores.settings.changeSettings(FINISHED_ONBOARDING_SETTINGS);
    }
  }, [database, stores]);

  return useStore(
    stores.settings,
    ({ status, data }) => status === 'ready' && !data.onboardingDone,
  );
}
