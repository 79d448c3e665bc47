import type { Habit } from '../../domain/habits/habit';
import { ensureWaterHabit } from '../../domain/habits/waterHabit';
import type { Clock } from '../../services/Clock';
import { HABITS_COLLECTION } from '../../storage/collections';
import type { Database } from '../../storage/database';
import { type CollectionStore, createCollectionStore } from '../collectionStore';

/** The habits in the user's order. Once loaded, it always contains water. */
export type HabitsStore = CollectionStore<Habit[]>;

export function createHabitsStore(database: Database, clock: Clock): HabitsStore {
  const store = createCollectionStore(database, HABITS_COLLECTION);

  async function load(): Promise<void> {
    await store.load();
    store.update((habits) => ensureWaterHabit(habits, clock.getNowMs()));
  }

  return { ...store, load };
}
