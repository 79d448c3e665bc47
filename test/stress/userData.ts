import type { AppRuntime } from '../../app/runtime/createAppRuntime';
import type { StoredData } from '../../app/storage/storedData';
import { getCollectionStores } from '../../app/stores/appStores';
import type { FakeDevice } from '../fakes/fakeDevice';

export interface ModelHabit {
  name: string;
  dailyTarget: number;
  weekdays: number[];
  reminderTimes: string[];
  isPaused: boolean;
  countsByDate: Record<string, number>;
}

/** What the user has entered. Actions edit it directly, without any of the app's rules or stores. */
export interface UserData {
  habitsById: Record<string, ModelHabit>;
  tasksById: Record<string, { title: string; done: boolean }>;
  hiddenPackages: string[];
  labelsByPackage: Record<string, string>;
  accentColor: string | null;
  workMin: number;
  hasFocusSession: boolean;
  /** The reminders whose button has counted, as `id@deliveredAtMs`, oldest first. */
  countedDeliveryKeys: string[];
}

function toModelHabit(habit: StoredData['habits'][number], data: StoredData): ModelHabit {
  const { name, reminderTimes, revisions } = habit;
  const { dailyTarget, weekdays, isPaused, amountPerUnit } = revisions.at(-1) ?? revisions[0];
  const countEntries = Object.values(data.habitLogs)
    .flatMap((monthLog) => Object.entries(monthLog[habit.id]?.amountsByDate ?? {}))
    .map(([date, amount]) => [date, amount / amountPerUnit]);
  const countsByDate = Object.fromEntries(countEntries);
  return { name, dailyTarget, weekdays, reminderTimes, isPaused, countsByDate };
}

export function toUserData(data: StoredData): UserData {
  const { habits, tasks, renamedApps, handledResponses } = data;
  return {
    habitsById: Object.fromEntries(habits.map((habit) => [habit.id, toModelHabit(habit, data)])),
    tasksById: Object.fromEntries(tasks.map(({ id, title, done }) => [id, { title, done }])),
    hiddenPackages: data.hiddenApps.map((app) => app.packageName).sort(),
    labelsByPackage: Object.fromEntries(renamedApps.map((app) => [app.packageName, app.label])),
    accentColor: data.settings.accentColor,
    workMin: data.focusConfig.workMin,
    hasFocusSession: !['idle', 'stopped'].includes(data.focusSession.state),
    countedDeliveryKeys: handledResponses.map(({ id, deliveredAtMs }) => `${id}@${deliveredAtMs}`),
  };
}

/** Parses the raw values, so that a fault in the app's reader cannot hide one in its writer. */
export function readStoredData({ keyValueStorage }: FakeDevice): StoredData {
  const entries = [...keyValueStorage.valuesByKey].map(([key, value]) => [
    key,
    JSON.parse(value).data,
  ]);
  const monthEntries = entries.filter(([key]) => key.startsWith('habitLogs/'));
  return { ...Object.fromEntries(entries), habitLogs: Object.fromEntries(monthEntries) };
}

/** Returns what the screens would render from. */
export function readLoadedData({ stores }: AppRuntime): StoredData {
  const entries = Object.entries(getCollectionStores(stores)).map(([key, store]) => [
    key,
    store.getState().data,
  ]);
  return { ...Object.fromEntries(entries), habitLogs: stores.habitLogs.getState().logsByMonth };
}

/** Under Jest, `structuredClone` returns objects of another realm, which never compare as equal. */
export function cloneUserData(data: UserData): UserData {
  return JSON.parse(JSON.stringify(data));
}
