import { fireEvent, screen } from '@testing-library/react-native';
import { createTestHabit, createTestWaterHabit, repeatAmount } from '../../test/fixtures/habits';
import {
  createHabitDevice,
  createNumberedHabits,
  listLoggableNames,
  openHabitsScreen,
  READ,
  WATER,
} from '../../test/support/habitScreens';
import { pressButton, pressControl, runAndSettle } from '../../test/support/renderApp';
import { createTestDevice, setTimeZone } from '../../test/support/testDevice';
import { toEpochMs } from '../domain/time/timeOfDay';

const TODAY = '2027-01-21';

describe('logging in the list', () => {
  it('adds one unit', async () => {
    await openHabitsScreen(createHabitDevice({ [WATER.id]: { [TODAY]: 1000 } }));

    await pressButton('Log Water');

    expect(screen.getByText('5 / 8 glasses · 1.25 L')).toBeOnTheScreen();
  });

  it('keeps a habit in its position when it reaches its target', async () => {
    await openHabitsScreen(createHabitDevice({ [WATER.id]: { [TODAY]: 1750 } }));

    await pressButton('Log Water');

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
    expect(listLoggableNames()).toEqual(['Water', 'Read']);
  });

  it('re-renders no other row', async () => {
    await openHabitsScreen();
    // Every render gives an element a new props object.
    const waterProps = screen.getByText('Water').props;
    const readProps = screen.getByText('Read').props;

    await pressButton('Log Water');

    expect(screen.getByText('Water').props).not.toBe(waterProps);
    expect(screen.getByText('Read').props).toBe(readProps);
  });
});

describe('earlier days', () => {
  it('updates the streak as soon as yesterday is corrected', async () => {
    const entries = { ...repeatAmount(8, '2027-01-15', 5), '2027-01-20': 7 };
    await openHabitsScreen(createHabitDevice({ [READ.id]: entries }));
    await pressControl('radio', /^Yesterday/);

    await pressButton('Log Read');

    expect(
      screen.getByRole('button', { name: 'Read, 8 / 8 pages, 6-day streak' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Added a page to Read · Yesterday')).toBeOnTheScreen();
  });

  it('selects 28 March as yesterday at 00:30 after the Berlin DST change', async () => {
    setTimeZone('Europe/Berlin');
    const device = createHabitDevice({ [READ.id]: { '2027-03-28': 3 } });
    device.clock.advanceTo(toEpochMs('2027-03-29', '00:30'));
    await openHabitsScreen(device);

    await pressControl('radio', /^Yesterday/);

    expect(screen.getByText('Sun, 28 Mar')).toBeOnTheScreen();
    expect(screen.getByText('3 / 8 pages')).toBeOnTheScreen();
  });

  it('names the year of a date in an earlier year', async () => {
    const device = createHabitDevice();
    device.clock.advanceTo(toEpochMs('2028-01-01', '09:00'));
    await openHabitsScreen(device);

    await pressControl('radio', /^Yesterday/);

    expect(screen.getByText('Fri, 31 Dec 2027')).toBeOnTheScreen();
  });

  it('returns to today', async () => {
    await openHabitsScreen();
    await pressControl('radio', /^Yesterday/);

    await pressButton('Back to today');

    expect(screen.getByRole('radio', { name: /^Today/ })).toBeChecked();
  });

  it('fills in a day before the first habit started', async () => {
    await openHabitsScreen(createTestDevice());
    await pressControl('radio', /18 January/);

    await pressButton('Log Water');

    expect(screen.getByText('1 / 8 glasses · 250 ml')).toBeOnTheScreen();
  });

  it('names the month that the date selector is scrolled to', async () => {
    await openHabitsScreen();
    const nativeEvent = {
      contentOffset: { x: 30 * 48, y: 0 },
      contentSize: { width: 77 * 48, height: 72 },
      layoutMeasurement: { width: 7 * 48, height: 72 },
    };

    await runAndSettle(() =>
      fireEvent.scroll(screen.getByRole('radio', { name: /^Today/ }), { nativeEvent }),
    );

    expect(screen.getByText('December 2026')).toBeOnTheScreen();
  });
});

describe('midnight', () => {
  it('moves a selection of today to the new day', async () => {
    const device = await openHabitsScreen(createHabitDevice({ [READ.id]: { [TODAY]: 5 } }));

    await runAndSettle(() => device.clock.advanceTo(toEpochMs('2027-01-22', '00:01')));

    expect(screen.getByRole('radio', { name: /^Today.*22 January/ })).toBeChecked();
    expect(screen.getByText('0 / 8 pages')).toBeOnTheScreen();
  });

  it('keeps a selected past date', async () => {
    const device = await openHabitsScreen();
    await pressControl('radio', /^Yesterday/);

    await runAndSettle(() => device.clock.advanceTo(toEpochMs('2027-01-22', '00:01')));

    expect(screen.getByText('Wed, 20 Jan')).toBeOnTheScreen();
  });
});

describe('habits that are not scheduled', () => {
  const habits = [
    createTestWaterHabit({ isPaused: true }),
    READ,
    createTestHabit({ name: 'Call', weekdays: [0] }),
  ];

  it('start collapsed', async () => {
    await openHabitsScreen(createHabitDevice({}, habits));

    expect(listLoggableNames()).toEqual(['Read']);
  });

  it('follow the scheduled ones once expanded', async () => {
    await openHabitsScreen(createHabitDevice({}, habits));

    await pressButton('Not scheduled today · 2');

    expect(listLoggableNames()).toEqual(['Read', 'Water', 'Call']);
  });
});

describe('adding a habit', () => {
  it('shows a new user a prompt instead of statistics', async () => {
    await openHabitsScreen(createTestDevice());

    expect(screen.getByText('A fresh start')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Add a habit of your own/ })).toBeOnTheScreen();
  });

  it('explains the limit at 100 habits', async () => {
    await openHabitsScreen(createHabitDevice({}, createNumberedHabits(100)));

    await pressButton('New habit');

    expect(
      screen.getByText('You can have up to 100 habits. Delete one to add another.'),
    ).toBeOnTheScreen();
  });
});
