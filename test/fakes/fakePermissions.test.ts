import { createTestDevice } from '../support/testDevice';

describe('a request for the grayscale permission', () => {
  it('opens its settings page from Android 15', async () => {
    const { permissions } = createTestDevice();

    await permissions.request('grayscale');

    expect(permissions.getOpenSettingsPage()).toBe('grayscale');
  });

  it('rejects before Android 15', async () => {
    const { grayscale, permissions } = createTestDevice();
    grayscale.setZenRuleSupported(false);

    const request = permissions.request('grayscale');

    await expect(request).rejects.toThrow('The device has no settings page for grayscale');
  });
});
