import { screen } from '@testing-library/react-native';
import { createTestHabit } from '../../../test/fixtures/habits';
import {
  createHabitDevice,
  listLoggableNames,
  READ,
  WATER,
} from '../../../test/support/habitScreens';
import { pressButton, renderApp, runAndSettle } from '../../../test/support/renderApp';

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
