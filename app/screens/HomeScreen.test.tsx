import { fireEvent, screen } from '@testing-library/react-native';
import { createTestApp } from '../../test/fixtures/apps';
import {
  createDeviceBlockingClips,
  createDeviceWithFavorites,
  createDeviceWithSettings,
} from '../../test/support/launcherScreens';
import {
  pressButton,
  renderApp,
  renderProfiledApp,
  runAndSettle,
} from '../../test/support/renderApp';

const HINT_TEXT = /Touch and hold one to add it here/;

describe('a favorite', () => {
  it('opens in one tap', async () => {
    const { device } = await renderApp(createDeviceWithFavorites(['Maps']));

    await pressButton('Maps');

    expect(device.systemNavigation.getForegroundPackage()).toBe('com.example.maps');
  });

  it('opens its new activity after it switches its icon', async () => {
    const switchedApp = createTestApp('Maps', { activityName: 'com.example.maps.DarkIcon' });
    const { device } = await renderApp(createDeviceWithFavorites(['Maps'], [switchedApp]));

    await pressButton('Maps');

    expect(device.installedApps.launchedApps).toMatchObject([switchedApp]);
  });

  it('leads to the block screen while it is blocked', async () => {
    const { device } = await renderApp(createDeviceBlockingClips());

    await pressButton('Clips, Blocked');

    expect(screen.getByRole('button', { name: /Back to home/i })).toBeOnTheScreen();
    expect(device.installedApps.launchedApps).toEqual([]);
  });
});

describe('the favorites hint', () => {
  it.each([
    { labels: [], expectedCount: 1 },
    { labels: ['Maps'], expectedCount: 0 },
  ])(
    'appears $expectedCount times with the favorites $labels',
    async ({ labels, expectedCount }) => {
      await renderApp(createDeviceWithFavorites(labels));

      expect(screen.queryAllByText(HINT_TEXT)).toHaveLength(expectedCount);
    },
  );

  it('stays dismissed after a restart', async () => {
    const { device } = await renderApp();
    await pressButton('Dismiss tip');

    await renderApp(device);

    expect(screen.queryByText(HINT_TEXT)).toBeNull();
  });
});

describe('settings', () => {
  it.each([
    ['habits', 'Water'],
    ['tasks', 'Add a task'],
    ['focus', '25 min work, 5 min break'],
  ])('can leave only the %s widget on', async (widgetId, expectedText) => {
    const widgets = { habits: false, tasks: false, focus: false, [widgetId]: true };

    await renderApp(createDeviceWithSettings({ widgets }));

    expect(screen.getByText(/Water|Add a task|min work/)).toHaveTextContent(expectedText);
  });

  it('can hide the toolbar', async () => {
    await renderApp(createDeviceWithSettings({ isToolbarVisible: false }));

    expect(screen.queryByRole('button', { name: 'Apps' })).toBeNull();
  });

  it('leave a screen reader a way to the Drawer without the toolbar', async () => {
    await renderApp(createDeviceWithSettings({ isToolbarVisible: false }));
    const event = { nativeEvent: { actionName: 'openApps' } };

    await runAndSettle(() => fireEvent(screen.getByText('14:08'), 'accessibilityAction', event));

    expect(screen.getByLabelText('Search apps')).toBeOnTheScreen();
  });
});

describe('an idle Home', () => {
  it('commits once a minute', async () => {
    const device = createDeviceWithFavorites(['Maps']);
    const handleCommit = await renderProfiledApp(device);

    for (let second = 0; second < 180; second += 1) {
      await runAndSettle(() => {
        device.clock.advance(1000);
        jest.advanceTimersByTime(1000);
      });
    }

    expect(handleCommit).toHaveBeenCalledTimes(3);
  });
});
