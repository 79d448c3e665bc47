import type { Clock } from '../../services/Clock';
import type { Database } from '../../storage/database';
import { createHabitLogsStore, type HabitLogsStore } from './habitLogsStore';
import { createHabitsStore, type HabitsStore } from './habitsStore';

export interface HabitStores {
  habits: HabitsStore;
  habitLogs: HabitLogsStore;
}

export function createHabitStores(database: Database, clock: Clock): HabitStores {
  return { habits: createHabitsStore(database, clock), habitLogs: createHabitLogsStore(database) };
}
