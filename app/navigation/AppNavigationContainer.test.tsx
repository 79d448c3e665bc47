import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, runAndSettle } from '../../test/support/renderApp';
import { createTestDevice } from '../../test/support/testDevice';

describe('system navigation', () => {
  it.each(['pressHome', 'pressBack'])('returns from the Drawer to Home on %s', async (method) => {
    const { device } = await renderApp();
    await pressButton('Apps');

    await runAndSettle(device.systemNavigation[method]);

    expect(screen.getByRole('button', { name: 'Apps' })).toBeOnTheScreen();
  });

  it('consumes Back on Home while Tarn is the home app', async () => {
    const { device } = await renderApp();

    const wasConsumed = device.systemNavigation.pressBack();

    expect(wasConsumed).toBe(true);
  });

  it('leaves Back on Home to Android while Tarn is not the home app', async () => {
    const { device } = await renderApp(createTestDevice({ grantedPermissionIds: [] }));

    const wasConsumed = device.systemNavigation.pressBack();

    expect(wasConsumed).toBe(false);
  });
});
