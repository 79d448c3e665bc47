import { screen } from '@testing-library/react-native';
import {
  CLIPS_PACKAGE_NAME,
  createBlockingDevice,
  PHASE_END_MS,
  tryOpenPackage,
} from '../../test/support/blocking';
import { pressButton, renderApp, runAndSettle } from '../../test/support/renderApp';
import { startRuntime } from '../../test/support/testDevice';

/** Opens Clips while JavaScript is dead, so that the service starts Tarn. */
async function renderBlockScreen(device = createBlockingDevice()) {
  await startRuntime(device);
  device.killProcess();
  tryOpenPackage(device, CLIPS_PACKAGE_NAME);
  return renderApp(device);
}

describe('BlockedAppScreen', () => {
  it('shows when the app opens again', async () => {
    await renderBlockScreen();

    expect(screen.getByText(/It opens again at 14:33\./)).toBeOnTheScreen();
  });

  it('counts down', async () => {
    const { device } = await renderBlockScreen();

    await runAndSettle(() => device.clock.advance(61_000));

    expect(screen.getByRole('timer', { name: '23:59 left' })).toBeOnTheScreen();
  });

  it('appears without a name when the app list cannot be read', async () => {
    const device = createBlockingDevice();
    device.installedApps.setListFailing(true);

    await renderBlockScreen(device);

    expect(screen.getByRole('heading', { name: 'That app can wait' })).toBeOnTheScreen();
  });

  it('returns to Home on Back to home', async () => {
    await renderBlockScreen();

    await pressButton('Back to home');

    expect(screen.getByRole('button', { name: 'Apps' })).toBeOnTheScreen();
  });

  it('shows that the round is finished when the phase ends', async () => {
    const { device } = await renderBlockScreen();

    await runAndSettle(() => device.clock.advanceTo(PHASE_END_MS));

    expect(screen.getByRole('heading', { name: 'Clips is available' })).toBeOnTheScreen();
    expect(screen.getByText('You finished this round of work.')).toBeOnTheScreen();
  });

  it('opens the app once the session has been stopped', async () => {
    const { device, runtime } = await renderBlockScreen();
    await runAndSettle(runtime.stores.focusSession.stopSession);

    await pressButton('Open app');

    expect(device.systemNavigation.getForegroundPackage()).toBe('com.example.clips');
  });
});
