import { screen } from '@testing-library/react-native';
import { AMERICAN_LOCALE } from '../../test/fakes/fakeLocalization';
import {
  createTestHabit,
  createTestLogs,
  createTestWaterHabit,
  repeatAmount,
} from '../../test/fixtures/habits';
import { enterText, pressButton, renderApp, runAndSettle } from '../../test/support/renderApp';
import { seedHabits } from '../../test/support/seedHabits';
import { createTestDevice } from '../../test/support/testDevice';

async function renderDetail(habit, entries = {}, deviceOptions = {}) {
  const device = createTestDevice(deviceOptions);
  seedHabits(device, [habit], createTestLogs({ [habit.id]: entries }));
  const { stores } = (await renderApp(device)).runtime;
  await runAndSettle(() =>
    stores.launchRequest.submitRequest({ type: 'habit', habitId: habit.id }),
  );
  return { device, stores };
}

describe('today’s progress', () => {
  it.each([
    ['Add a page to Read', '3 / 5'],
    ['Remove a page from Read', '1 / 5'],
    ['Complete today', '5 / 5'],
  ])('after "%s" shows %s', async (buttonName, expectedText) => {
    await renderDetail(createTestHabit({ dailyTarget: 5 }), { '2027-01-21': 2 });

    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the next reminder', async () => {
    await renderDetail(createTestHabit({ reminderTimes: ['09:00', '15:00', '18:00'] }));

    expect(screen.getByText('Next at 15:00')).toBeOnTheScreen();
  });

  it('resumes a paused habit', async () => {
    await renderDetail(createTestHabit({ isPaused: true }));

    await pressButton('Resume Read');

    expect(screen.getByText('1 page to go')).toBeOnTheScreen();
  });
});

describe('history', () => {
  it('shows a prompt instead of statistics for a new habit', async () => {
    await renderDetail(createTestHabit({ startDate: '2027-01-21', dailyTarget: 5 }), {
      '2027-01-21': 1,
    });

    expect(screen.getByRole('heading', { name: 'Start your streak' })).toBeOnTheScreen();
    expect(screen.queryByText('Current streak')).toBeNull();
  });

  it('restores the streak when yesterday is completed from the calendar', async () => {
    await renderDetail(createTestHabit({ dailyTarget: 8 }), {
      ...repeatAmount(8, '2027-01-15', 5),
      '2027-01-20': 7,
    });

    await pressButton(/20 January, partly done/);
    await pressButton('Complete');

    expect(screen.getByLabelText('Current streak, 6 days')).toBeOnTheScreen();
  });

  it('fills in a day of the month before the habit started', async () => {
    await renderDetail(createTestHabit({ dailyTarget: 8 }));
    await pressButton('Previous month');

    await pressButton(/30 December, before you started/);
    await pressButton('Complete');

    expect(screen.getByLabelText('All time, 8 pages')).toBeOnTheScreen();
  });

  it('opens a day from its bar in the chart', async () => {
    await renderDetail(createTestHabit({ dailyTarget: 8 }), { '2027-01-20': 7 });

    await pressButton('Yesterday, 7 pages');

    expect(screen.getByText(/^Yesterday · /)).toBeOnTheScreen();
  });

  it('pages the year grid back to an earlier year', async () => {
    await renderDetail(
      createTestHabit({ startDate: '2025-12-01' }),
      repeatAmount(1, '2025-12-01', 40),
    );
    await pressButton('Previous year');

    await pressButton('Previous year');

    expect(screen.getByLabelText('2025, 31 days on target')).toBeOnTheScreen();
  });

  it('offers no earlier year for less than a year of history', async () => {
    await renderDetail(createTestHabit(), { '2027-01-20': 1 });

    expect(screen.queryByRole('button', { name: 'Previous year' })).toBeNull();
  });

  it.each([/22 January/, 'Next month'])('disables the future control %s', async (name) => {
    await renderDetail(createTestHabit());

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('explains that a deleted habit no longer exists', async () => {
    const habit = createTestHabit();
    const { stores } = await renderDetail(habit);

    await runAndSettle(() => stores.habitActions.deleteHabit(habit.id));

    expect(screen.getByRole('heading', { name: 'This habit isn’t here' })).toBeOnTheScreen();
  });
});

describe('water volume', () => {
  it.each([
    [{}, 'Add a glass · 250 ml', '1.25 of 2 L'],
    [{ locale: AMERICAN_LOCALE }, 'Add a glass · 8.5 fl oz', '42 of 68 fl oz'],
  ])('logs a glass in the unit of %j', async (deviceOptions, buttonName, expectedText) => {
    await renderDetail(createTestWaterHabit(), { '2027-01-21': 1000 }, deviceOptions);

    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('logs a can', async () => {
    await renderDetail(createTestWaterHabit());
    await pressButton('Other amount');

    await pressButton('Can, 330 ml');

    expect(screen.getByText('0.33 of 2 L')).toBeOnTheScreen();
  });

  it.each([
    ['600', '0.6 of 2 L'],
    ['9000', 'Enter an amount between 10 and 5,000 ml.'],
  ])('answers the typed volume %s with "%s"', async (text, expectedText) => {
    await renderDetail(createTestWaterHabit());
    await pressButton('Other amount');
    await enterText('Amount in ml', text);

    await pressButton('Add amount');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('water reminders', () => {
  it('sets the default times in one tap', async () => {
    await renderDetail(createTestWaterHabit());

    await pressButton('Remind me through the day');

    expect(screen.getByText('6 reminders set, from 09:00 to 19:00')).toBeOnTheScreen();
    expect(screen.getByText('Next at 15:00')).toBeOnTheScreen();
  });

  it('requests a missing notification permission, and shows that reminders need it', async () => {
    const { device } = await renderDetail(createTestWaterHabit(), {}, { grantedPermissionIds: [] });

    await pressButton('Remind me through the day');

    expect(device.permissions.getOpenSettingsPage()).toBe('notifications');
    expect(
      screen.getByText('Reminders saved. They’ll show once notifications are on.'),
    ).toBeOnTheScreen();
  });
});
