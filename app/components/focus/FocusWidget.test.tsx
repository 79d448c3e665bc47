import { screen } from '@testing-library/react-native';
import { createFocusDevice } from '../../../test/support/focusRuntime';
import { pressButton, renderApp, runAndSettle } from '../../../test/support/renderApp';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/time/timeOfDay';

async function startFromHome() {
  const { device } = await renderApp(createFocusDevice());
  await pressButton('Start focus');
  return device;
}

describe('FocusWidget', () => {
  it('starts a session in one tap', async () => {
    await startFromHome();

    expect(screen.getByText('Work · 25:00 left')).toBeOnTheScreen();
    expect(screen.getByText('Round 1 of 4 · 1 blocked')).toBeOnTheScreen();
  });

  it('pauses the session', async () => {
    const device = await startFromHome();
    await runAndSettle(() => device.clock.advance(1000));

    await pressButton('Pause');

    expect(screen.getByText('Paused · 24:59 left')).toBeOnTheScreen();
  });

  it('starts the break after work has finished', async () => {
    const device = await startFromHome();
    await runAndSettle(() => device.clock.advance(25 * MS_PER_MINUTE));

    await pressButton('Start break');

    expect(screen.getByText('Break · 5:00 left')).toBeOnTheScreen();
  });

  it('shows a phase that ended while the phone was off, as does the bell', async () => {
    const device = await startFromHome();
    device.reboot(MS_PER_HOUR);

    await renderApp(device);

    expect(screen.getByText('Work finished')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '1 item needs attention' })).toBeOnTheScreen();
  });

  it('does not tick while Focus covers Home', async () => {
    const device = await startFromHome();
    await pressButton(/^Work · 25:00 left/);

    await runAndSettle(() => device.clock.advance(5000));

    expect(screen.getByRole('timer')).toHaveAccessibleName('24:55 left');
    expect(
      screen.getByText('Work · 25:00 left', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});
