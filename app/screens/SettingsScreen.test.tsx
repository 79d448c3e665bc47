import { screen } from '@testing-library/react-native';
import { createFirstLaunchDevice, returnWithGrant } from '../../test/support/onboarding';
import { pressBack, pressButton, pressControl, renderApp } from '../../test/support/renderApp';
import { createTestDevice } from '../../test/support/testDevice';

async function openSettings(device = createTestDevice()) {
  await renderApp(device);
  await pressButton('Settings');
  return device;
}

describe('On Home', () => {
  it.each([
    ['Habits', 'Log Water'],
    ['Tasks', 'Add a task'],
    ['Focus', 'Start focus'],
  ])('removes the %s widget', async (switchName, buttonName) => {
    await renderApp();
    const widgetButton = screen.getByRole('button', { name: buttonName });
    await pressButton('Settings');

    await pressControl('switch', switchName);

    expect(widgetButton).not.toBeOnTheScreen();
  });

  it('stays reachable through the Drawer without the toolbar', async () => {
    await openSettings();
    await pressControl('switch', 'Shortcut bar');
    await pressButton('Guide');
    await pressButton('Finding apps');
    await pressButton('Open your apps');

    await pressButton(/^Settings.*Tarn/);

    expect(screen.getByRole('switch', { name: 'Shortcut bar' })).not.toBeChecked();
  });
});

describe('Permissions', () => {
  it.each([
    ['Default home app', 'homeRole'],
    ['Notifications', 'notifications'],
    ['Exact alarms', 'exactAlarms'],
    ['Usage access', 'usageAccess'],
  ])('opens the system page for %s', async (name, expectedPage) => {
    const device = await openSettings(createFirstLaunchDevice());

    await pressButton(`Turn on ${name}`);

    expect(device.permissions.getOpenSettingsPage()).toBe(expectedPage);
  });

  it.each([
    ['Turn on Accessibility', 'Only to block apps'],
    ['Turn on Grayscale', 'Set up grayscale'],
    ['Permission won’t turn on?', 'Open Tarn’s App info.'],
  ])('answers "%s" with "%s"', async (buttonName, expectedText) => {
    await openSettings(createFirstLaunchDevice());

    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows a grant on return', async () => {
    const device = await openSettings(createFirstLaunchDevice());
    await pressButton('Turn on Exact alarms');

    await returnWithGrant(device, 'exactAlarms');

    expect(screen.getByRole('button', { name: 'Exact alarms, On' })).toBeOnTheScreen();
    expect(screen.getByText('1 of 6 on')).toBeOnTheScreen();
  });

  it('explains restricted settings after a failed usage access request', async () => {
    const device = await openSettings(createFirstLaunchDevice());
    await pressButton('Turn on Usage access');

    await pressBack(device);

    expect(screen.getByText('Is the setting restricted?')).toBeOnTheScreen();
  });

  it('does not treat turning usage access off as a failure', async () => {
    const device = await openSettings();
    await pressButton('Usage access, On');
    device.permissions.setGranted('usageAccess', false);

    await pressBack(device);

    expect(screen.getByText('5 of 6 on')).toBeOnTheScreen();
    expect(screen.queryByText('Is the setting restricted?')).toBeNull();
  });
});

describe('Run setup again', () => {
  it('starts at step 1 after being left at a later step', async () => {
    await openSettings();
    await pressButton('Run setup again');
    await pressButton('Continue');
    await pressButton('Close');

    await pressButton('Run setup again');

    expect(screen.getByText('Step 1 of 6')).toBeOnTheScreen();
  });

  it('returns to Settings on Back at step 1', async () => {
    const device = await openSettings();
    await pressButton('Run setup again');

    await pressBack(device);

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

it.each(['Use another home app', 'Default home app, On'])(
  'opens the home app chooser from "%s"',
  async (buttonName) => {
    const device = await openSettings();

    await pressButton(buttonName);

    expect(device.permissions.getOpenSettingsPage()).toBe('homeApp');
  },
);

describe('About', () => {
  it('shows the version and the privacy statement', async () => {
    await openSettings();

    await pressButton('About');

    expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
    expect(screen.getByText('Tarn collects no data and shares none.')).toBeOnTheScreen();
  });

  it('shows the text of the font license', async () => {
    await openSettings();
    await pressButton('About');
    await pressButton('Licenses');

    await pressButton('SIL Open Font License 1.1');

    expect(screen.getByText('PERMISSION & CONDITIONS')).toBeOnTheScreen();
  });
});
