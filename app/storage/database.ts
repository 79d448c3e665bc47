import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../services/Clock';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { Collection } from './collections';
import { decodeValue, encodeValue } from './envelope';
import { createWriteQueue, type WriteQueue } from './writeQueue';

const RECOVERY_KEY_PREFIX = 'recovery/';

export type ReadFailure = 'ioError' | 'newerVersion';

export interface StorageHealth {
  readFailuresByKey: Record<string, ReadFailure>;
  hasWriteFailure: boolean;
  /** A damaged value was found, and copied to a recovery key. */
  hasRecoveredValue: boolean;
}

/** Typed, validated access to stored collections. Failures are reported through `health`. */
export interface Database extends Pick<WriteQueue, 'runTransaction' | 'flush'> {
  health: StoreApi<StorageHealth>;
  /** Resolves to null if the value could not be read. The caller must then not write its key. */
  read<Data>(collection: Collection<Data>): Promise<Data | null>;
  /** Resolves to null if the keys could not be read. */
  listKeys(prefix: string): Promise<string[] | null>;
  write<Data>(collection: Collection<Data>, data: Data): void;
}

export function createDatabase(keyValueStorage: KeyValueStorage, clock: Clock): Database {
  const health = createStore<StorageHealth>(() => ({
    readFailuresByKey: {},
    hasWriteFailure: false,
    hasRecoveredValue: false,
  }));
  const { enqueue, runTransaction, flush } = createWriteQueue(keyValueStorage, (didSucceed) =>
    health.setState({ hasWriteFailure: !didSucceed }),
  );

  function setReadFailure(key: string, failure: ReadFailure | undefined): void {
    const { [key]: previousFailure, ...otherFailures } = health.getState().readFailuresByKey;
    if (failure !== previousFailure) {
      const readFailuresByKey = failure ? { ...otherFailures, [key]: failure } : otherFailures;
      health.setState({ readFailuresByKey });
    }
  }

  function write<Data>(collection: Collection<Data>, data: Data): void {
    enqueue(collection.key, encodeValue(data));
  }

  function replaceDamagedValue<Data>(
    collection: Collection<Data>,
    rawValue: string,
    salvagedData: Data,
  ): void {
    runTransaction(() => {
      enqueue(`${RECOVERY_KEY_PREFIX}${collection.key}/${clock.getNowMs()}`, rawValue);
      write(collection, salvagedData);
    });
    health.setState({ hasRecoveredValue: true });
  }

  async function read<Data>(collection: Collection<Data>): Promise<Data | null> {
    let rawValue: string | null;
    try {
      rawValue = await keyValueStorage.getItem(collection.key);
    } catch {
      setReadFailure(collection.key, 'ioError');
      return null;
    }
    setReadFailure(collection.key, undefined);
    if (rawValue === null) {
      return collection.defaultData;
    }
    const result = decodeValue(collection, rawValue);
    if (result.status === 'newerVersion') {
      setReadFailure(collection.key, 'newerVersion');
      return null;
    }
    if (result.status === 'damaged') {
      replaceDamagedValue(collection, rawValue, result.data);
    }
    return result.data;
  }

  async function listKeys(prefix: string): Promise<string[] | null> {
    try {
      const keys = await keyValueStorage.getAllKeys();
      setReadFailure(prefix, undefined);
      return keys.filter((key) => key.startsWith(prefix));
    } catch {
      setReadFailure(prefix, 'ioError');
      return null;
    }
  }

  return { health, read, listKeys, write, runTransaction, flush };
}
