import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../test/fixtures/apps';
import { createBlockingDevice } from '../../test/support/blocking';
import { renderFocusScreen } from '../../test/support/blockingScreens';
import { enterText, pressButton, pressControl } from '../../test/support/renderApp';
import { IDLE_FOCUS_SESSION } from '../domain/focus/focusSession';

const INITIAL_ROWS = ['Clips', 'Camera', 'Mail', 'Maps', 'Messages'];

async function openBlockList(device = createBlockingDevice()) {
  await renderFocusScreen(device);
  await pressButton(/apps? blocked/);
  return device;
}

function listCheckboxLabels() {
  return screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);
}

describe('BlockListScreen', () => {
  it('lists selected apps first', async () => {
    await openBlockList();

    expect(listCheckboxLabels()).toEqual(INITIAL_ROWS);
  });

  it('keeps the rows in order while the user picks', async () => {
    await openBlockList();

    await pressControl('checkbox', 'Maps');

    expect(screen.getByRole('checkbox', { name: 'Maps' })).toBeChecked();
    expect(listCheckboxLabels()).toEqual(INITIAL_ROWS);
  });

  it.each([
    ['Maps', ['com.example.clips', 'com.example.maps']],
    ['Clips', []],
  ])('applies a press on %s to the running phase', async (label, expectedPackages) => {
    const device = await openBlockList();

    await pressControl('checkbox', label);

    expect(device.foregroundWatcher.getPolicy().blockedPackages).toEqual(expectedPackages);
  });

  it('shows one row for a package in two profiles', async () => {
    const device = createBlockingDevice();
    device.installedApps.installApp(createTestApp('Mail', { userSerial: 10, isWorkProfile: true }));

    await openBlockList(device);

    expect(screen.getAllByRole('checkbox', { name: 'Mail' })).toHaveLength(1);
  });

  it('offers no checkbox for the dialer', async () => {
    await openBlockList();

    await enterText('Search apps', 'phone');

    expect(screen.getByText('Always available, for your safety')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
  });

  it('filters by name', async () => {
    await openBlockList();

    await enterText('Search apps', 'MA');

    expect(listCheckboxLabels()).toEqual(['Mail', 'Maps']);
  });

  it('shows an empty state when no app matches', async () => {
    await openBlockList();

    await enterText('Search apps', 'zebra');

    expect(screen.getByRole('heading', { name: 'No apps found' })).toBeOnTheScreen();
  });

  it('shows that the apps are loading', async () => {
    const device = createBlockingDevice();
    device.installedApps.list = () => new Promise(() => {});

    await openBlockList(device);

    expect(screen.getByRole('heading', { name: 'Loading your apps' })).toBeOnTheScreen();
  });

  it('recovers from a failed read on Try again', async () => {
    const device = createBlockingDevice();
    device.installedApps.setListFailing(true);
    await openBlockList(device);
    device.installedApps.setListFailing(false);

    await pressButton('Retry');

    expect(listCheckboxLabels()).toEqual(INITIAL_ROWS);
  });
});

describe('a block list that has no effect', () => {
  it('offers to turn blocking on', async () => {
    await renderFocusScreen(createBlockingDevice(IDLE_FOCUS_SESSION, { blockEnabled: false }));
    await pressButton(/Block list/);
    await pressButton('Turn on blocking');

    await pressButton('Back');

    expect(screen.getByRole('switch', { name: 'Block apps' })).toBeChecked();
  });

  it('shows that the accessibility service is needed', async () => {
    const device = createBlockingDevice(IDLE_FOCUS_SESSION);
    device.permissions.setGranted('accessibility', false);
    await renderFocusScreen(device);

    await pressButton(/Block list/);

    expect(screen.getByText('Blocking needs Tarn’s accessibility service.')).toBeOnTheScreen();
  });
});
