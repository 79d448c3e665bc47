import type { LogsByMonth } from '../domain/habits/habitLog';
import {
  type Collection,
  COLLECTIONS,
  getHabitLogCollection,
  HABIT_LOG_KEY_PREFIX,
} from './collections';
import { encodeValue } from './envelope';

type DataByKey = { [Entry in (typeof COLLECTIONS)[number] as Entry['key']]: Entry['defaultData'] };

export type CollectionKey = keyof DataByKey;

/** Everything that Tarn stores, apart from recovery copies. */
export type StoredData = DataByKey & { habitLogs: LogsByMonth };

export const DEFAULT_STORED_DATA = {
  ...Object.fromEntries(COLLECTIONS.map(({ key, defaultData }) => [key, defaultData])),
  habitLogs: {},
} as StoredData;

export function getCollectionData<Data>(storedData: StoredData, { key }: Collection<Data>): Data {
  return storedData[key as CollectionKey] as Data;
}

/**
 * Returns the entries that store `data`. A month in `storedKeys` that `data` lacks is written empty,
 * because AsyncStorage cannot set and remove keys in one transaction.
 */
export function encodeStoredData(
  data: StoredData,
  storedKeys: readonly string[] = [],
): [key: string, value: string][] {
  const storedMonthKeys = storedKeys.filter((key) => key.startsWith(HABIT_LOG_KEY_PREFIX));
  const valuesByKey = new Map(storedMonthKeys.map((key) => [key, encodeValue({})]));
  for (const { key } of COLLECTIONS) {
    valuesByKey.set(key, encodeValue(data[key]));
  }
  for (const [month, monthLog] of Object.entries(data.habitLogs)) {
    valuesByKey.set(getHabitLogCollection(month).key, encodeValue(monthLog));
  }
  return [...valuesByKey];
}
