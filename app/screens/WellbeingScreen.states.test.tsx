import { screen } from '@testing-library/react-native';
import { pressBack, pressButton, pressControl, runAndSettle } from '../../test/support/renderApp';
import { createUsageDevice, getHeading, openWellbeing } from '../../test/support/wellbeingScreen';

async function openWithDelay(delayMs: number) {
  const device = createUsageDevice();
  device.usageSource.delayNextQuery(delayMs);
  return openWellbeing(device);
}

async function openAccessSettings() {
  const device = createUsageDevice();
  device.permissions.setGranted('usageAccess', false);
  await openWellbeing(device);
  await pressButton('Grant usage access');
  return device;
}

describe('WellbeingScreen states', () => {
  it('shows a skeleton until the reply arrives', async () => {
    await openWithDelay(1000);

    expect(screen.getByRole('progressbar', { name: 'Loading screen time' })).toBeOnTheScreen();
  });

  it('never shows a slow reply on another tab', async () => {
    const device = await openWithDelay(1000);
    await pressControl('tab', 'Week');

    await runAndSettle(() => device.clock.advance(1000));

    expect(getHeading('5 h')).toBeOnTheScreen();
  });

  it.each([
    { elapsedMs: 5000, heading: 'No usage yet' },
    { elapsedMs: 8000, heading: '2 h' },
  ])('shows "$heading" $elapsedMs ms into a query of 8 s', async ({ elapsedMs, heading }) => {
    const device = await openWithDelay(8000);

    await runAndSettle(() => device.clock.advance(elapsedMs));

    expect(getHeading(heading)).toBeOnTheScreen();
  });

  it('starts an empty day at midnight', async () => {
    const device = await openWellbeing();

    await runAndSettle(() => device.clock.advanceTo(Date.parse('2027-01-22T00:01Z')));

    expect(getHeading('No usage yet')).toBeOnTheScreen();
  });

  it('recovers from a failed query with Retry', async () => {
    const device = createUsageDevice();
    device.usageSource.failNextQuery();
    await openWellbeing(device);

    await pressButton('Retry');

    expect(getHeading('2 h')).toBeOnTheScreen();
  });

  it('shows the usage on return from granting access', async () => {
    const device = await openAccessSettings();
    device.permissions.setGranted('usageAccess', true);

    await pressBack(device);

    expect(getHeading('2 h')).toBeOnTheScreen();
  });

  it('explains restricted settings on return without access', async () => {
    const device = await openAccessSettings();

    await pressBack(device);

    expect(screen.getByText('Usage access is still off.')).toBeOnTheScreen();
    expect(screen.getByText(/Allow restricted settings/)).toBeOnTheScreen();
  });
});
