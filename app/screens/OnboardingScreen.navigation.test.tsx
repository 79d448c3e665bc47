import { screen } from '@testing-library/react-native';
import { createFirstLaunchDevice, renderOnboardingStep } from '../../test/support/onboarding';
import {
  renderAppFromStorage,
  pressBack,
  pressButton,
  renderApp,
  runAndSettle,
} from '../../test/support/renderApp';

describe('the stored step', () => {
  it('is resumed after a restart', async () => {
    const { device } = await renderOnboardingStep('notifications');
    await pressButton('Skip');

    await renderAppFromStorage(device);

    expect(screen.getByText('Step 3 of 6')).toBeOnTheScreen();
  });

  it.each([
    [0, null],
    [500, 'homeRole'],
  ])(
    'delays the home role request: %i ms into a 500 ms write, the open page is %s',
    async (elapsedMs, expectedPage) => {
      const { device } = await renderAppFromStorage(createFirstLaunchDevice());
      device.keyValueStorage.setWriteDelay(500);
      await pressButton('Get started');
      await pressButton('Grant');

      await runAndSettle(() => device.clock.advance(elapsedMs));

      expect(device.permissions.getOpenSettingsPage()).toBe(expectedPage);
    },
  );

  it('does not prevent the request when the disk is full', async () => {
    const { device } = await renderAppFromStorage(createFirstLaunchDevice());
    device.keyValueStorage.setDiskFull(true);
    await pressButton('Get started');

    await pressButton('Grant');

    expect(device.permissions.getOpenSettingsPage()).toBe('homeRole');
  });
});

describe('system navigation', () => {
  it.each([
    ['exactAlarms', 'pressBack', 'Step 2 of 6'],
    ['homeRole', 'pressBack', 'Welcome to Tarn'],
    ['exactAlarms', 'pressHome', 'Step 3 of 6'],
  ])('at the %s step, %s shows "%s"', async (stepId, method, expectedText) => {
    const device = createFirstLaunchDevice();
    device.permissions.setGranted('homeRole', true);
    await renderOnboardingStep(stepId, device);

    await runAndSettle(device.systemNavigation[method]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the step when Back closes the accessibility disclosure', async () => {
    const { device } = await renderOnboardingStep('accessibility');
    await pressButton('Grant');

    await pressBack(device);

    expect(screen.getByText('Step 5 of 6')).toBeOnTheScreen();
  });
});

describe('the root screen', () => {
  it('becomes Onboarding when onboardingDone turns false under Settings', async () => {
    const { runtime } = await renderApp();
    await pressButton('Settings');

    await runAndSettle(() => runtime.stores.settings.changeSettings({ onboardingDone: false }));

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  it('is Home when the settings cannot be read', async () => {
    const device = createFirstLaunchDevice();
    device.keyValueStorage.failNextRead('settings');

    await renderAppFromStorage(device);

    expect(screen.getByRole('button', { name: 'Apps' })).toBeOnTheScreen();
    expect(screen.queryByText('Welcome home')).toBeNull();
  });

  it.each([
    ['truncated', '{"schemaVersion":1,"da'],
    ['from a newer version', '{"schemaVersion":99,"data":{}}'],
  ])('is Home when the settings are %s', async (_, rawValue) => {
    const device = createFirstLaunchDevice();
    device.keyValueStorage.valuesByKey.set('settings', rawValue);

    await renderAppFromStorage(device);

    expect(screen.getByRole('button', { name: 'Apps' })).toBeOnTheScreen();
  });
});

describe('the gesture hint', () => {
  it('follows the last step', async () => {
    await renderOnboardingStep('grayscale');

    await pressButton('Skip');

    expect(screen.getByText('Welcome home')).toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    const { device } = await renderOnboardingStep('grayscale');
    await pressButton('Skip');
    await pressButton('Got it');

    await renderAppFromStorage(device);

    expect(screen.getByRole('button', { name: 'Apps' })).toBeOnTheScreen();
    expect(screen.queryByText('Welcome home')).toBeNull();
  });
});
