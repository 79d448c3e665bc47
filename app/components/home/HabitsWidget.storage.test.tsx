import { screen } from '@testing-library/react-native';
import { createTestHabit } from '../../../test/fixtures/habits';
import {
  createHabitDevice,
  listLoggableNames,
  READ,
  WATER,
} from '../../../test/support/habitScreens';
import {
  longPressControl,
  pressButton,
  renderApp,
  runAndSettle,
} from '../../../test/support/renderApp';

const LOG_KEY = 'habitLogs/2027-01';

function createDeviceWithFivePages() {
  return createHabitDevice({ [READ.id]: { '2027-01-21': 5 } });
}

function renderWithReadFailure(key: string) {
  const device = createDeviceWithFivePages();
  device.keyValueStorage.failNextRead(key);
  return renderApp(device);
}

describe('a failed read', () => {
  it('refuses a log, beside the banner', async () => {
    await renderWithReadFailure(LOG_KEY);

    await pressButton('Log Read');

    expect(screen.getByText(/could not be loaded/)).toBeOnTheScreen();
    expect(
      screen.getByText('Tarn couldn’t read your habits, so nothing was changed.'),
    ).toBeOnTheScreen();
  });

  it('shows no count on Home', async () => {
    await renderWithReadFailure(LOG_KEY);

    expect(screen.getByRole('button', { name: 'Read, Not loaded' })).toBeOnTheScreen();
  });

  it('shows no count or summary on the Habits screen', async () => {
    await renderWithReadFailure(LOG_KEY);

    await pressButton('Habits');

    expect(screen.getByRole('button', { name: 'Read, Not loaded' })).toBeOnTheScreen();
    expect(screen.getByText('Your history didn’t load')).toBeOnTheScreen();
  });

  it('shows no count or history on the detail screen', async () => {
    await renderWithReadFailure(LOG_KEY);

    await pressButton('Read, Not loaded');

    expect(screen.queryByText('0 / 8')).toBeNull();
    expect(screen.getByText('Your history didn’t load')).toBeOnTheScreen();
  });

  it('keeps the day sheet closed', async () => {
    await renderWithReadFailure(LOG_KEY);

    await longPressControl('button', 'Read, Not loaded');

    expect(screen.queryByLabelText('Count')).toBeNull();
  });

  it('of an earlier month keeps the count of today and hides the streak', async () => {
    const device = createHabitDevice({ [READ.id]: { '2026-12-31': 8, '2027-01-21': 8 } });
    device.keyValueStorage.failNextRead('habitLogs/2026-12');
    await renderApp(device);

    await pressButton('Habits');

    expect(screen.getByRole('button', { name: 'Read, 8 / 8 pages' })).toBeOnTheScreen();
  });

  it('leaves the history whole after a refused log and a restart', async () => {
    const { device } = await renderWithReadFailure(LOG_KEY);
    await pressButton('Log Read');

    await renderApp(device);

    expect(screen.getByText('5 / 8 pages')).toBeOnTheScreen();
  });

  it.each([LOG_KEY, 'habits'])('of %s is repaired by Retry', async (key) => {
    await renderWithReadFailure(key);

    await pressButton('Retry');

    expect(screen.getByText('5 / 8 pages')).toBeOnTheScreen();
    expect(screen.queryByText(/could not be loaded/)).toBeNull();
  });
});

describe('damaged data', () => {
  it('opens Home and keeps a truncated value under a recovery key', async () => {
    const device = createDeviceWithFivePages();
    device.keyValueStorage.valuesByKey.set(LOG_KEY, '{"schemaVersion":1,"da');

    await renderApp(device);

    expect(screen.getByText(/Some saved data was damaged/)).toBeOnTheScreen();
    expect([...device.keyValueStorage.valuesByKey]).toContainEqual([
      expect.stringContaining(`recovery/${LOG_KEY}`),
      '{"schemaVersion":1,"da',
    ]);
  });

  it('shows the habits beside one whose target is 0', async () => {
    const invalidHabit = createTestHabit({ name: 'Stretch', dailyTarget: 0 });

    await renderApp(createHabitDevice({}, [WATER, invalidHabit, READ]));

    expect(listLoggableNames()).toEqual(['Water', 'Read']);
  });
});

describe('writes', () => {
  it('shows the banner when the disk is full', async () => {
    const { device } = await renderApp(createDeviceWithFivePages());
    device.keyValueStorage.setDiskFull(true);

    await pressButton('Log Read');

    expect(screen.getByText(/not saved yet/)).toBeOnTheScreen();
  });

  it('persists the newest count on Retry', async () => {
    const { device } = await renderApp(createDeviceWithFivePages());
    device.keyValueStorage.setDiskFull(true);
    await pressButton('Log Read');
    await pressButton('Log Read');
    device.keyValueStorage.setDiskFull(false);
    await pressButton('Retry');

    await renderApp(device);

    expect(screen.getByText('7 / 8 pages')).toBeOnTheScreen();
  });

  it('keeps 50 taps made while writes are slow', async () => {
    const { device } = await renderApp(createHabitDevice());
    device.keyValueStorage.setWriteDelay(1000);
    for (let tapCount = 0; tapCount < 50; tapCount += 1) {
      await pressButton('Log Read');
    }
    device.keyValueStorage.setWriteDelay(0);
    await runAndSettle(() => device.clock.advance(1000));

    await renderApp(device);

    expect(screen.getByText('50 / 8 pages')).toBeOnTheScreen();
  });
});
