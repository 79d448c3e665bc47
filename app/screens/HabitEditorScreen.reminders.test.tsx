import { screen } from '@testing-library/react-native';
import { createTestHabit } from '../../test/fixtures/habits';
import {
  listCustomHabits,
  renderHabitEditor,
  renderNewHabitEditor,
} from '../../test/support/habitEditor';
import { confirmPicker, enterText, pressButton } from '../../test/support/renderApp';
import { seedHabits } from '../../test/support/seedHabits';
import { createTestDevice } from '../../test/support/testDevice';

const TEN_TIMES = Array.from({ length: 10 }, (_, index) => `${10 + index}:00`);

async function addReminder(device, time) {
  await pressButton('Add a time');
  await confirmPicker(device, time);
}

function listShownTimes() {
  return screen.queryAllByText(/^\d\d:\d\d$/).map((text) => text.props.children);
}

describe('reminder times', () => {
  it('adds a time in chronological order', async () => {
    const { device } = await renderHabitEditor(createTestHabit({ reminderTimes: ['18:00'] }));

    await addReminder(device, '07:30');

    expect(listShownTimes()).toEqual(['07:30', '18:00']);
    expect(screen.getByText('2 of 10')).toBeOnTheScreen();
  });

  it('changes a time', async () => {
    const { device } = await renderHabitEditor(createTestHabit({ reminderTimes: ['18:00'] }));
    await pressButton('Change 18:00 reminder');

    await confirmPicker(device, '19:15');

    expect(listShownTimes()).toEqual(['19:15']);
  });

  it('removes a time', async () => {
    await renderHabitEditor(createTestHabit({ reminderTimes: ['09:00', '18:00'] }));

    await pressButton('Remove 09:00 reminder');

    expect(listShownTimes()).toEqual(['18:00']);
  });

  it('merges a duplicate and shows a message', async () => {
    const { device } = await renderHabitEditor(createTestHabit({ reminderTimes: ['18:00'] }));

    await addReminder(device, '18:00');

    expect(listShownTimes()).toEqual(['18:00']);
    expect(screen.getByText('Merged with your 18:00 reminder.')).toBeOnTheScreen();
  });

  it('refuses an eleventh time before opening the picker', async () => {
    const { device } = await renderHabitEditor(createTestHabit({ reminderTimes: TEN_TIMES }));

    await pressButton('Add a time');

    expect(screen.getByText('A habit can have up to 10 reminders.')).toBeOnTheScreen();
    expect(device.getOpenPickerDialog()).toBeNull();
  });

  it('refuses a time when other habits have 400', async () => {
    const device = createTestDevice();
    seedHabits(
      device,
      Array.from({ length: 40 }, () =>
        createTestHabit({ reminderTimes: TEN_TIMES, isPaused: true }),
      ),
    );
    await renderNewHabitEditor(device);

    await pressButton('Add a time');

    expect(screen.getByText(/up to 400 reminders across all habits/)).toBeOnTheScreen();
  });
});

describe('Spread over the day', () => {
  it('replaces the times with evenly spaced ones', async () => {
    const { device } = await renderHabitEditor(createTestHabit({ reminderTimes: ['22:00'] }));
    await pressButton('Spread over the day');
    await pressButton(/^Last time/);
    await confirmPicker(device, '17:00');
    await enterText('How many', '3');

    await pressButton('Use these times');

    expect(listShownTimes()).toEqual(['09:00', '13:00', '17:00']);
  });

  it.each(['1', '11'])('refuses the count %s', async (text) => {
    await renderNewHabitEditor();
    await pressButton('Spread over the day');

    await enterText('How many', text);

    expect(screen.getByRole('alert')).toHaveTextContent('Choose between 2 and 10 reminders.');
    expect(screen.getByRole('button', { name: 'Use these times' })).toBeDisabled();
  });

  it('refuses a last time equal to the first', async () => {
    const { device } = await renderNewHabitEditor();
    await pressButton('Spread over the day');
    await pressButton(/^Last time/);

    await confirmPicker(device, '09:00');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a time other than the first.');
  });
});

describe('without permissions', () => {
  function renderWithoutPermissions() {
    return renderNewHabitEditor(createTestDevice({ grantedPermissionIds: ['homeRole'] }));
  }

  it('requests notifications when the first reminder is added', async () => {
    const { device } = await renderWithoutPermissions();

    await addReminder(device, '09:00');

    expect(device.permissions.getOpenSettingsPage()).toBe('notifications');
  });

  it('shows only the notifications notice', async () => {
    const { device } = await renderWithoutPermissions();

    await addReminder(device, '09:00');

    expect(screen.getByText(/reminders will not appear/)).toBeOnTheScreen();
    expect(screen.queryByText(/reminders may arrive late/)).toBeNull();
  });

  it('says that reminders may arrive late once notifications are on', async () => {
    const device = createTestDevice({ grantedPermissionIds: ['homeRole', 'notifications'] });
    await renderNewHabitEditor(device);

    await addReminder(device, '09:00');

    expect(screen.getByText(/reminders may arrive late/)).toBeOnTheScreen();
  });

  it('saves the habit with its reminder', async () => {
    const { device, runtime } = await renderWithoutPermissions();
    await enterText('Name', 'Piano');
    await addReminder(device, '09:00');

    await pressButton('Save habit');

    expect(listCustomHabits(runtime)).toMatchObject([{ reminderTimes: ['09:00'] }]);
  });
});
