import type { ReactElement } from 'react';
import { PermissionStep } from '../components/onboarding/PermissionStep';
import { WelcomeStep } from '../components/onboarding/WelcomeStep';
import { FINISHED_ONBOARDING_SETTINGS } from '../domain/onboarding/onboardingSettings';
import { FIRST_STEP_ID } from '../domain/onboarding/onboardingSteps';
import { useSettings } from '../hooks/useSettings';
import { useRuntime } from '../runtime/runtimeContext';

/** The first launch. Its step is stored, so it survives a restart. */
export function OnboardingScreen(): ReactElement {
  const { changeSettings } = useRuntime().stores.settings;
  const stepId = useSettings((settings) => settings.onboardingStepId);

  function finishOnboarding(): void {
    changeSettings(FINISHED_ONBOARDING_SETTINGS);
  }

  if (stepId === undefined) {
    return <WelcomeStep onStart={() => changeSettings({ onboardingStepId: FIRST_STEP_ID })} />;
  }
  return (
    <PermissionStep
      key={stepId}
      stepId={stepId}
      onChangeStep={(onboardingStepId) => changeSettings({ onboardingStepId })}
      onBackFromFirstStep={() => changeSettings({ onboardingStepId: undefined })}
      onFinish={finishOnboarding}
      onClose={finishOnboarding}
    />
  );
}
