import type { Collection } from '../../app/storage/collections';
import { encodeValue } from '../../app/storage/envelope';

export type StoredEntry = [key: string, value: string];

export function createStoredEntry<Data>(collection: Collection<Data>, data: Data): StoredEntry {
  return [collection.key, encodeValue(data)];
}
