import { PERMISSION_IDS, type PermissionId } from '../permissions/permission';

/** Onboarding has one step for each permission, identified by the permission's id. */
export const STEP_COUNT = PERMISSION_IDS.length;
export const FIRST_STEP_ID: PermissionId = PERMISSION_IDS[0];

/** Returns the 1-based position of `stepId`. */
export function getStepNumber(stepId: PermissionId): number {
  return PERMISSION_IDS.indexOf(stepId) + 1;
}

export function getNextStepId(stepId: PermissionId): PermissionId | undefined {
  return PERMISSION_IDS[PERMISSION_IDS.indexOf(stepId) + 1];
}

export function getPreviousStepId(stepId: PermissionId): PermissionId | undefined {
  return PERMISSION_IDS[PERMISSION_IDS.indexOf(stepId) - 1];
}
