import { appBlockerModule } from '../../../modules/app-blocker';
import type { ForegroundWatcher } from '../ForegroundWatcher';
import type { AndroidPermission } from './androidPermissions';

export const androidForegroundWatcher: ForegroundWatcher = {
  setBlockingPolicy: (policy) =>
    policy === null
      ? appBlockerModule.clearPolicy()
      : appBlockerModule.setPolicy(policy.blockedPackages, policy.blockUntilEpochMs),
  listProtectedPackages: () => appBlockerModule.listProtectedPackages(),
  consumeBlockRequest: () => appBlockerModule.consumeBlockRequest(),
};

export const accessibilityPermission: AndroidPermission = {
  isGranted: () => appBlockerModule.isServiceAvailable(),
  request: () => appBlockerModule.openAccessibilitySettings(),
};
