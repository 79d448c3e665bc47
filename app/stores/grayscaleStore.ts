import type { GrayscaleSchedule } from '../domain/grayscale/grayscaleSchedule';
import type { AppServices } from '../services/AppServices';
import { GRAYSCALE_SCHEDULE_COLLECTION } from '../storage/collections';
import type { Database } from '../storage/database';
import { type CollectionStore, createCollectionStore } from './collectionStore';

export type GrayscaleStore = CollectionStore<GrayscaleSchedule>;

export function createGrayscaleStore(database: Database, services: AppServices): GrayscaleStore {
  return createCollectionStore(database, GRAYSCALE_SCHEDULE_COLLECTION);
}
