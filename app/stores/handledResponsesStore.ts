import {
  addHandledResponse,
  type HandledResponse,
  hasHandledResponse,
} from '../domain/notifications/handledResponse';
import { HANDLED_RESPONSES_COLLECTION } from '../storage/collections';
import type { Database } from '../storage/database';
import { type CollectionStore, createCollectionStore } from './collectionStore';

/** The notifications whose button has been applied. Android can deliver one tap several times. */
export interface HandledResponsesStore extends CollectionStore<HandledResponse[]> {
  /**
   * Runs `applyEffect` unless `response` has been handled, and stores both in one transaction.
   * `applyEffect` returns false if it was refused. Returns whether `response` is handled now.
   */
  applyOnce(response: HandledResponse, applyEffect: () => boolean): boolean;
}

export function createHandledResponsesStore(database: Database): HandledResponsesStore {
  const store = createCollectionStore(database, HANDLED_RESPONSES_COLLECTION);

  function applyOnce(response: HandledResponse, applyEffect: () => boolean): boolean {
    const { data, status } = store.getState();
    if (status !== 'ready') {
      return false;
    }
    if (hasHandledResponse(data, response)) {
      return true;
    }
    return database.runTransaction(
      () => applyEffect() && store.update((responses) => addHandledResponse(responses, response)),
    );
  }

  return { ...store, applyOnce };
}
