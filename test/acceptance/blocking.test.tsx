import { screen } from '@testing-library/react-native';
import { IDLE_FOCUS_SESSION } from '../../app/domain/focus/focusSession';
import {
  CLIPS_PACKAGE_NAME,
  createBlockingDevice,
  PHASE_END_MS,
  tryOpenPackage,
} from '../support/blocking';
import { pressButton, renderApp, runAndSettle } from '../support/renderApp';

async function startWorkPhase() {
  const { device } = await renderApp(createBlockingDevice(IDLE_FOCUS_SESSION));
  await pressButton('Start focus');
  return device;
}

describe('blocking', () => {
  it('Acceptance check 4: a blocked app shows the block screen during work', async () => {
    const device = await startWorkPhase();

    await runAndSettle(() => tryOpenPackage(device, CLIPS_PACKAGE_NAME));

    expect(device.systemNavigation.getForegroundPackage()).toBe('app.tarn.launcher');
    expect(screen.getByRole('heading', { name: 'Clips can wait' })).toBeOnTheScreen();
  });

  it('Acceptance check 5: a blocked app opens normally during a break', async () => {
    const device = await startWorkPhase();
    await runAndSettle(() => device.clock.advanceTo(PHASE_END_MS));
    await pressButton('Start break');

    await runAndSettle(() => tryOpenPackage(device, CLIPS_PACKAGE_NAME));

    expect(device.systemNavigation.getForegroundPackage()).toBe('com.example.clips');
  });
});
