import type { BellDismissal } from '../domain/bell/bellDismissal';
import type { Clock } from '../services/Clock';
import { BELL_DISMISSALS_COLLECTION } from '../storage/collections';
import type { Database } from '../storage/database';
import { type CollectionStore, createCollectionStore } from './collectionStore';

export type BellDismissalsStore = CollectionStore<BellDismissal[]>;

export function createBellDismissalsStore(database: Database, clock: Clock): BellDismissalsStore {
  return createCollectionStore(database, BELL_DISMISSALS_COLLECTION);
}
