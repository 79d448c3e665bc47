import type { FocusSession } from '../../domain/focus/focusSession';
import type { Clock } from '../../services/Clock';
import { FOCUS_SESSION_COLLECTION } from '../../storage/collections';
import type { Database } from '../../storage/database';
import { type CollectionStore, createCollectionStore } from '../collectionStore';
import type { FocusConfigStore } from './focusConfigStore';

export type FocusSessionStore = CollectionStore<FocusSession>;

export function createFocusSessionStore(
  database: Database,
  clock: Clock,
  focusConfig: FocusConfigStore,
): FocusSessionStore {
  return createCollectionStore(database, FOCUS_SESSION_COLLECTION);
}
