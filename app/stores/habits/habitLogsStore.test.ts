import { createTestHabit } from '../../../test/fixtures/habits';
import { createDeviceWithHabit } from '../../../test/support/habitRuntime';
import { createDatabase } from '../../storage/database';
import { createHabitLogsStore } from './habitLogsStore';

function createSeededStore() {
  const device = createDeviceWithHabit(createTestHabit(), { '2026-12-31': 2, '2027-01-21': 3 });
  const store = createHabitLogsStore(createDatabase(device.keyValueStorage, device.clock));
  return { storage: device.keyValueStorage, store };
}

function listLoadedMonths(store) {
  return Object.keys(store.getState().logsByMonth).sort();
}

describe('habitLogsStore', () => {
  it('loads one month without the history', async () => {
    const { store } = createSeededStore();

    await store.loadMonth('2027-01');

    expect(listLoadedMonths(store)).toEqual(['2027-01']);
    expect(store.getState().historyStatus).toBe('loading');
  });

  it('reads a month once for concurrent callers', async () => {
    const { storage, store } = createSeededStore();
    const getItem = jest.spyOn(storage, 'getItem');

    await Promise.all([store.loadMonth('2027-01'), store.loadMonth('2027-01')]);

    expect(getItem).toHaveBeenCalledTimes(1);
  });

  it('refuses to update a month that has not loaded', () => {
    const { store } = createSeededStore();

    const didUpdate = store.updateMonth('2027-01', () => ({}));

    expect(didUpdate).toBe(false);
  });

  it('keeps an unwritten update when the history loads', async () => {
    const { storage, store } = createSeededStore();
    storage.setWriteDelay(1000);
    await store.loadMonth('2027-01');
    store.updateMonth('2027-01', () => ({}));

    await store.loadHistory();

    expect(store.getState().logsByMonth['2027-01']).toEqual({});
  });

  it('keeps the readable months when one read fails', async () => {
    const { storage, store } = createSeededStore();
    storage.failNextRead('habitLogs/2026-12');

    await store.loadHistory();

    expect(listLoadedMonths(store)).toEqual(['2027-01']);
    expect(store.getState().historyStatus).toBe('failed');
  });

  it('reads a failed month again on a retry', async () => {
    const { storage, store } = createSeededStore();
    storage.failNextRead('habitLogs/2026-12');
    await store.loadHistory();

    await store.retryHistory();

    expect(listLoadedMonths(store)).toEqual(['2026-12', '2027-01']);
    expect(store.getState().historyStatus).toBe('ready');
  });
});
