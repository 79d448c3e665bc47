import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../test/fixtures/apps';
import { createSessionEvents, createTestBucket } from '../../test/fixtures/usage';
import { pressButton, pressControl, renderApp, runAndSettle } from '../../test/support/renderApp';
import { createTestDevice, seedCollection } from '../../test/support/testDevice';
import { RENAMED_APPS_COLLECTION } from '../storage/collections';

function createUsageDevice() {
  const device = createTestDevice();
  device.usageSource.setHistory(() => ({
    events: [
      ...createSessionEvents('com.example.maps', '2027-01-17 10:00', '2027-01-17 13:00'),
      ...createSessionEvents('com.example.clips', '09:00', '10:00'),
      ...createSessionEvents('com.example.mail', '10:00', '10:30'),
      ...createSessionEvents('com.example.camera', '11:00', '11:24'),
      ...createSessionEvents('com.chess.android', '12:00', '12:06'),
    ],
    buckets: [
      createTestBucket('com.example.clips', '2027-01-09 03:00', 480),
      createTestBucket('com.example.clips', '2027-01-16 03:00', 300),
    ],
  }));
  return device;
}

async function openWellbeing(device = createUsageDevice()) {
  await renderApp(device);
  await pressButton('Wellbeing');
  return device;
}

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

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

describe('WellbeingScreen totals', () => {
  it('gives an app its duration, launch count and share', async () => {
    await openWellbeing();

    expect(screen.getByLabelText('Clips, 1 h, 1 open, 50%')).toBeOnTheScreen();
  });

  it('lists the remaining apps on request, an uninstalled one included', async () => {
    await openWellbeing();

    await pressButton('Show all 4 apps');

    expect(screen.getByLabelText('Chess, 6 min, 1 open, 5%')).toBeOnTheScreen();
  });

  it('uses the name that the user gave an app', async () => {
    const device = createUsageDevice();
    seedCollection(device, RENAMED_APPS_COLLECTION, [createTestApp('Clips', { label: 'Videos' })]);

    await openWellbeing(device);

    expect(screen.getByLabelText('Videos, 1 h, 1 open, 50%')).toBeOnTheScreen();
  });

  it('narrows the list to a tapped bar', async () => {
    await openWellbeing();

    await pressButton('10:00 to 11:00, 30 min');

    expect(screen.getByLabelText(/1 open/)).toHaveAccessibleName('Mail, 30 min, 1 open, 100%');
  });

  it.each(['Show whole day', '10:00 to 11:00, 30 min, selected'])(
    'returns to the whole day with "%s"',
    async (buttonName) => {
      await openWellbeing();
      await pressButton('10:00 to 11:00, 30 min');

      await pressButton(buttonName);

      expect(getHeading('2 h')).toBeOnTheScreen();
    },
  );

  it('marks the days of the week that the system no longer holds', async () => {
    await openWellbeing();

    await pressControl('tab', 'Week');

    expect(screen.getAllByText('No data')).toHaveLength(2);
  });

  it('says which part of the month the launch counts cover', async () => {
    await openWellbeing();

    await pressControl('tab', 'Month');

    expect(screen.getByText(/^Opens are counted from 17 Jan\./)).toBeOnTheScreen();
  });

  it('shows no launch count for a week without events', async () => {
    await openWellbeing();
    await pressControl('tab', 'Month');

    await pressButton('9 Jan to 16 Jan, 8 h');

    expect(screen.getByLabelText('Clips, 8 h, 100%')).toBeOnTheScreen();
  });
});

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

    await runAndSettle(() => device.systemNavigation.pressBack());

    expect(getHeading('2 h')).toBeOnTheScreen();
  });

  it('explains restricted settings on return without access', async () => {
    const device = await openAccessSettings();

    await runAndSettle(() => device.systemNavigation.pressBack());

    expect(screen.getByText(/Allow restricted settings/)).toBeOnTheScreen();
  });
});
