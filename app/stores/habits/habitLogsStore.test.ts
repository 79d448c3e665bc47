import { createTestHabit } from '../../../test/fixtures/habits';
import { createDeviceWithHabit } from '../../../test/support/habitRuntime';
import { WATER_HABIT_ID } from '../../domain/habits/waterHabit';
import { createDatabase } from '../../storage/database';
import { encodeValue } from '../../storage/envelope';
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

  it('ignores a key that names no month', async () => {
    const { storage, store } = createSeededStore();
    storage.valuesByKey.set('habitLogs/2027-13', storage.valuesByKey.get('habitLogs/2027-01'));

    await store.loadHistory();

    expect(listLoadedMonths(store)).toEqual(['2026-12', '2027-01']);
  });

  it.each([
    ['a date of another month', { amountsByDate: { '2027-01-21': 3, '2027-02-01': 1 } }],
    ['a negative amount', { amountsByDate: { '2027-01-21': 3, '2027-01-22': -1 } }],
    ['a skip in another month', { skippedDates: ['2027-02-01'] }],
    ['skips that are not a list', { skippedDates: null }],
  ])('drops only %s from a stored month', async (_, invalidFields) => {
    const { storage, store } = createSeededStore();
    const validLog = { amountsByDate: { '2027-01-21': 3 }, skippedDates: [] };
    const storedLog = { [WATER_HABIT_ID]: { ...validLog, ...invalidFields } };
    storage.valuesByKey.set('habitLogs/2027-01', encodeValue(storedLog));

    await store.loadMonth('2027-01');

    expect(store.getState().logsByMonth['2027-01']).toEqual({ [WATER_HABIT_ID]: validLog });
  });

  it('keeps a loaded history when the keys can no longer be listed', async () => {
    const { storage, store } = createSeededStore();
    await store.loadHistory();
    storage.getAllKeys = () => Promise.reject(new Error('disk I/O error'));

    await store.loadHistory();

    expect(store.getState().historyStatus).toBe('ready');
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
