import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../test/fixtures/apps';
import { pressButton, pressControl } from '../../test/support/renderApp';
import { seedCollection } from '../../test/support/testDevice';
import { createUsageDevice, getHeading, openWellbeing } from '../../test/support/wellbeingScreen';
import { RENAMED_APPS_COLLECTION } from '../storage/collections';

describe('WellbeingScreen totals', () => {
  it('gives an app its duration, launch count and share', async () => {
    await openWellbeing();

    expect(screen.getByLabelText('Clips, 1 h, 50%, 1 open')).toBeOnTheScreen();
  });

  it('lists the remaining apps on request, an uninstalled one included', async () => {
    await openWellbeing();

    await pressButton('Show all 4 apps');

    expect(screen.getByLabelText('Chess, 6 min, 5%, 1 open')).toBeOnTheScreen();
  });

  it('uses the name that the user gave an app', async () => {
    const device = createUsageDevice();
    seedCollection(device, RENAMED_APPS_COLLECTION, [createTestApp('Clips', { label: 'Videos' })]);

    await openWellbeing(device);

    expect(screen.getByLabelText('Videos, 1 h, 50%, 1 open')).toBeOnTheScreen();
  });

  it('narrows the list to a tapped bar', async () => {
    await openWellbeing();

    await pressButton('10:00 to 11:00, 30 min');

    expect(screen.getByLabelText(/1 open/)).toHaveAccessibleName('Mail, 30 min, 100%, 1 open');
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

  it.each([
    ['Previous hour', '1 h'],
    ['Next hour', '24 min'],
  ])('moves the selection with "%s"', async (buttonName, expectedTotal) => {
    await openWellbeing();
    await pressButton('10:00 to 11:00, 30 min');

    await pressButton(buttonName);

    expect(getHeading(expectedTotal)).toBeOnTheScreen();
  });

  it('does not move the selection into the future', async () => {
    await openWellbeing();

    await pressButton('14:00 to 15:00, 0 min');

    expect(screen.getByRole('button', { name: 'Next hour' })).toBeDisabled();
  });

  it('clears the selection on another tab', async () => {
    await openWellbeing();
    await pressButton('00:00 to 01:00, 0 min');

    await pressControl('tab', 'Week');

    expect(getHeading('5 h')).toBeOnTheScreen();
  });

  it('marks the days of the week that the system no longer holds', async () => {
    await openWellbeing();

    await pressControl('tab', 'Week');

    expect(screen.getAllByText('No data')).toHaveLength(2);
  });

  it('shows which part of the month the launch counts cover', async () => {
    await openWellbeing();

    await pressControl('tab', 'Month');

    expect(screen.getByLabelText('Clips, 13 h, 100%, 1 open since 17 Jan')).toBeOnTheScreen();
  });

  it('shows no launch count for a week without events', async () => {
    await openWellbeing();
    await pressControl('tab', 'Month');

    await pressButton('9 Jan to 16 Jan, 8 h');

    expect(screen.getByLabelText('Clips, 8 h, 100%')).toBeOnTheScreen();
  });
});
