import { fireEvent, screen } from '@testing-library/react-native';
import { createHabitDevice, READ, WATER } from '../../../test/support/habitScreens';
import {
  enterText,
  longPressControl,
  pressButton,
  pressHome,
  renderApp,
  runAndSettle,
} from '../../../test/support/renderApp';
import { toEpochMs } from '../../domain/time/timeOfDay';

async function openReadSheet(todayEntry: number | 'skipped' = 3) {
  const { device } = await renderApp(
    createHabitDevice({ [READ.id]: { '2027-01-21': todayEntry } }),
  );
  await longPressControl('button', /^Read, /);
  return device;
}

describe('HabitDaySheet', () => {
  it.each([
    ['Increase Read', '4'],
    ['Decrease Read', '2'],
  ])('applies %s at once', async (buttonName, expectedText) => {
    await openReadSheet();

    await pressButton(buttonName);

    expect(screen.getByLabelText('Count')).toHaveDisplayValue(expectedText);
  });

  it.each([
    ['Complete', 'Read, 8 / 8 pages'],
    ['Skip day', 'Read, Skipped'],
  ])('applies %s and closes', async (buttonName, expectedLabel) => {
    await openReadSheet();

    await pressButton(buttonName);

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Count')).toBeNull();
  });

  it('unskips a skipped day', async () => {
    await openReadSheet('skipped');

    await pressButton('Unskip day');

    expect(screen.getByRole('button', { name: 'Skip day' })).toBeOnTheScreen();
  });

  it('opens from a screen reader action, and shows the volume of water', async () => {
    await renderApp(createHabitDevice({ [WATER.id]: { '2027-01-21': 830 } }));
    const row = screen.getByRole('button', { name: 'Water, 3 / 8 glasses' });

    await runAndSettle(() =>
      fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } }),
    );

    expect(screen.getByText('of 8 glasses · 830 ml logged')).toBeOnTheScreen();
  });

  it('keeps its date past midnight', async () => {
    const device = await openReadSheet();

    await runAndSettle(() => device.clock.advanceTo(toEpochMs('2027-01-22', '00:01')));

    expect(screen.getByText(/^Yesterday · Thursday,? 21 January$/)).toBeOnTheScreen();
  });
});

describe('a typed count', () => {
  it.each(['Save', 'Close sheet', 'Complete'])('is saved by %s', async (buttonName) => {
    await openReadSheet();
    await enterText('Count', '42');

    await pressButton(buttonName);

    expect(screen.getByText('42 / 8 pages')).toBeOnTheScreen();
  });

  it('is saved by a Home press', async () => {
    const device = await openReadSheet();
    await enterText('Count', '42');

    await pressHome(device);

    expect(screen.getByText('42 / 8 pages')).toBeOnTheScreen();
  });

  it('of glasses shows the volume that it would replace', async () => {
    await renderApp(createHabitDevice({ [WATER.id]: { '2027-01-21': 830 } }));
    await longPressControl('button', /^Water, /);

    await enterText('Count', '5');

    expect(screen.getByText('of 8 glasses · 1.25 L, was 830 ml')).toBeOnTheScreen();
  });

  it('is the base of the next step', async () => {
    await openReadSheet();
    await enterText('Count', '42');

    await pressButton('Increase Read');

    expect(screen.getByLabelText('Count')).toHaveDisplayValue('43');
  });

  it.each(['', '2.5', '-1', '10000'])('of "%s" is refused and kept', async (text) => {
    await openReadSheet();
    await enterText('Count', text);

    await pressButton('Save');

    expect(screen.getByText('Choose a whole number from 0 to 9,999.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Count')).toHaveDisplayValue(text);
  });

  it('is reported as not saved if it is invalid when the sheet is dismissed', async () => {
    await openReadSheet();
    await enterText('Count', '2.5');

    await pressButton('Close sheet');

    expect(screen.getByText(/^That count wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByText('3 / 8 pages')).toBeOnTheScreen();
  });
});
