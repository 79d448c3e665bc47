import { type ReactElement, useState } from 'react';
import { PermissionStep } from '../components/onboarding/PermissionStep';
import { FIRST_STEP_ID } from '../domain/onboarding/onboardingSteps';
import type { ScreenProps } from '../navigation/routes';

/** Onboarding reopened from Settings. It stores nothing, so it can be left at any step. */
export function OnboardingReviewScreen({
  navigation,
}: ScreenProps<'OnboardingReview'>): ReactElement {
  const [stepId, setStepId] = useState(FIRST_STEP_ID);
  return (
    <PermissionStep
      key={stepId}
      stepId={stepId}
      onChangeStep={setStepId}
      onBackFromFirstStep={navigation.goBack}
      onFinish={navigation.goBack}
      onClose={navigation.goBack}
    />
  );
}
