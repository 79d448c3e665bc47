import { createTestDevice } from '../../test/support/testDevice';
import { createDatabase } from './database';
import { DEFAULT_STORED_DATA } from './storedData';

describe('listKeys', () => {
  it('reports no failure if all data was replaced before it rejected', async () => {
    const { keyValueStorage, clock } = createTestDevice();
    const database = createDatabase(keyValueStorage, clock);
    let rejectListing;
    jest
      .spyOn(keyValueStorage, 'getAllKeys')
      .mockReturnValueOnce(new Promise((_, reject) => (rejectListing = reject)));
    const pendingKeys = database.listKeys('habitLogs/');
    await database.replaceAll(DEFAULT_STORED_DATA, () => {});

    rejectListing(new Error('disk I/O error'));
    await pendingKeys;

    expect(database.health.getState().readFailuresByKey).toEqual({});
  });
});
