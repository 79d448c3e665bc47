import type { BlockingPolicy } from '../../app/domain/blocking/blockingPolicy';
import type { ForegroundWatcher } from '../../app/services/ForegroundWatcher';
import { SETTINGS_PACKAGE_NAME } from './fakePermissions';
import type { FakeSystem } from './fakeSystem';
import { TARN_PACKAGE_NAME } from './fakeWindowManager';

const PROTECTED_PACKAGES = [TARN_PACKAGE_NAME, SETTINGS_PACKAGE_NAME, 'com.example.phone'];
const REQUEST_TIMEOUT_MS = 30_000;

/** Like the service, it keeps its policy and still blocks while JavaScript is not running. */
export interface FakeForegroundWatcher extends ForegroundWatcher {
  /** Returns the policy that was last set, even if its deadline has passed. */
  getPolicy(): BlockingPolicy | null;
}

export function createFakeForegroundWatcher(system: FakeSystem): FakeForegroundWatcher {
  const { clock, permissions, windowManager } = system;
  let policy: BlockingPolicy | null = null;
  let blockUntilElapsedMs = 0;
  let pendingBlockedPackage: string | null = null;
  let requestExpiresAtElapsedMs = 0;

  function shouldBlockPackage(packageName: string): boolean {
    return (
      policy !== null &&
      policy.blockedPackages.includes(packageName) &&
      !PROTECTED_PACKAGES.includes(packageName) &&
      clock.getNowMs() < policy.blockUntilEpochMs &&
      clock.getElapsedMs() < blockUntilElapsedMs
    );
  }

  function enforcePolicy(): void {
    const packageName = windowManager.getForegroundPackage();
    if (!permissions.hasPermission('accessibility') || !shouldBlockPackage(packageName)) {
      return;
    }
    pendingBlockedPackage = packageName;
    requestExpiresAtElapsedMs = clock.getElapsedMs() + REQUEST_TIMEOUT_MS;
    if (permissions.hasPermission('homeRole')) {
      windowManager.pressHome();
    } else {
      windowManager.setForegroundPackage(TARN_PACKAGE_NAME);
    }
  }

  windowManager.addForegroundObserver(enforcePolicy);

  return {
    async setBlockingPolicy(nextPolicy) {
      policy = nextPolicy;
      if (policy !== null) {
        blockUntilElapsedMs = clock.getElapsedMs() + policy.blockUntilEpochMs - clock.getNowMs();
        enforcePolicy();
      }
    },
    listProtectedPackages: () => [...PROTECTED_PACKAGES],
    consumeBlockRequest() {
      const packageName = pendingBlockedPackage;
      pendingBlockedPackage = null;
      return clock.getElapsedMs() < requestExpiresAtElapsedMs ? packageName : null;
    },
    getPolicy: () => policy,
  };
}
