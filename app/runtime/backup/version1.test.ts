import backupFile from '../../../test/fixtures/version1/backup.json';
import storedValuesByKey from '../../../test/fixtures/version1/storage.json';
import { restoreBackupText } from '../../../test/support/backup';
import { createTestDevice, startRuntime } from '../../../test/support/testDevice';
import { COLLECTIONS } from '../../storage/collections';
import { getCollectionStores } from '../../stores/appStores';
import { getBackupData } from './exportData';

// The fixtures stand for data on users' phones. If a schema change fails these tests, give the new
// field a default or migrate the data; do not edit the fixtures.

function startWithVersion1Storage() {
  const device = createTestDevice();
  for (const [key, value] of Object.entries(storedValuesByKey)) {
    device.keyValueStorage.valuesByKey.set(key, value);
  }
  return startRuntime(device);
}

describe('a version 1 backup', () => {
  it('restores whole', async () => {
    const runtime = await startRuntime(createTestDevice());

    await restoreBackupText(runtime, JSON.stringify(backupFile));

    expect(getBackupData(runtime.stores)).toMatchObject(backupFile.data);
  });
});

describe('version 1 storage', () => {
  const storedCollections = COLLECTIONS.filter(({ key }) => key in storedValuesByKey);

  it.each(storedCollections)('loads $key whole', async ({ key }) => {
    const { stores } = await startWithVersion1Storage();

    const { data } = getCollectionStores(stores)[key].getState();

    expect(data).toMatchObject(JSON.parse(storedValuesByKey[key]).data);
  });

  it('loads the habit history whole', async () => {
    const { stores } = await startWithVersion1Storage();

    expect(stores.habitLogs.getState().logsByMonth).toEqual(backupFile.data.habitLogs);
  });
});
