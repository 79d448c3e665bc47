import { createStore } from 'zustand/vanilla';
import type { LogsByMonth, MonthLog } from '../../domain/habits/habitLog';
import { type MonthKey, monthKeySchema } from '../../domain/time/calendar';
import { getHabitLogCollection, HABIT_LOG_KEY_PREFIX } from '../../storage/collections';
import type { Database } from '../../storage/database';
import type { LoadStatus, ReadonlyStore } from '../collectionStore';

export interface HabitLogsState {
  /** Holds exactly the months that have loaded. */
  logsByMonth: LogsByMonth;
  /** `ready` once every stored month has loaded. Statistics are incomplete until then. */
  historyStatus: LoadStatus;
}

export interface HabitLogsStore extends ReadonlyStore<HabitLogsState> {
  /** Reads `month` once; later calls share the result. Resolves to false if the read failed. */
  loadMonth(month: MonthKey): Promise<boolean>;
  /** Loads every stored month. */
  loadHistory(): Promise<void>;
  /** Like `loadHistory`, and reads again the months that failed. */
  retryHistory(): Promise<void>;
  /** Like `CollectionStore.update`, for one month. Await `loadMonth(month)` first. */
  updateMonth(month: MonthKey, transform: (monthLog: MonthLog) => MonthLog): boolean;
}

export function createHabitLogsStore(database: Database): HabitLogsStore {
  const { setState, ...store } = createStore<HabitLogsState>(() => ({
    logsByMonth: {},
    historyStatus: 'loading',
  }));
  const loadsByMonth = new Map<MonthKey, Promise<boolean>>();
  const failedMonths = new Set<MonthKey>();

  function mergeMonths(changedLogs: LogsByMonth): void {
    setState(({ logsByMonth }) => ({ logsByMonth: { ...logsByMonth, ...changedLogs } }));
  }

  /**
   * Reads `months` one at a time, so that frames and taps run in between, and publishes them in one
   * state change, so that subscribers recompute once.
   */
  async function readMonths(months: MonthKey[]): Promise<void> {
    const generation = database.getGeneration();
    const loadedLogs: LogsByMonth = {};
    for (const month of months) {
      const monthLog = await database.read(getHabitLogCollection(month));
      if (generation !== database.getGeneration()) {
        return;
      }
      if (monthLog === null) {
        failedMonths.add(month);
      } else {
        loadedLogs[month] = monthLog;
      }
    }
    mergeMonths(loadedLogs);
  }

  async function loadMonths(months: MonthKey[]): Promise<boolean> {
    const unreadMonths = months.filter((month) => !loadsByMonth.has(month));
    if (unreadMonths.length > 0) {
      const read = readMonths(unreadMonths);
      for (const month of unreadMonths) {
        const load = read.then(() => month in store.getState().logsByMonth);
        loadsByMonth.set(month, load);
      }
    }
    const results = await Promise.all(months.map((month) => loadsByMonth.get(month)));
    return results.every(Boolean);
  }

  async function loadHistory(): Promise<void> {
    if (store.getState().historyStatus === 'ready') {
      return;
    }
    const generation = database.getGeneration();
    const keys = await database.listKeys(HABIT_LOG_KEY_PREFIX);
    const storedMonths = (keys ?? [])
      .map((key) => key.slice(HABIT_LOG_KEY_PREFIX.length))
      .filter((month) => monthKeySchema.safeParse(month).success);
    const didLoadMonths = await loadMonths(storedMonths);
    if (generation === database.getGeneration()) {
      setState({ historyStatus: keys !== null && didLoadMonths ? 'ready' : 'failed' });
    }
  }

  async function retryHistory(): Promise<void> {
    const months = [...failedMonths];
    failedMonths.clear();
    months.forEach((month) => loadsByMonth.delete(month));
    await loadMonths(months);
    await loadHistory();
  }

  function updateMonth(month: MonthKey, transform: (monthLog: MonthLog) => MonthLog): boolean {
    const monthLog = store.getState().logsByMonth[month];
    if (monthLog === undefined) {
      return false;
    }
    const nextMonthLog = transform(monthLog);
    if (nextMonthLog !== monthLog) {
      database.write(getHabitLogCollection(month), nextMonthLog);
      mergeMonths({ [month]: nextMonthLog });
    }
    return true;
  }

  /** A month that was requested earlier counts as loaded, and is empty unless `newLogs` has it. */
  function replaceLogs(newLogs: LogsByMonth): void {
    const logsByMonth: LogsByMonth = {};
    for (const month of [...loadsByMonth.keys(), ...Object.keys(newLogs)]) {
      logsByMonth[month] = newLogs[month] ?? {};
      loadsByMonth.set(month, Promise.resolve(true));
    }
    failedMonths.clear();
    setState({ logsByMonth, historyStatus: 'ready' });
  }

  database.addReplacementListener(({ habitLogs }) => replaceLogs(habitLogs));

  return {
    ...store,
    loadMonth: (month) => loadMonths([month]),
    loadHistory,
    retryHistory,
    updateMonth,
  };
}
