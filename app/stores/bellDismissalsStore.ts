import { type BellDismissal, createDismissals } from '../domain/bell/bellDismissal';
import type { BellItems } from '../domain/bell/bellItems';
import type { Clock } from '../services/Clock';
import { BELL_DISMISSALS_COLLECTION } from '../storage/collections';
import type { Database } from '../storage/database';
import { type CollectionStore, createCollectionStore } from './collectionStore';

export interface BellDismissalsStore extends CollectionStore<BellDismissal[]> {
  /**
   * Dismisses `pendingItems` and prunes every other dismissal, so it must include the pending items
   * that are already dismissed. Returns false if the collection has not loaded.
   */
  dismissAll(pendingItems: BellItems): boolean;
  removeDismissal(itemKey: string): void;
}

export function createBellDismissalsStore(database: Database, clock: Clock): BellDismissalsStore {
  const store = createCollectionStore(database, BELL_DISMISSALS_COLLECTION);

  function dismissAll(pendingItems: BellItems): boolean {
    return store.update(() => createDismissals(pendingItems, clock.getNowMs()));
  }

  function removeDismissal(itemKey: string): void {
    store.update((dismissals) => dismissals.filter((dismissal) => dismissal.itemKey !== itemKey));
  }

  return { ...store, dismissAll, removeDismissal };
}
