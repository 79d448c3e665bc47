import { createTestDevice } from '../support/testDevice';

const BLOCKED_PACKAGE_NAME = 'com.example.clips';

describe('consumeBlockRequest', () => {
  it.each([
    [29_999, BLOCKED_PACKAGE_NAME],
    [30_000, null],
  ])('after %d ms returns %s', async (delayMs, expectedPackageName) => {
    const { clock, foregroundWatcher, permissions, systemNavigation } = createTestDevice();
    permissions.setGranted('accessibility', true);
    await foregroundWatcher.setBlockingPolicy({
      blockedPackages: [BLOCKED_PACKAGE_NAME],
      blockUntilEpochMs: clock.getNowMs() + 60_000,
    });
    systemNavigation.setForegroundPackage(BLOCKED_PACKAGE_NAME);
    clock.advance(delayMs);

    const packageName = foregroundWatcher.consumeBlockRequest();

    expect(packageName).toBe(expectedPackageName);
  });
});
