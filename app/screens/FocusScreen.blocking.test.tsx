import { screen } from '@testing-library/react-native';
import { createPausedSession, createRunningSession } from '../../test/fixtures/focus';
import { createBlockingDevice, PHASE_END_MS } from '../../test/support/blocking';
import { renderFocusScreen } from '../../test/support/blockingScreens';
import { pressBack, pressButton, pressControl, runAndSettle } from '../../test/support/renderApp';
import { IDLE_FOCUS_SESSION } from '../domain/focus/focusSession';

describe('blocking on FocusScreen', () => {
  it('blocks in a session that starts after the toggle is switched on', async () => {
    await renderFocusScreen(createBlockingDevice(IDLE_FOCUS_SESSION, { blockEnabled: false }));
    await pressControl('switch', 'Block apps');

    await pressButton('Start focus');

    expect(screen.getByText('1 app blocked')).toBeOnTheScreen();
  });

  it.each([
    ['a pause', createPausedSession(60_000)],
    ['a break', createRunningSession(PHASE_END_MS, { phase: 'break' })],
  ])('shows that nothing is blocked during %s', async (_description, session) => {
    await renderFocusScreen(createBlockingDevice(session));

    expect(screen.getByText('Nothing blocked right now')).toBeOnTheScreen();
  });

  it('does not count a protected app', async () => {
    const device = createBlockingDevice(undefined, { blockedPackages: ['com.example.phone'] });

    await renderFocusScreen(device);

    expect(screen.getByText('No apps blocked')).toBeOnTheScreen();
  });

  it('does not ask for the service while the block list is empty', async () => {
    const device = createBlockingDevice(undefined, { blockedPackages: [] });
    device.permissions.setGranted('accessibility', false);

    await renderFocusScreen(device);

    expect(screen.getByText('No apps blocked')).toBeOnTheScreen();
  });

  it('shows that blocking stopped while the timer continues without the service', async () => {
    const device = createBlockingDevice();
    await renderFocusScreen(device);
    await runAndSettle(() => device.permissions.request('accessibility'));
    device.permissions.setGranted('accessibility', false);

    await pressBack(device);

    expect(screen.getByText(/^Blocking stopped/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});
