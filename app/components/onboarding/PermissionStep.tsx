import type { ReactElement } from 'react';
import {
  getNextStepId,
  getPreviousStepId,
  getStepNumber,
} from '../../domain/onboarding/onboardingSteps';
import type { PermissionId } from '../../domain/permissions/permission';
import { useBackPress } from '../../hooks/onboarding/useBackPress';
import { usePermissionStep } from '../../hooks/onboarding/usePermissionStep';
import { Screen } from '../common/Screen';
import { StepBody } from './StepBody';
import { StepFooter } from './StepFooter';
import { StepHeader } from './StepHeader';

interface PermissionStepProps {
  /** Also pass it as `key`: the result of a request belongs to one step. */
  stepId: PermissionId;
  onChangeStep(stepId: PermissionId): void;
  onBackFromFirstStep(): void;
  onFinish(): void;
  /** Adds a Close button. */
  onClose?(): void;
}

export function PermissionStep({
  stepId,
  onChangeStep,
  onBackFromFirstStep,
  onFinish,
  onClose,
}: PermissionStepProps): ReactElement {
  const { status, grantPermission } = usePermissionStep(stepId);
  const previousStepId = getPreviousStepId(stepId);
  const nextStepId = getNextStepId(stepId);
  const handleBack = previousStepId ? () => onChangeStep(previousStepId) : onBackFromFirstStep;
  const handleNext = nextStepId ? () => onChangeStep(nextStepId) : onFinish;
  useBackPress(handleBack);

  return (
    <Screen
      header={
        <StepHeader stepNumber={getStepNumber(stepId)} onBack={handleBack} onClose={onClose} />
      }
      footer={
        <StepFooter stepId={stepId} status={status} onGrant={grantPermission} onNext={handleNext} />
      }
    >
      <StepBody stepId={stepId} status={status} />
    </Screen>
  );
}
