import type { Task } from '../domain/tasks/task';
import type { Clock } from '../services/Clock';
import { TASKS_COLLECTION } from '../storage/collections';
import type { Database } from '../storage/database';
import { type CollectionStore, createCollectionStore } from './collectionStore';

export type TasksStore = CollectionStore<Task[]>;

export function createTasksStore(database: Database, clock: Clock): TasksStore {
  return createCollectionStore(database, TASKS_COLLECTION);
}
