import { screen } from '@testing-library/react-native';
import { SETTINGS_PACKAGE_NAME } from '../../../test/fakes/fakePermissions';
import { createTestApp, TEST_APPS } from '../../../test/fixtures/apps';
import {
  chooseAppAction,
  createDeviceBlockingClips,
  createDeviceWithFavorites,
  listFavoriteNames,
  openDrawer,
} from '../../../test/support/launcherScreens';
import { enterText, pressButton, pressHome, renderApp } from '../../../test/support/renderApp';

const CLIPS = createTestApp('Clips');

function createDeviceWithFullHome() {
  const labels = TEST_APPS.map((app) => app.label);
  return createDeviceWithFavorites(labels, [...TEST_APPS, createTestApp('Bank')]);
}

async function renameMaps(name: string) {
  await chooseAppAction('Maps', 'Rename');
  await enterText('App name', name);
  await pressButton('Save name');
}

describe('Hide', () => {
  it('removes the app from Home', async () => {
    await renderApp(createDeviceWithFavorites(['Clips', 'Maps']));

    await chooseAppAction('Clips', 'Hide');

    expect(listFavoriteNames()).toEqual(['Maps']);
  });

  it('returns the app to its position on Undo', async () => {
    await renderApp(createDeviceWithFavorites(['Clips', 'Maps']));
    await chooseAppAction('Clips', 'Hide');

    await pressButton('Undo');

    expect(listFavoriteNames()).toEqual(['Clips', 'Maps']);
  });

  it('still lets Hidden apps open the app', async () => {
    const device = await openDrawer();
    await chooseAppAction('Clips', 'Hide');
    await pressButton('Hidden apps');

    await pressButton('Clips');

    expect(device.installedApps.launchedApps).toMatchObject([CLIPS]);
  });

  it('does not bypass blocking', async () => {
    const device = await openDrawer(createDeviceBlockingClips());
    await chooseAppAction('Clips, Blocked', 'Hide');
    await pressButton('Hidden apps');

    await pressButton('Clips, Blocked');

    expect(device.installedApps.launchedApps).toEqual([]);
  });

  it('does not list an app that was uninstalled while the process was dead', async () => {
    const device = await openDrawer();
    await chooseAppAction('Clips', 'Hide');
    device.killProcess();
    device.installedApps.uninstallApp(CLIPS);
    await openDrawer(device);

    await pressButton('Hidden apps');

    expect(screen.getByText('No hidden apps')).toBeOnTheScreen();
  });
});

describe('favorites', () => {
  it('refuses a seventh', async () => {
    await openDrawer(createDeviceWithFullHome());

    await chooseAppAction('Bank', 'Add to Home');

    expect(screen.getByText('Home has room for 6 apps. Remove one first.')).toBeOnTheScreen();
  });

  it('reuses the slot of an app that was uninstalled while the process was dead', async () => {
    const device = createDeviceWithFullHome();
    device.installedApps.uninstallApp(createTestApp('Phone'));
    await openDrawer(device);

    await chooseAppAction('Bank', 'Add to Home');
    await pressHome(device);

    expect(listFavoriteNames()).toEqual(['Messages', 'Camera', 'Maps', 'Mail', 'Clips', 'Bank']);
  });

  it.each([
    ['Move earlier', ['Maps', 'Phone', 'Mail']],
    ['Move later', ['Phone', 'Mail', 'Maps']],
    ['Remove from Home', ['Phone', 'Mail']],
  ])('stores the result of %s', async (actionName, expected) => {
    const { device } = await renderApp(
      createDeviceWithFavorites(['Phone', 'Unavailable', 'Maps', 'Mail']),
    );
    await chooseAppAction('Maps', actionName);

    await renderApp(device);

    expect(listFavoriteNames()).toEqual(expected);
  });
});

describe('Rename', () => {
  it.each(['atlas', 'maps'])('lets the query %s find the app', async (query) => {
    await openDrawer();
    await renameMaps(' Atlas ');

    await enterText('Search apps', query);

    expect(screen.getByRole('button', { name: 'Atlas' })).toBeOnTheScreen();
  });

  it.each([
    ['  ', 'Type a name for this app.'],
    ['a'.repeat(41), 'Use 40 characters or fewer.'],
  ])('rejects "%s"', async (name, expectedError) => {
    await openDrawer();

    await renameMaps(name);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('restores the original name', async () => {
    await renderApp(createDeviceWithFavorites(['Maps']));
    await renameMaps('Atlas');
    await chooseAppAction('Atlas', 'Rename');

    await pressButton(/Restore original name/);

    expect(listFavoriteNames()).toEqual(['Maps']);
  });
});

describe('App info', () => {
  it('opens the system settings', async () => {
    const device = await openDrawer();

    await chooseAppAction('Maps', 'App info');

    expect(device.systemNavigation.getForegroundPackage()).toBe(SETTINGS_PACKAGE_NAME);
  });
});
