import { fireEvent, screen } from '@testing-library/react-native';
import {
  createHabitDevice,
  createNumberedHabits,
  listLoggableNames,
  openHabitsScreen,
} from '../../test/support/habitScreens';
import { enterText, pressButton, renderApp, runAndSettle } from '../../test/support/renderApp';

async function openOrderScreen(habitCount = 3) {
  const device = await openHabitsScreen(createHabitDevice({}, createNumberedHabits(habitCount)));
  await pressButton('Reorder habits');
  return device;
}

describe('HabitOrderScreen', () => {
  it('gives Home the new order, also after a restart', async () => {
    const device = await openOrderScreen();
    await pressButton('Move Habit 3, 3 of 3');
    await pressButton('Move to top');

    await renderApp(device);

    expect(listLoggableNames()).toEqual(['Habit 3', 'Water', 'Habit 2']);
  });

  it('moves a habit to a typed position among 100', async () => {
    await openOrderScreen(100);
    await pressButton('Move Water, 1 of 100');
    await enterText('Position', '73');

    await pressButton('Move');

    expect(screen.getByLabelText('Move Water, 73 of 100')).toBeOnTheScreen();
  });

  it.each(['0', '4', ''])('refuses position "%s"', async (text) => {
    await openOrderScreen();
    await pressButton('Move Water, 1 of 3');
    await enterText('Position', text);

    await pressButton('Move');

    expect(screen.getByText('Choose a position between 1 and 3.')).toBeOnTheScreen();
  });

  it.each([
    ['moveUp', 'Move Habit 2, 1 of 3'],
    ['moveDown', 'Move Habit 2, 3 of 3'],
  ])('applies the screen reader action %s', async (actionName, expectedLabel) => {
    await openOrderScreen();
    const row = screen.getByRole('button', { name: 'Move Habit 2, 2 of 3' });

    await runAndSettle(() =>
      fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }),
    );

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  it('undoes a move', async () => {
    await openOrderScreen();
    await pressButton('Move Water, 1 of 3');
    await pressButton('Move to bottom');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Move Water, 1 of 3' })).toBeOnTheScreen();
  });
});
