import { fireEvent, screen } from '@testing-library/react-native';
import { createTestHabit, createTestWaterHabit } from '../../test/fixtures/habits';
import {
  listCustomHabits,
  renderHabitEditor,
  renderNewHabitEditor,
} from '../../test/support/habitEditor';
import { enterText, pressButton, pressControl, runAndSettle } from '../../test/support/renderApp';

const TARGET_ERROR = 'Choose a target between 1 and 100.';

describe('creating a habit', () => {
  it('saves every field', async () => {
    const { runtime } = await renderNewHabitEditor();
    await enterText('Name', 'Piano');
    await pressButton('Increase Amount');
    await enterText('Unit', 'songs');
    await pressControl('checkbox', 'Sunday');
    await pressControl('radio', 'Color teal');
    await pressControl('radio', 'Music icon');

    await pressButton('Save habit');

    expect(listCustomHabits(runtime)).toMatchObject([
      {
        name: 'Piano',
        unit: 'songs',
        colorId: 'teal',
        iconId: 'musical-notes',
        revisions: [{ dailyTarget: 2, weekdays: [1, 2, 3, 4, 5, 6] }],
      },
    ]);
  });

  it('fills the fields from a template', async () => {
    await renderNewHabitEditor();

    await pressControl('radio', 'Meditate');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Meditate');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('10');
    expect(screen.getByLabelText('Unit')).toHaveDisplayValue('minutes');
  });

  it.each(['👨‍👩‍👧', 'ق'])('stores a name of 40 times %s whole', async (character) => {
    const { runtime } = await renderNewHabitEditor();
    await enterText('Name', character.repeat(40));

    await pressButton('Save habit');

    expect(listCustomHabits(runtime)).toMatchObject([{ name: character.repeat(40) }]);
  });

  it('creates one habit on a double tap', async () => {
    const { runtime } = await renderNewHabitEditor();
    await enterText('Name', 'Piano');
    const saveButton = screen.getByRole('button', { name: 'Save habit' });

    await runAndSettle(() => {
      fireEvent.press(saveButton, { nativeEvent: {} });
      fireEvent.press(saveButton, { nativeEvent: {} });
    });

    expect(listCustomHabits(runtime)).toHaveLength(1);
  });

  it('shows a refused save and keeps the input', async () => {
    const { runtime } = await renderNewHabitEditor();
    await enterText('Name', 'Piano');
    const habits = Array.from({ length: 100 }, () => createTestHabit({ isPaused: true }));
    await runAndSettle(() => runtime.stores.habits.update(() => habits));

    await pressButton('Save habit');

    expect(
      screen.getByText('You can have up to 100 habits. Delete one to add another.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Piano');
  });
});

describe('validation', () => {
  it.each(['0', '101', '2.5', ''])('refuses the target "%s" and keeps the input', async (text) => {
    await renderNewHabitEditor();
    await enterText('Name', 'Piano');
    await enterText('Amount', text);

    await pressButton('Save habit');

    expect(screen.getByRole('alert')).toHaveTextContent(TARGET_ERROR);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Piano');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(text);
  });

  it('refuses a name of spaces only', async () => {
    await renderNewHabitEditor();
    await enterText('Name', '   ');

    await pressButton('Save habit');

    expect(screen.getByRole('alert')).toHaveTextContent('Give your habit a name.');
  });

  it('removes an error once its field is valid', async () => {
    await renderNewHabitEditor();
    await pressButton('Save habit');

    await enterText('Name', 'Piano');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('editing a habit', () => {
  it('applies a new target from today', async () => {
    const { runtime } = await renderHabitEditor(createTestHabit({ dailyTarget: 6 }));
    await enterText('Amount', '8');

    await pressButton('Save habit');

    expect(listCustomHabits(runtime)[0].revisions).toMatchObject([
      { effectiveDate: '2027-01-01', dailyTarget: 6 },
      { effectiveDate: '2027-01-21', dailyTarget: 8 },
    ]);
  });
});

describe('editing water', () => {
  it('shows the daily volume of a new glass size', async () => {
    await renderHabitEditor(createTestWaterHabit());

    await enterText('Glass size', '400');

    expect(screen.getByText('3.2 L')).toBeOnTheScreen();
  });

  it.each(['49', '1001'])('refuses a glass of %s ml', async (text) => {
    await renderHabitEditor(createTestWaterHabit());
    await enterText('Glass size', text);

    await pressButton('Save habit');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Choose a glass size between 50 and 1,000 ml.',
    );
  });

  it.each([
    ['Decrease Glass size', '8'],
    ['Increase Glass size', '9'],
  ])('"%s" steps 8.5 fl oz to %s', async (buttonName, expectedText) => {
    await renderHabitEditor(createTestWaterHabit());
    await pressControl('tab', 'fl oz');

    await pressButton(buttonName);

    expect(screen.getByLabelText('Glass size')).toHaveDisplayValue(expectedText);
  });

  it('saves the volume unit without changing the glass size', async () => {
    const { runtime } = await renderHabitEditor(createTestWaterHabit());
    await pressControl('tab', 'fl oz');

    await pressButton('Save habit');

    expect(runtime.stores.settings.getState().data.volumeUnit).toBe('flOz');
    expect(runtime.stores.habits.getState().data[0].revisions).toMatchObject([
      { amountPerUnit: 250 },
    ]);
  });

  it('offers Pause but no Delete', async () => {
    await renderHabitEditor(createTestWaterHabit());

    expect(screen.getByRole('button', { name: /^Pause habit/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete habit' })).toBeNull();
  });
});
