import { screen } from '@testing-library/react-native';
import { createGrayscaleDevice } from '../../../test/support/grayscale';
import {
  confirmPicker,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../test/support/renderApp';

async function openCard({ schedule = {}, isGranted = true, isZenRuleSupported = true } = {}) {
  const device = createGrayscaleDevice('2027-01-21T14:00Z', schedule);
  device.permissions.setGranted('usageAccess', false);
  device.permissions.setGranted('grayscale', isGranted);
  device.grayscale.setZenRuleSupported(isZenRuleSupported);
  await renderApp(device);
  await pressButton('Wellbeing');
  return device;
}

describe('the manual switch', () => {
  it('shows when color returns', async () => {
    await openCard();

    await pressControl('switch', 'Grayscale');

    expect(screen.getByText('Turns off tomorrow at 07:00')).toBeOnTheScreen();
  });

  it('stays off and shows the error if the system refuses', async () => {
    const device = await openCard();
    device.grayscale.setRefusing(true);

    await pressControl('switch', 'Grayscale');

    expect(screen.getByRole('switch', { name: 'Grayscale' })).not.toBeChecked();
    expect(screen.getByText('Your phone did not let Tarn turn grayscale on.')).toBeOnTheScreen();
  });

  it('promises no change without the permission', async () => {
    await openCard({ isGranted: false });

    expect(screen.queryByText(/^Turns on/)).toBeNull();
    expect(screen.getByText('Paused until grayscale is set up')).toBeOnTheScreen();
  });
});

describe('the schedule', () => {
  it('is enabled by its switch', async () => {
    await openCard({ schedule: { enabled: false } });

    await pressControl('switch', 'Schedule');

    expect(screen.getByText('Turns on today at 22:00')).toBeOnTheScreen();
  });

  it('offers no editing while it is off', async () => {
    await openCard();

    await pressControl('switch', 'Schedule');

    expect(screen.queryByRole('button', { name: 'Edit schedule' })).toBeNull();
  });

  it('shows an edit once it is saved', async () => {
    const device = await openCard({ schedule: { days: [5] } });
    await pressButton('Edit schedule');
    await pressButton(/^Start/);
    await confirmPicker(device, '21:30');
    await pressControl('checkbox', 'Saturday');

    await pressButton('Save');

    expect(screen.getByText('21:30 to 07:00, Fri, Sat')).toBeOnTheScreen();
  });

  it('refuses an end that equals the start', async () => {
    const device = await openCard();
    await pressButton('Edit schedule');
    await pressButton(/^End/);

    await confirmPicker(device, '22:00');

    expect(screen.getByText('Choose an end that differs from the start.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('refuses an empty set of days', async () => {
    await openCard({ schedule: { days: [5] } });
    await pressButton('Edit schedule');

    await pressControl('checkbox', 'Friday');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('the setup sheet', () => {
  it('opens the system grant screen on Android 15', async () => {
    const device = await openCard({ isGranted: false });
    await pressButton('Set up grayscale');

    await pressButton('Open settings');

    expect(device.permissions.getOpenSettingsPage()).toBe('grayscale');
  });

  it('offers no grant screen before Android 15', async () => {
    await openCard({ isGranted: false, isZenRuleSupported: false });

    await pressButton('Set up grayscale');

    expect(screen.queryByRole('button', { name: 'Open settings' })).toBeNull();
  });

  it('copies the adb command', async () => {
    const device = await openCard({ isGranted: false });
    await pressButton('Set up grayscale');

    await pressButton('Copy command');

    expect(device.clipboard.copiedTexts).toEqual([
      'adb shell pm grant app.tarn.launcher android.permission.WRITE_SECURE_SETTINGS',
    ]);
  });

  it('detects an adb grant without a resume', async () => {
    const device = await openCard({ isGranted: false, isZenRuleSupported: false });
    await pressButton('Set up grayscale');
    device.permissions.setGranted('grayscale', true);

    await runAndSettle(() => device.clock.advance(2000));

    expect(screen.getByText('Grayscale is ready')).toBeOnTheScreen();
  });
});
