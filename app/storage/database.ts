import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../services/Clock';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { Collection } from './collections';
import { decodeValue, encodeValue } from './envelope';
import { encodeStoredData, type StoredData } from './storedData';
import { createWriteQueue, type WriteQueue } from './writeQueue';

const RECOVERY_KEY_PREFIX = 'recovery/';

export type ReadFailure = 'ioError' | 'newerVersion';

export interface StorageHealth {
  readFailuresByKey: Record<string, ReadFailure>;
  hasWriteFailure: boolean;
  /** A damaged value was found, and copied to a recovery key. */
  hasRecoveredValue: boolean;
}

const INITIAL_HEALTH: StorageHealth = {
  readFailuresByKey: {},
  hasWriteFailure: false,
  hasRecoveredValue: false,
};

/** Typed, validated access to stored collections. Failures are reported through `health`. */
export interface Database extends Pick<WriteQueue, 'runTransaction' | 'flush'> {
  health: StoreApi<StorageHealth>;
  /**
   * Resolves to null if the value could not be read; the caller must then not write its key. The
   * caller discards the result if `getGeneration` has changed since the call.
   */
  read<Data>(collection: Collection<Data>): Promise<Data | null>;
  /** Like `read`, resolves to null on a failure or if `getGeneration` has changed since the call. */
  listKeys(prefix: string): Promise<string[] | null>;
  write<Data>(collection: Collection<Data>, data: Data): void;
  /**
   * Stores `data` in one `multiSet`, then calls `onCommit`, drops the writes queued up to that point
   * and hands `data` to the stores, all synchronously. On a rejection nothing has changed.
   */
  replaceAll(data: StoredData, onCommit: () => void): Promise<void>;
  addReplacementListener(listener: (data: StoredData) => void): void;
  /** `listener` runs in the transaction that replaces a damaged value, unless it is disposable. */
  addDataLossListener(listener: () => void): void;
  /** Returns how many times `replaceAll` has succeeded in this process. */
  getGeneration(): number;
  /** Rejects on an I/O error. */
  deleteRecoveryValues(): Promise<void>;
}

export function createDatabase(keyValueStorage: KeyValueStorage, clock: Clock): Database {
  const health = createStore<StorageHealth>(() => INITIAL_HEALTH);
  const writeQueue = createWriteQueue(keyValueStorage, (didSucceed) =>
    health.setState({ hasWriteFailure: !didSucceed }),
  );
  const { enqueue, runTransaction, flush } = writeQueue;
  const replacementListeners: ((data: StoredData) => void)[] = [];
  const dataLossListeners: (() => void)[] = [];
  let generation = 0;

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
      if (!collection.isDisposable) {
        dataLossListeners.forEach((listener) => listener());
      }
    });
    health.setState({ hasRecoveredValue: true });
  }

  async function read<Data>(collection: Collection<Data>): Promise<Data | null> {
    const readGeneration = generation;
    const rawValue = await keyValueStorage.getItem(collection.key).catch(() => undefined);
    if (generation !== readGeneration) {
      return null;
    }
    if (rawValue === undefined) {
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
    const readGeneration = generation;
    const keys = await keyValueStorage.getAllKeys().catch(() => null);
    if (generation !== readGeneration) {
      return null;
    }
    setReadFailure(prefix, keys === null ? 'ioError' : undefined);
    return keys?.filter((key) => key.startsWith(prefix)) ?? null;
  }

  function replaceAll(data: StoredData, onCommit: () => void): Promise<void> {
    return writeQueue.runExclusive(async () => {
      const storedKeys = await keyValueStorage.getAllKeys();
      await keyValueStorage.multiSet(encodeStoredData(data, storedKeys));
      onCommit();
      writeQueue.discardQueuedValues();
      generation += 1;
      health.setState(INITIAL_HEALTH);
      replacementListeners.forEach((listener) => listener(data));
    });
  }

  async function deleteRecoveryValues(): Promise<void> {
    const keys = await keyValueStorage.getAllKeys();
    const recoveryKeys = keys.filter((key) => key.startsWith(RECOVERY_KEY_PREFIX));
    if (recoveryKeys.length > 0) {
      await keyValueStorage.multiRemove(recoveryKeys);
    }
  }

  return {
    health,
    read,
    listKeys,
    write,
    runTransaction,
    flush,
    replaceAll,
    addReplacementListener: (listener) => void replacementListeners.push(listener),
    addDataLossListener: (listener) => void dataLossListeners.push(listener),
    getGeneration: () => generation,
    deleteRecoveryValues,
  };
}
