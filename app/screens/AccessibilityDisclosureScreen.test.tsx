import { screen } from '@testing-library/react-native';
import { renderFocusScreen } from '../../test/support/blockingScreens';
import { pressBack, pressButton, runAndSettle } from '../../test/support/renderApp';
import { createTestDevice } from '../../test/support/testDevice';

async function openDisclosure() {
  const device = createTestDevice();
  device.permissions.setGranted('accessibility', false);
  await renderFocusScreen(device);
  await pressButton('Turn on the accessibility service');
  return device;
}

describe('AccessibilityDisclosureScreen', () => {
  it('opens the system settings on Agree', async () => {
    const device = await openDisclosure();

    await pressButton('Agree');

    expect(device.permissions.getOpenSettingsPage()).toBe('accessibility');
  });

  it.each(['No thanks', 'Back'])('leaves blocking disabled on %s', async (label) => {
    const device = await openDisclosure();

    await pressButton(label);

    expect(device.permissions.getOpenSettingsPage()).toBeNull();
    expect(screen.getByRole('switch', { name: 'Block apps' })).toBeDisabled();
  });

  it('navigates back once the service is on', async () => {
    const device = await openDisclosure();
    await pressButton('Agree');
    device.permissions.setGranted('accessibility', true);

    await pressBack(device);

    expect(screen.getByRole('switch', { name: 'Block apps' })).toBeEnabled();
  });

  it('explains restricted settings after a failed attempt', async () => {
    const device = await openDisclosure();
    await pressButton('Agree');

    await pressBack(device);

    expect(screen.getByText(/Allow restricted settings/)).toBeOnTheScreen();
  });

  it('opens App info from that explanation', async () => {
    const device = await openDisclosure();
    await pressButton('Agree');
    await pressBack(device);

    await pressButton('Open App info');

    expect(device.permissions.getOpenSettingsPage()).toBe('appInfo');
  });

  it('offers to turn off a service that was turned on elsewhere', async () => {
    const device = await openDisclosure();
    await runAndSettle(() => device.permissions.request('accessibility'));
    device.permissions.setGranted('accessibility', true);

    await pressBack(device);

    expect(screen.getByRole('button', { name: 'Turn off in Settings' })).toBeOnTheScreen();
  });
});
