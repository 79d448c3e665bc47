import type { KeyValueStorage } from '../../app/services/KeyValueStorage';
import type { FakeClock } from './fakeClock';

export interface FakeKeyValueStorage extends KeyValueStorage {
  valuesByKey: Map<string, string>;
  /** Makes the next read of `key` reject. */
  failNextRead(key: string): void;
  /** Makes every write reject while `isDiskFull` is true. */
  setDiskFull(isDiskFull: boolean): void;
  /** Makes each write take `delayMs` on the fake clock. Process death drops a write in flight. */
  setWriteDelay(delayMs: number): void;
}

export function createFakeKeyValueStorage(clock: FakeClock): FakeKeyValueStorage {
  const valuesByKey = new Map<string, string>();
  const failingKeys = new Set<string>();
  let isDiskFull = false;
  let writeDelayMs = 0;

  async function commitWrite(applyChanges: () => void): Promise<void> {
    if (writeDelayMs > 0) {
      await new Promise<void>((resolve) => clock.startTimer(resolve, writeDelayMs));
    }
    if (isDiskFull) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    applyChanges();
  }

  return {
    valuesByKey,
    async getItem(key) {
      if (failingKeys.delete(key)) {
        throw new Error(`disk I/O error while reading key ${key}`);
      }
      return valuesByKey.get(key) ?? null;
    },
    getAllKeys: async () => [...valuesByKey.keys()],
    multiSet: (entries) =>
      commitWrite(() => entries.forEach(([key, value]) => valuesByKey.set(key, value))),
    multiRemove: (keys) => commitWrite(() => keys.forEach((key) => valuesByKey.delete(key))),
    failNextRead: (key) => void failingKeys.add(key),
    setDiskFull(value) {
      isDiskFull = value;
    },
    setWriteDelay(delayMs) {
      writeDelayMs = delayMs;
    },
  };
}
