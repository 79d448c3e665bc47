import type { Habit } from '../../app/domain/habits/habit';
import { getHabitDay } from '../../app/domain/habits/habitDay';
import { getHabitDetail } from '../../app/domain/habits/habitDetail';
import type { HabitFields } from '../../app/domain/habits/habitEdits';
import { getLatestRevision } from '../../app/domain/habits/habitRevisions';
import type { DateKey } from '../../app/domain/time/calendar';
import type { AppRuntime } from '../../app/runtime/createAppRuntime';
import type { FakeDevice, FakeDeviceOptions } from '../fakes/fakeDevice';
import { createTestLogs, type TestEntries } from '../fixtures/habits';
import { seedHabits } from './seedHabits';
import { createTestDevice, startRuntime } from './testDevice';

export function createDeviceWithHabit(
  habit: Habit,
  entries: TestEntries = {},
  options: Partial<FakeDeviceOptions> = {},
) {
  const device = createTestDevice(options);
  seedHabits(device, [habit], createTestLogs({ [habit.id]: entries }));
  return device;
}

export async function startWithHabit(...parameters: Parameters<typeof createDeviceWithHabit>) {
  const device = createDeviceWithHabit(...parameters);
  const runtime = await startRuntime(device);
  return { device, runtime, habitActions: runtime.stores.habitActions };
}

export function readHabit({ stores }: AppRuntime, habitId: string) {
  const habit = stores.habits.getState().data.find(({ id }) => id === habitId);
  if (habit === undefined) {
    throw new Error(`the habits store has no habit with id ${habitId}`);
  }
  return habit;
}

/** Returns the day as a screen would derive it. `date` defaults to today. */
export function readDay(runtime: AppRuntime, habitId: string, date?: DateKey) {
  const { today } = runtime.stores.system.getState();
  const { logsByMonth } = runtime.stores.habitLogs.getState();
  return getHabitDay(readHabit(runtime, habitId), logsByMonth, date ?? today, today);
}

export function readDetail(runtime: AppRuntime, habitId: string) {
  const { today, locale } = runtime.stores.system.getState();
  const { logsByMonth } = runtime.stores.habitLogs.getState();
  const habit = readHabit(runtime, habitId);
  return getHabitDetail({ habit, logsByMonth, today, firstWeekday: locale.firstWeekday });
}

/** Returns what the editor would save for `habit` after `changes`. */
export function createEditedFields(habit: Habit, changes: Partial<HabitFields> = {}): HabitFields {
  const { name, unit, iconId, colorId, reminderTimes } = habit;
  const { dailyTarget, weekdays, amountPerUnit } = getLatestRevision(habit);
  const rules = { dailyTarget, weekdays, amountPerUnit };
  return { name, unit, iconId, colorId, reminderTimes, ...rules, ...changes };
}

/** Makes every read of `failingKey` reject, including the reads that retry it. */
export function failEveryRead({ keyValueStorage }: FakeDevice, failingKey: string) {
  const { getItem } = keyValueStorage;
  keyValueStorage.getItem = (key) => {
    keyValueStorage.failNextRead(failingKey);
    return getItem(key);
  };
}
