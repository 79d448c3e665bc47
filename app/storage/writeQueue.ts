import type { KeyValueStorage } from '../services/KeyValueStorage';

export interface WriteQueue {
  /** Writes immediately, or after the write in flight. A newer value replaces a queued one. */
  enqueue(key: string, value: string): void;
  /** Writes everything that the synchronous `mutate` enqueues in one `multiSet`. */
  runTransaction<Result>(mutate: () => Result): Result;
  /** Writes what is queued, failed writes included. Resolves to true if all of it is stored. */
  flush(): Promise<boolean>;
  /** Runs `operation` after the write in flight. No other write starts until it has settled. */
  runExclusive(operation: () => Promise<void>): Promise<void>;
  /** Drops the values that are waiting to be written, failed writes included. */
  discardQueuedValues(): void;
}

export function createWriteQueue(
  keyValueStorage: KeyValueStorage,
  onWriteSettled: (didSucceed: boolean) => void,
): WriteQueue {
  let queuedValues = new Map<string, string>();
  let activeFlush: Promise<boolean> | null = null;
  let transactionDepth = 0;

  function writeBatch(): Promise<boolean> {
    const batch = queuedValues;
    queuedValues = new Map();
    return keyValueStorage.multiSet([...batch]).then(
      () => {
        activeFlush = null;
        onWriteSettled(true);
        return flush();
      },
      () => {
        // The batch stays queued as a whole, so a retry cannot store half of a transaction.
        queuedValues = new Map([...batch, ...queuedValues]);
        activeFlush = null;
        onWriteSettled(false);
        return false;
      },
    );
  }

  function flush(): Promise<boolean> {
    if (activeFlush === null && queuedValues.size > 0) {
      activeFlush = writeBatch();
    }
    return activeFlush ?? Promise.resolve(true);
  }

  function runTransaction<Result>(mutate: () => Result): Result {
    transactionDepth += 1;
    try {
      return mutate();
    } finally {
      transactionDepth -= 1;
      if (transactionDepth === 0) {
        void flush();
      }
    }
  }

  function enqueue(key: string, value: string): void {
    runTransaction(() => queuedValues.set(key, value));
  }

  function resumeWriting(): Promise<boolean> {
    activeFlush = null;
    return flush();
  }

  async function runExclusive(operation: () => Promise<void>): Promise<void> {
    while (activeFlush !== null) {
      await activeFlush;
    }
    const result = operation();
    activeFlush = result.then(resumeWriting, resumeWriting);
    return result;
  }

  function discardQueuedValues(): void {
    queuedValues.clear();
  }

  return { enqueue, runTransaction, flush, runExclusive, discardQueuedValues };
}
