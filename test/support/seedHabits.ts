import type { Habit } from '../../app/domain/habits/habit';
import type { LogsByMonth } from '../../app/domain/habits/habitLog';
import { getHabitLogCollection, HABITS_COLLECTION } from '../../app/storage/collections';
import type { FakeDevice } from '../fakes/fakeDevice';
import { seedCollection } from './testDevice';

/** Stores `habits` and their logs as an earlier process would have. Call it before `startRuntime`. */
export function seedHabits(device: FakeDevice, habits: Habit[], logsByMonth: LogsByMonth = {}) {
  seedCollection(device, HABITS_COLLECTION, habits);
  for (const [month, monthLog] of Object.entries(logsByMonth)) {
    seedCollection(device, getHabitLogCollection(month), monthLog);
  }
}
