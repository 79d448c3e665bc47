import { createStore } from 'zustand/vanilla';
import {
  applyManualChange,
  disableSchedule,
  enableSchedule,
} from '../domain/grayscale/grayscaleEdits';
import {
  type GrayscaleSchedule,
  validateWeeklyWindow,
  type WeeklyWindow,
} from '../domain/grayscale/grayscaleSchedule';
import type { AppServices } from '../services/AppServices';
import { GRAYSCALE_SCHEDULE_COLLECTION } from '../storage/collections';
import type { Database } from '../storage/database';
import { type CollectionStore, createCollectionStore, type ReadonlyStore } from './collectionStore';

export interface GrayscaleStore extends CollectionStore<GrayscaleSchedule> {
  /** What the system last reported, which can differ from the schedule. It is not stored. */
  display: ReadonlyStore<{ isOn: boolean }>;
  refreshDisplay(): Promise<void>;
  /** Does nothing until the schedule has loaded. Rejects, storing nothing, if the system refuses. */
  setManually(isOn: boolean): Promise<void>;
  /** Throws a `RangeError` unless `weeklyWindow` passes `validateWeeklyWindow`. */
  enableSchedule(weeklyWindow: WeeklyWindow): void;
  disableSchedule(): void;
}

export function createGrayscaleStore(
  database: Database,
  { clock, grayscale }: Pick<AppServices, 'clock' | 'grayscale'>,
): GrayscaleStore {
  const store = createCollectionStore(database, GRAYSCALE_SCHEDULE_COLLECTION);
  const display = createStore(() => ({ isOn: false }));

  return {
    ...store,
    display,
    async refreshDisplay() {
      display.setState({ isOn: await grayscale.isOn() });
    },
    async setManually(isOn) {
      if (store.getState().status !== 'ready') {
        return;
      }
      await grayscale.set(isOn);
      display.setState({ isOn });
      store.update((schedule) => applyManualChange(schedule, isOn, clock.getNowMs()));
    },
    enableSchedule(weeklyWindow) {
      if (!validateWeeklyWindow(weeklyWindow).isValid) {
        throw new RangeError(
          `weeklyWindow needs a weekday and two distinct times, received ${JSON.stringify(weeklyWindow)}`,
        );
      }
      store.update((schedule) => enableSchedule(schedule, weeklyWindow, clock.getNowMs()));
    },
    disableSchedule() {
      store.update(disableSchedule);
    },
  };
}
