import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { createTestApp } from '../../test/fixtures/apps';
import { createDeviceBlockingClips, openDrawer } from '../../test/support/launcherScreens';
import {
  enterText,
  pressButton,
  pressHome,
  renderApp,
  runAndSettle,
  submitText,
} from '../../test/support/renderApp';
import { createTestDevice } from '../../test/support/testDevice';

const MAIL = createTestApp('Mail');
const WORK_MAIL = createTestApp('Mail', { userSerial: 10, isWorkProfile: true });

describe('opening the Drawer', () => {
  it('reuses the sorted list of Home', async () => {
    await renderApp();
    const getCompare = jest.spyOn(Intl.Collator.prototype, 'compare', 'get');

    await pressButton('Apps');

    expect(getCompare).not.toHaveBeenCalled();
  });
});

describe('search', () => {
  it.each([
    ['ma', [MAIL]],
    ['', []],
    ['zebra', []],
  ])('launches the first result for "%s", if any, on Enter', async (query, expected) => {
    const device = await openDrawer();
    await enterText('Search apps', query);

    await submitText('Search apps');

    expect(device.installedApps.launchedApps).toMatchObject(expected);
  });

  it('is empty again after Home is pressed', async () => {
    const device = await openDrawer();
    await enterText('Search apps', 'ma');
    await pressHome(device);

    await pressButton('Apps');

    expect(screen.getByLabelText('Search apps')).toHaveDisplayValue('');
  });
});

describe('the keyboard', () => {
  it.each([
    ['Home is pressed', (device) => device.systemNavigation.pressHome()],
    ['the list is dragged', () => fireEvent(screen.getByText('Mail'), 'scrollBeginDrag')],
  ])('closes when %s', async (_, performAction) => {
    const device = await openDrawer();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await runAndSettle(() => performAction(device));

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe('Tarn’s own screens', () => {
  it('are found after the apps', async () => {
    await openDrawer(createTestDevice({ apps: [createTestApp('My Habits')] }));

    await enterText('Search apps', 'habits');

    const buttons = screen.getAllByRole('button', { name: /Habits/ });
    expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual([
      'My Habits',
      'Habits, Tarn',
    ]);
  });

  it('open on Enter when no app matches', async () => {
    await openDrawer();
    await enterText('Search apps', 'habits');

    await submitText('Search apps');

    expect(screen.getByRole('heading', { name: 'Habits' })).toBeOnTheScreen();
  });

  it.each([
    { isToolbarVisible: true, expectedCount: 0 },
    { isToolbarVisible: false, expectedCount: 1 },
  ])(
    'have $expectedCount rows each if isToolbarVisible is $isToolbarVisible',
    async ({ isToolbarVisible, expectedCount }) => {
      const { runtime } = await renderApp();
      await pressButton('Apps');

      await runAndSettle(() => runtime.stores.settings.changeSettings({ isToolbarVisible }));

      expect(screen.queryAllByRole('button', { name: 'Focus, Tarn' })).toHaveLength(expectedCount);
    },
  );
});

describe('launching', () => {
  it.each([
    ['Mail', MAIL],
    ['Mail, Work', WORK_MAIL],
  ])('opens %s in its own profile', async (label, expectedApp) => {
    const device = await openDrawer(createTestDevice({ apps: [WORK_MAIL, MAIL] }));

    await runAndSettle(() => fireEvent.press(screen.getByLabelText(label), { nativeEvent: {} }));

    expect(device.installedApps.launchedApps).toMatchObject([expectedApp]);
  });

  it('reports an app that has just been removed, and refreshes the list', async () => {
    const device = createTestDevice();
    device.installedApps.subscribe = () => () => {};
    await openDrawer(device);
    device.installedApps.uninstallApp(MAIL);

    await pressButton('Mail');

    expect(screen.getByText('Mail could not be opened.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Mail' })).toBeNull();
  });

  it.each([
    ['a tap', () => pressButton('Clips, Blocked')],
    ['Enter', () => submitText('Search apps')],
  ])('shows the block screen instead of a blocked app on %s', async (_, renderAppFromStorage) => {
    const device = await openDrawer(createDeviceBlockingClips());
    await enterText('Search apps', 'clips');

    await renderAppFromStorage();

    expect(screen.getByRole('button', { name: /Back to home/i })).toBeOnTheScreen();
    expect(device.installedApps.launchedApps).toEqual([]);
  });
});

describe('the list', () => {
  it('shows an app as soon as it is installed', async () => {
    const device = await openDrawer();

    await runAndSettle(() => device.installedApps.installApp(createTestApp('Bank')));

    expect(screen.getByRole('button', { name: 'Bank' })).toBeOnTheScreen();
  });

  it('shows that it is loading', async () => {
    const device = createTestDevice();
    device.installedApps.list = () => new Promise(() => {});

    await openDrawer(device);

    expect(screen.getByLabelText('Loading apps')).toBeOnTheScreen();
  });

  it('loads on Try again after a failure', async () => {
    const device = createTestDevice();
    device.installedApps.setListFailing(true);
    await openDrawer(device);
    device.installedApps.setListFailing(false);

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Mail' })).toBeOnTheScreen();
  });

  it('lets a screen reader step through the letter index', async () => {
    await openDrawer();
    const letterIndex = screen.getByLabelText('Jump to letter');

    await runAndSettle(() =>
      fireEvent(letterIndex, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
    );

    expect(letterIndex).toHaveAccessibilityValue({ text: 'M' });
  });
});
