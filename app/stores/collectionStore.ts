import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Collection } from '../storage/collections';
import type { Database } from '../storage/database';
import { getCollectionData } from '../storage/storedData';

export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

export type LoadStatus = 'loading' | 'ready' | 'failed';

export interface CollectionState<Data> {
  /** The collection's default until `status` is `ready`. */
  data: Data;
  status: LoadStatus;
}

export interface CollectionStore<Data> extends ReadonlyStore<CollectionState<Data>> {
  /** Reads the stored value, replacing the data in memory. */
  load(): Promise<void>;
  /**
   * Applies `transform` and starts writing the result. Returns false, and changes nothing, unless
   * the collection has loaded: a write would replace stored data that has not been read.
   */
  update(transform: (data: Data) => Data): boolean;
}

export function createCollectionStore<Data>(
  database: Database,
  collection: Collection<Data>,
): CollectionStore<Data> {
  const { setState, ...store } = createStore<CollectionState<Data>>(() => ({
    data: collection.defaultData,
    status: 'loading',
  }));

  async function load(): Promise<void> {
    const generation = database.getGeneration();
    const data = await database.read(collection);
    if (generation === database.getGeneration()) {
      setState(data === null ? { status: 'failed' } : { data, status: 'ready' });
    }
  }

  function update(transform: (data: Data) => Data): boolean {
    const { data, status } = store.getState();
    if (status !== 'ready') {
      return false;
    }
    const nextData = transform(data);
    if (nextData !== data) {
      database.write(collection, nextData);
      setState({ data: nextData });
    }
    return true;
  }

  database.addReplacementListener((storedData) =>
    setState({ data: getCollectionData(storedData, collection), status: 'ready' }),
  );

  return { ...store, load, update };
}
