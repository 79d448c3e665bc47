import type { PermissionId } from '../../app/domain/permissions/permission';
import { DEFAULT_SETTINGS } from '../../app/domain/settings/settings';
import { SETTINGS_COLLECTION } from '../../app/storage/collections';
import type { FakeDevice } from '../fakes/fakeDevice';
import { pressBack, renderAppFromStorage } from './renderApp';
import { createTestDevice, seedCollection } from './testDevice';

export function createFirstLaunchDevice() {
  return createTestDevice({ grantedPermissionIds: [] });
}

export function renderOnboardingStep(
  onboardingStepId: PermissionId,
  device = createFirstLaunchDevice(),
) {
  seedCollection(device, SETTINGS_COLLECTION, { ...DEFAULT_SETTINGS, onboardingStepId });
  return renderAppFromStorage(device);
}

/** Grants `permissionId` on the open system settings page, then returns to Tarn. */
export async function returnWithGrant(device: FakeDevice, permissionId: PermissionId) {
  device.permissions.setGranted(permissionId, true);
  await pressBack(device);
}
