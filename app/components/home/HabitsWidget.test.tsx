import { screen } from '@testing-library/react-native';
import { createTestWaterHabit } from '../../../test/fixtures/habits';
import {
  createHabitDevice,
  createNumberedHabits,
  listLoggableNames,
  WATER,
} from '../../../test/support/habitScreens';
import { pressButton, renderApp, runAndSettle } from '../../../test/support/renderApp';
import { toEpochMs } from '../../domain/time/timeOfDay';

const HINT_NAME = 'Remind me through the day';

function renderHome(glassCount = 0) {
  return renderApp(createHabitDevice({ [WATER.id]: { '2027-01-21': glassCount * 250 } }));
}

describe('logging on Home', () => {
  it.each([
    [0, '1 / 8 glasses', 'light'],
    [7, '8 / 8 glasses', 'success'],
    [8, '9 / 8 glasses', 'light'],
  ])(
    'takes %i glasses to %s with a %s haptic',
    async (glassCount, expectedText, expectedEffect) => {
      const { device } = await renderHome(glassCount);

      await pressButton('Log Water');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(device.haptics.playedEffects).toEqual([expectedEffect]);
    },
  );

  it('undoes the last log', async () => {
    await renderHome(5);
    await pressButton('Log Water');

    await pressButton('Undo');

    expect(screen.getByText('5 / 8 glasses')).toBeOnTheScreen();
  });

  it('re-renders no other row', async () => {
    await renderHome();
    // Every render gives an element a new props object.
    const readProps = screen.getByText('Read').props;

    await pressButton('Log Water');

    expect(screen.getByText('Read').props).toBe(readProps);
  });

  it.each([
    ['visible', true],
    ['in the background', false],
  ])('starts the new day at zero after midnight passed while %s', async (_, isActive) => {
    const { device } = await renderHome(5);

    await runAndSettle(() => {
      device.lifecycle.setActive(isActive);
      device.clock.advanceTo(toEpochMs('2027-01-22', '00:01'));
      device.lifecycle.setActive(true);
    });

    expect(screen.getByText('0 / 8 glasses')).toBeOnTheScreen();
  });

  it('logs for the new day after midnight', async () => {
    const { device } = await renderHome(5);
    await runAndSettle(() => device.clock.advanceTo(toEpochMs('2027-01-22', '00:01')));

    await pressButton('Log Water');

    expect(screen.getByText('1 / 8 glasses')).toBeOnTheScreen();
  });
});

describe('rows', () => {
  it('stay in order when a habit is finished', async () => {
    await renderHome(7);

    await pressButton('Log Water');

    expect(listLoggableNames()).toEqual(['Water', 'Read']);
  });

  it('put unfinished habits first once Home regains focus', async () => {
    await renderHome(7);
    await pressButton('Log Water');
    await pressButton('Habits');

    await pressButton('Back');

    expect(listLoggableNames()).toEqual(['Read', 'Water']);
  });

  it('end with the number of habits that did not fit', async () => {
    await renderApp(createHabitDevice({}, createNumberedHabits(10)));

    expect(listLoggableNames()).toHaveLength(7);
    expect(screen.getByRole('button', { name: '+3 more' })).toBeOnTheScreen();
  });

  it('give way to ring buttons that log in one tap', async () => {
    await renderApp(createHabitDevice({}, createNumberedHabits(5)));

    await pressButton('Log Habit 5');

    expect(screen.getByHintText('1 / 1 page')).toHaveAccessibleName('Log Habit 5');
  });

  it('give way to a message when nothing is scheduled', async () => {
    await renderApp(createHabitDevice({}, [createTestWaterHabit({ isPaused: true })]));

    expect(screen.getByText('No habits scheduled today')).toBeOnTheScreen();
  });
});

describe('the water reminder hint', () => {
  it('appears beside Undo after the first glass', async () => {
    await renderHome();

    await pressButton('Log Water');

    expect(screen.getByRole('button', { name: HINT_NAME })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('sets reminders in one tap', async () => {
    await renderHome();
    await pressButton('Log Water');

    await pressButton(HINT_NAME);

    expect(screen.getByText(/reminders set/)).toBeOnTheScreen();
  });

  it('disappears after 12 s', async () => {
    const { device } = await renderHome();
    await pressButton('Log Water');

    await runAndSettle(() => device.clock.advance(12_000));

    expect(screen.queryByText(HINT_NAME)).toBeNull();
  });

  it('appears only once', async () => {
    const { device } = await renderHome();
    await pressButton('Log Water');
    await renderApp(device);

    await pressButton('Log Water');

    expect(screen.queryByText(HINT_NAME)).toBeNull();
  });

  it('does not appear for another habit', async () => {
    await renderHome();

    await pressButton('Log Read');

    expect(screen.queryByText(HINT_NAME)).toBeNull();
  });

  it('does not appear if water has reminders', async () => {
    await renderApp(createHabitDevice({}, [createTestWaterHabit({ reminderTimes: ['18:00'] })]));

    await pressButton('Log Water');

    expect(screen.queryByText(HINT_NAME)).toBeNull();
  });
});
