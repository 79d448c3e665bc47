import { screen } from '@testing-library/react-native';
import {
  createFirstLaunchDevice,
  renderOnboardingStep,
  returnWithGrant,
} from '../../test/support/onboarding';
import { pressBack, pressButton, runAndSettle } from '../../test/support/renderApp';

const RESTRICTED_HELP_TITLE = 'Is the setting restricted?';

describe.each([
  ['homeRole', 'Tarn is your home app.', /not your home app yet/],
  ['notifications', 'Notifications are on.', /Notifications are still off/],
  ['exactAlarms', 'Exact alarms are on.', /Exact alarms are still off/],
  ['usageAccess', 'Usage access is on.', /Usage access is still off/],
  ['grayscale', /Grayscale is ready/, /Grayscale is not allowed yet/],
])('the %s step', (stepId, grantedText, failedText) => {
  it('opens its system page', async () => {
    const { device } = await renderOnboardingStep(stepId);

    await pressButton('Grant');

    expect(device.permissions.getOpenSettingsPage()).toBe(stepId);
  });

  it('confirms a grant on return', async () => {
    const { device } = await renderOnboardingStep(stepId);
    await pressButton('Grant');

    await returnWithGrant(device, stepId);

    expect(screen.getByText(grantedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Grant' })).toBeNull();
  });

  it('can still be skipped after a return without the grant', async () => {
    const { device } = await renderOnboardingStep(stepId);
    await pressButton('Grant');

    await pressBack(device);

    expect(screen.getByText(failedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
  });
});

it.each([
  ['homeRole', 0],
  ['accessibility', 1],
  ['grayscale', 1],
])('gives the %s step %i Optional tags', async (stepId, expectedCount) => {
  await renderOnboardingStep(stepId);

  expect(screen.queryAllByText('Optional')).toHaveLength(expectedCount);
});

describe('usage access', () => {
  it('explains restricted settings after a failed try', async () => {
    const { device } = await renderOnboardingStep('usageAccess');
    await pressButton('Grant');

    await pressBack(device);

    expect(screen.getByText(RESTRICTED_HELP_TITLE)).toBeOnTheScreen();
  });

  it('reports no failure while the status is still being read', async () => {
    const { device } = await renderOnboardingStep('usageAccess');
    await pressButton('Grant');
    device.permissions.isGranted = () => new Promise(() => {});

    await pressBack(device);

    expect(screen.queryByText(RESTRICTED_HELP_TITLE)).toBeNull();
  });
});

describe('accessibility', () => {
  it('shows the disclosure before any system page', async () => {
    const { device } = await renderOnboardingStep('accessibility');

    await pressButton('Grant');

    expect(screen.getByText('What it never does')).toBeOnTheScreen();
    expect(device.permissions.getOpenSettingsPage()).toBeNull();
  });

  it('returns to the step once the service is on', async () => {
    const { device } = await renderOnboardingStep('accessibility');
    await pressButton('Grant');
    await pressButton('Agree');

    await returnWithGrant(device, 'accessibility');

    expect(screen.getByText('The accessibility service is on.')).toBeOnTheScreen();
  });

  it('explains restricted settings after a failed try', async () => {
    const { device } = await renderOnboardingStep('accessibility');
    await pressButton('Grant');
    await pressButton('Agree');

    await pressBack(device);

    expect(screen.getByText(RESTRICTED_HELP_TITLE)).toBeOnTheScreen();
  });
});

describe('grayscale before Android 15', () => {
  function renderOnAndroid14() {
    const device = createFirstLaunchDevice();
    device.grayscale.setZenRuleSupported(false);
    return renderOnboardingStep('grayscale', device);
  }

  it('shows the adb command instead of Grant', async () => {
    await renderOnAndroid14();

    expect(screen.getByText(/WRITE_SECURE_SETTINGS/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Grant' })).toBeNull();
  });

  it('detects an adb grant without a resume', async () => {
    const { device } = await renderOnAndroid14();
    device.permissions.setGranted('grayscale', true);

    await runAndSettle(() => device.clock.advance(2000));

    expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
  });
});

it('opens Home when setup is closed', async () => {
  await renderOnboardingStep('notifications');

  await pressButton('Close');

  expect(screen.getByText('Welcome home')).toBeOnTheScreen();
});
