import { screen } from '@testing-library/react-native';
import { createTestHabit, createTestLogs, repeatAmount } from '../../test/fixtures/habits';
import {
  listCustomHabits,
  openHabitEditor,
  openNewHabitEditor,
  renderHabitEditor,
  renderNewHabitEditor,
} from '../../test/support/habitEditor';
import { listDeliveryTimes } from '../../test/support/reminders';
import {
  enterText,
  pressBack,
  pressButton,
  pressHome,
  renderApp,
  runAndSettle,
} from '../../test/support/renderApp';
import { seedHabits } from '../../test/support/seedHabits';
import { advanceClockTo, createTestDevice } from '../../test/support/testDevice';
import { getHabitLogCollection } from '../storage/collections';

async function renderWithUnsavedName() {
  const app = await renderNewHabitEditor();
  await enterText('Name', 'Piano');
  return app;
}

describe('leaving the editor', () => {
  it('closes without a confirmation when nothing changed', async () => {
    await renderNewHabitEditor();

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'New habit' })).toBeOnTheScreen();
  });

  it.each([
    ['Close', () => pressButton('Close')],
    ['Cancel', () => pressButton('Cancel')],
    ['Back', (device) => pressBack(device)],
  ])('asks before %s discards changes', async (_name, leaveEditor) => {
    const { device } = await renderWithUnsavedName();

    await leaveEditor(device);

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  it('keeps the input on "Keep editing"', async () => {
    await renderWithUnsavedName();
    await pressButton('Cancel');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Piano');
  });

  it('closes without saving on "Discard"', async () => {
    const { runtime } = await renderWithUnsavedName();
    await pressButton('Cancel');

    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'New habit' })).toBeOnTheScreen();
    expect(listCustomHabits(runtime)).toEqual([]);
  });
});

describe('a Home press with unsaved changes', () => {
  it('returns to Home without a confirmation', async () => {
    const { device } = await renderWithUnsavedName();

    await pressHome(device);

    expect(screen.getByRole('button', { name: 'Apps' })).toBeOnTheScreen();
  });

  it('restores the draft when the editor is next opened', async () => {
    const { device } = await renderWithUnsavedName();
    await pressHome(device);

    await openNewHabitEditor();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Piano');
  });

  it('does not restore a draft again after "Start over"', async () => {
    const { device } = await renderWithUnsavedName();
    await pressHome(device);
    await openNewHabitEditor();
    await pressButton('Start over');
    await pressHome(device);

    await openNewHabitEditor();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  it('does not restore the draft in the editor of another habit', async () => {
    const { device } = await renderHabitEditor(createTestHabit());
    await enterText('Name', 'Read more');
    await pressHome(device);

    await openNewHabitEditor();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  it('keeps reminders that were saved after the draft was cached', async () => {
    const habit = createTestHabit();
    const { device, runtime } = await renderHabitEditor(habit);
    await enterText('Name', 'Read more');
    await pressHome(device);
    await runAndSettle(() => runtime.stores.habitActions.setReminderTimes(habit.id, ['18:00']));
    await openHabitEditor(runtime, habit);

    await pressButton('Save habit');

    expect(listCustomHabits(runtime)).toMatchObject([
      { name: 'Read more', reminderTimes: ['18:00'] },
    ]);
  });
});

describe('pausing', () => {
  it.each([
    [/^Pause habit/, false, []],
    [/^Resume habit/, true, ['2027-01-21 18:00']],
  ])('%s applies to reminders at once', async (buttonName, isPaused, expectedDeliveries) => {
    const { device } = await renderHabitEditor(
      createTestHabit({ reminderTimes: ['18:00'], isPaused }),
    );
    await pressButton(buttonName);

    await runAndSettle(() => advanceClockTo(device, '2027-01-21', '18:01'));

    expect(listDeliveryTimes(device)).toEqual(expectedDeliveries);
  });

  it('stays paused when the draft is saved afterward', async () => {
    const { runtime } = await renderHabitEditor(createTestHabit());
    await pressButton(/^Pause habit/);

    await pressButton('Save habit');

    expect(listCustomHabits(runtime)[0].revisions.at(-1).isPaused).toBe(true);
  });
});

describe('deleting', () => {
  it.each([
    [0, /no history yet/],
    [1, /1 day of history/],
    [40, /40 days of history/],
  ])('names a history of %i days in the confirmation', async (dayCount, expectedText) => {
    const habit = createTestHabit({ startDate: '2026-12-01' });
    await renderHabitEditor(habit, repeatAmount(1, '2026-12-01', dayCount));

    await pressButton('Delete habit');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('refuses while a month of history is unreadable', async () => {
    const habit = createTestHabit({ startDate: '2026-06-01' });
    const device = createTestDevice();
    seedHabits(device, [habit], createTestLogs({ [habit.id]: { '2026-06-01': 1 } }));
    device.keyValueStorage.failNextRead(getHabitLogCollection('2026-06').key);
    const { runtime } = await renderApp(device);
    await openHabitEditor(runtime, habit);

    await pressButton('Delete habit');

    expect(screen.getByText(/so nothing was changed/)).toBeOnTheScreen();
  });

  it('keeps the habit on "Keep"', async () => {
    const { runtime } = await renderHabitEditor(createTestHabit());
    await pressButton('Delete habit');

    await pressButton('Keep');

    expect(listCustomHabits(runtime)).toHaveLength(1);
  });

  it('returns to the screen beneath the detail, even with unsaved changes', async () => {
    const { runtime } = await renderHabitEditor(createTestHabit());
    await enterText('Name', 'Read more');
    await pressButton('Delete habit');

    await pressButton('Delete');

    expect(listCustomHabits(runtime)).toEqual([]);
    expect(screen.getByRole('button', { name: 'Apps' })).toBeOnTheScreen();
  });
});
