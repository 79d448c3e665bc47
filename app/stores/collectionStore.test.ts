import { z } from 'zod';
import { createTestDevice } from '../../test/support/testDevice';
import { createDatabase } from '../storage/database';
import { createCollectionStore } from './collectionStore';

const COLLECTION = { key: 'numbers', schema: z.array(z.int()), defaultData: [] };
const STORED_VALUE = '{"schemaVersion":1,"data":[1]}';
const NEWER_VALUE = '{"schemaVersion":2,"data":{"numbers":[1]}}';
const TRUNCATED_VALUE = '{"schemaVersion":1,"data":[1';

function createStore(rawValue) {
  const { keyValueStorage: storage, clock } = createTestDevice({ nowMs: 1000 });
  storage.valuesByKey.set('numbers', rawValue);
  const database = createDatabase(storage, clock);
  return { storage, database, store: createCollectionStore(database, COLLECTION) };
}

describe('createCollectionStore', () => {
  it('stores an update in a versioned envelope', async () => {
    const { storage, database, store } = createStore(STORED_VALUE);
    await store.load();

    store.update((numbers) => [...numbers, 2]);
    await database.flush();

    expect(storage.valuesByKey.get('numbers')).toBe('{"schemaVersion":1,"data":[1,2]}');
  });

  it('refuses an update before the collection has loaded', () => {
    const { store } = createStore(STORED_VALUE);

    expect(store.update(() => [2])).toBe(false);
  });

  it('keeps the stored value when updated after a failed read', async () => {
    const { storage, database, store } = createStore(STORED_VALUE);
    storage.failNextRead('numbers');
    await store.load();

    store.update(() => [2]);
    await database.flush();

    expect(storage.valuesByKey.get('numbers')).toBe(STORED_VALUE);
  });

  it('keeps a value from a newer version when updated', async () => {
    const { storage, database, store } = createStore(NEWER_VALUE);
    await store.load();

    store.update(() => [2]);
    await database.flush();

    expect(storage.valuesByKey.get('numbers')).toBe(NEWER_VALUE);
  });

  it('clears a read failure once a later read succeeds', async () => {
    const { storage, database, store } = createStore(STORED_VALUE);
    storage.failNextRead('numbers');
    await store.load();

    await store.load();

    expect(database.health.getState().readFailuresByKey).toEqual({});
  });

  it('copies a truncated value to a recovery key', async () => {
    const { storage, database, store } = createStore(TRUNCATED_VALUE);

    await store.load();
    await database.flush();

    expect(storage.valuesByKey.get('recovery/numbers/1000')).toBe(TRUNCATED_VALUE);
  });

  it('does not overwrite a truncated value while its recovery copy cannot be written', async () => {
    const { storage, database, store } = createStore(TRUNCATED_VALUE);
    storage.setDiskFull(true);

    await store.load();
    await database.flush();

    expect(storage.valuesByKey.get('numbers')).toBe(TRUNCATED_VALUE);
  });
});
