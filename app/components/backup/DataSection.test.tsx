import { screen } from '@testing-library/react-native';
import { createReadableFile } from '../../../test/fakes/fakeFiles';
import { createTestBackupText } from '../../../test/fixtures/backup';
import { createTestTask, createTestTasks } from '../../../test/fixtures/tasks';
import {
  backgroundAndResume,
  createDeviceWithData,
  listTaskTitles,
} from '../../../test/support/backup';
import {
  renderAppFromStorage,
  pressButton,
  renderApp,
  runAndSettle,
} from '../../../test/support/renderApp';
import { createTestDevice } from '../../../test/support/testDevice';

const BACKUP_TEXT = createTestBackupText({ tasks: createTestTasks(2) });

async function openSettings() {
  const app = await renderApp(createDeviceWithData({ tasks: [createTestTask({ title: 'Old' })] }));
  app.device.files.pickedDocument = createReadableFile(BACKUP_TEXT);
  await pressButton('Settings');
  return app;
}

function renderWithEmptyStorage(snapshotText) {
  const device = createTestDevice();
  device.files.snapshotText = snapshotText;
  return renderAppFromStorage(device);
}

describe('DataSection', () => {
  it.each([
    [/^Back up/, 'Saved tarn-backup-2027-01-21.json'],
    [/^Export habit history/, 'Saved tarn-habits-2027-01-21.csv'],
  ])('confirms the file that %s saved', async (rowName, expectedMessage) => {
    await openSettings();

    await pressButton(rowName);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('shows the date and contents of a backup before restoring it', async () => {
    await openSettings();

    await pressButton(/^Restore/);

    expect(screen.getByLabelText('Restore this backup?')).toHaveTextContent(
      /Saved 20 Jan 2027 at 09:30.*Habits1.*Tasks2/,
    );
  });

  it.each([
    ['Replace my data', ['Task 1', 'Task 2']],
    ['Cancel', ['Old']],
  ])('answers a restore with "%s"', async (buttonName, expectedTitles) => {
    const { runtime } = await openSettings();
    await pressButton(/^Restore/);

    await pressButton(buttonName);

    expect(listTaskTitles(runtime)).toEqual(expectedTitles);
  });

  it('names the cause when a file is refused', async () => {
    const { device } = await openSettings();
    device.files.pickedDocument = createReadableFile(BACKUP_TEXT.slice(0, 200));

    await pressButton(/^Restore/);

    expect(screen.getByText(/This file is incomplete or damaged/)).toBeOnTheScreen();
  });

  it('shows an error when a restore cannot be stored', async () => {
    const { device } = await openSettings();
    await pressButton(/^Restore/);
    device.keyValueStorage.setDiskFull(true);

    await pressButton('Replace my data');

    expect(screen.getByRole('heading', { name: 'Nothing was restored' })).toBeOnTheScreen();
  });

  it.each(['Cancel', 'Back up first'])(
    'deletes nothing after "%s" in Reset',
    async (buttonName) => {
      const { runtime } = await openSettings();
      await pressButton(/^Reset/);

      await pressButton(buttonName);

      expect(listTaskTitles(runtime)).toEqual(['Old']);
    },
  );

  it('deletes nothing when the second tap of a double tap hits the confirm button', async () => {
    const { device, runtime } = await openSettings();
    await pressButton(/^Reset/);
    await runAndSettle(() => device.clock.advance(300));

    await pressButton('Delete everything');

    expect(listTaskTitles(runtime)).toEqual(['Old']);
  });

  it('returns to Onboarding after a reset', async () => {
    const { device } = await openSettings();
    await pressButton(/^Reset/);
    await runAndSettle(() => device.clock.advance(600));

    await pressButton('Delete everything');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  it('removes the notice of a failed snapshot once Retry succeeds', async () => {
    const { device, runtime } = await openSettings();
    device.files.isDiskFull = true;
    await runAndSettle(() => backgroundAndResume(device, runtime));
    device.files.isDiskFull = false;

    await pressButton('Retry safety copy');

    expect(screen.queryByRole('button', { name: 'Retry safety copy' })).toBeNull();
  });
});

describe('SnapshotOffer', () => {
  it('is absent on a first launch', async () => {
    await renderWithEmptyStorage(null);

    expect(screen.queryByText('Get your data back')).toBeNull();
  });

  it('restores the snapshot and opens Home', async () => {
    await renderWithEmptyStorage(BACKUP_TEXT);
    await pressButton('Restore safety copy');

    await pressButton('Replace my data');

    expect(screen.getByText('Task 1')).toBeOnTheScreen();
  });

  it.each([
    ['closes after a restore', false],
    ['stays open after a failed restore', true],
  ])('%s', async (_, isDiskFull) => {
    const { device, runtime } = await renderWithEmptyStorage(BACKUP_TEXT);
    await pressButton('Restore safety copy');
    device.keyValueStorage.setDiskFull(isDiskFull);

    await pressButton('Replace my data');

    expect(runtime.dailySnapshot.getState().isOffered).toBe(isDiskFull);
  });

  it('is in Settings if Onboarding was finished without an answer', async () => {
    const device = createDeviceWithData();
    device.files.snapshotText = BACKUP_TEXT;
    await renderApp(device);

    await pressButton('Settings');

    expect(screen.getByText('Get your data back')).toBeOnTheScreen();
  });

  it('closes once discarding is confirmed', async () => {
    await renderWithEmptyStorage(BACKUP_TEXT);
    await pressButton('Discard safety copy');

    await pressButton('Discard for good');

    expect(screen.queryByText('Get your data back')).toBeNull();
  });
});
