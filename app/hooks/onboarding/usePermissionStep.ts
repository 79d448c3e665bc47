import type { PermissionId } from '../../domain/permissions/permission';
import { useAppNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/runtimeContext';
import { useIsZenRuleSupported } from '../grayscale/useIsZenRuleSupported';
import { usePermissionRequest } from '../permissions/usePermissionRequest';

/** With `adbOnly`, the phone has no settings page that grants the permission. */
export type StepStatus = 'pending' | 'granted' | 'failed' | 'adbOnly';

interface PermissionStepState {
  status: StepStatus;
  grantPermission(): Promise<void>;
}

export function usePermissionStep(stepId: PermissionId): PermissionStepState {
  const navigation = useAppNavigation();
  const { database } = useRuntime();
  const { isGranted, hasFailed, requestPermission } = usePermissionRequest(stepId);
  const isZenRuleSupported = useIsZenRuleSupported();

  function getStatus(): StepStatus {
    if (isGranted) {
      return 'granted';
    }
    if (stepId === 'grayscale' && !isZenRuleSupported) {
      return 'adbOnly';
    }
    return hasFailed ? 'failed' : 'pending';
  }

  async function grantPermission(): Promise<void> {
    if (stepId === 'accessibility') {
      navigation.navigate('AccessibilityDisclosure');
      return;
    }
    // Granting the home role can restart Tarn, so the current step must be stored first.
    await database.flush();
    await requestPermission();
  }

  return { status: getStatus(), grantPermission };
}
