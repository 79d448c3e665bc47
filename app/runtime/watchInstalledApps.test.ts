import { createTestApp } from '../../test/fixtures/apps';
import { createTestDevice, startRuntime } from '../../test/support/testDevice';
import type { AppStores } from '../stores/appStores';

const MAIL = createTestApp('Mail');
const WORK_MAIL = createTestApp('Mail', { userSerial: 10, isWorkProfile: true });
const ALL_ENTRIES = { favorite: 1, renamed: 1, hidden: 1, blocked: 1 };

async function startWithMailEntries(apps = [MAIL]) {
  const device = createTestDevice({ apps });
  const { stores } = await startRuntime(device);
  stores.appActions.addFavorite(MAIL);
  stores.appActions.renameApp(MAIL, 'Inbox');
  stores.appActions.hidePackage(MAIL.packageName);
  stores.focusConfig.setPackageBlocked(MAIL.packageName, true);
  return { installedApps: device.installedApps, stores };
}

async function countEntries(stores: AppStores) {
  await new Promise(setImmediate);
  return {
    favorite: stores.favoriteApps.getState().data.length,
    renamed: stores.renamedApps.getState().data.length,
    hidden: stores.hiddenApps.getState().data.length,
    blocked: stores.focusConfig.getState().data.blockedPackages.length,
  };
}

describe('watchInstalledApps', () => {
  it('removes every entry of an uninstalled app', async () => {
    const { installedApps, stores } = await startWithMailEntries();

    installedApps.uninstallApp(MAIL);

    expect(await countEntries(stores)).toEqual({ favorite: 0, renamed: 0, hidden: 0, blocked: 0 });
  });

  it('keeps the entries of an app that is updating or on unavailable storage', async () => {
    const { installedApps, stores } = await startWithMailEntries();

    installedApps.setApps([]);

    expect(await countEntries(stores)).toEqual(ALL_ENTRIES);
  });

  it('keeps the entries of an unavailable app when another app is uninstalled', async () => {
    const { installedApps, stores } = await startWithMailEntries();
    installedApps.setApps([createTestApp('Maps')]);

    installedApps.uninstallApp(createTestApp('Maps'));

    expect(await countEntries(stores)).toEqual(ALL_ENTRIES);
  });

  it('keeps a package hidden and blocked while another profile has it', async () => {
    const { installedApps, stores } = await startWithMailEntries([MAIL, WORK_MAIL]);

    installedApps.uninstallApp(MAIL);

    expect(await countEntries(stores)).toEqual({ favorite: 0, renamed: 0, hidden: 1, blocked: 1 });
  });

  it('removes nothing if the list cannot be read after the removal', async () => {
    const { installedApps, stores } = await startWithMailEntries([]);
    installedApps.setListFailing(true);

    installedApps.uninstallApp(MAIL);

    expect(await countEntries(stores)).toEqual(ALL_ENTRIES);
  });
});
