import { createRunningSession } from '../../test/fixtures/focus';
import {
  CLIPS_PACKAGE_NAME,
  createBlockingDevice,
  PHASE_END_MS,
  tryOpenPackage,
} from '../../test/support/blocking';
import { startRuntime } from '../../test/support/testDevice';

const BLOCK_REQUEST = { type: 'blockedApp', packageName: 'com.example.clips' };

function getPendingRequest({ stores }) {
  return stores.launchRequest.getState().pendingRequest;
}

describe('a block request', () => {
  it('takes precedence over the Home press that delivers it', async () => {
    const device = createBlockingDevice();
    const runtime = await startRuntime(device);

    tryOpenPackage(device, CLIPS_PACKAGE_NAME);

    expect(getPendingRequest(runtime)).toEqual(BLOCK_REQUEST);
  });

  it('arrives without a Home press while Tarn is not the home app', async () => {
    const device = createBlockingDevice();
    device.permissions.setGranted('homeRole', false);
    const runtime = await startRuntime(device);

    tryOpenPackage(device, CLIPS_PACKAGE_NAME);

    expect(getPendingRequest(runtime)).toEqual(BLOCK_REQUEST);
  });

  it.each([
    [200, BLOCK_REQUEST],
    [1000, { type: 'home' }],
  ])('followed by a Home press after %d ms results in %j', async (delayMs, expectedRequest) => {
    const device = createBlockingDevice();
    const runtime = await startRuntime(device);
    tryOpenPackage(device, CLIPS_PACKAGE_NAME);
    device.clock.advance(delayMs);

    device.systemNavigation.pressHome();

    expect(getPendingRequest(runtime)).toEqual(expectedRequest);
  });

  it('is consumed on a cold start', async () => {
    const device = createBlockingDevice();
    await startRuntime(device);
    device.killProcess();
    tryOpenPackage(device, CLIPS_PACKAGE_NAME);

    const runtime = await startRuntime(device);

    expect(getPendingRequest(runtime)).toEqual(BLOCK_REQUEST);
  });

  it('is not repeated at the next start', async () => {
    const device = createBlockingDevice();
    await startRuntime(device);
    tryOpenPackage(device, CLIPS_PACKAGE_NAME);

    const runtime = await startRuntime(device);

    expect(getPendingRequest(runtime)).toBeNull();
  });

  it('is made when work starts from the notification over a blocked app', async () => {
    const device = createBlockingDevice(createRunningSession(PHASE_END_MS, { phase: 'break' }));
    const runtime = await startRuntime(device);
    tryOpenPackage(device, CLIPS_PACKAGE_NAME);
    device.clock.advanceTo(PHASE_END_MS);
    await runtime.waitUntilIdle();
    const [notification] = device.notifier.getShade();

    await device.notifier.tapAction(notification.id, notification.actions[0].id);

    expect(getPendingRequest(runtime)).toEqual(BLOCK_REQUEST);
  });

  it('is made each time that an app is reopened within 2 seconds', async () => {
    const device = createBlockingDevice();
    const { stores } = await startRuntime(device);

    for (let attempt = 0; attempt < 5; attempt += 1) {
      tryOpenPackage(device, CLIPS_PACKAGE_NAME);
      device.clock.advance(400);
    }

    expect(stores.launchRequest.getState()).toEqual({
      pendingRequest: BLOCK_REQUEST,
      requestCount: 5,
    });
  });
});
