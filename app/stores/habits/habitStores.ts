import type { HabitDraftChanges } from '../../domain/habits/habitDraft';
import type { Clock } from '../../services/Clock';
import type { Database } from '../../storage/database';
import { createHabitDayActions, type HabitDayActions } from './habitDayActions';
import { createHabitEditActions, type HabitEditActions } from './habitEditActions';
import { createHabitLogsStore, type HabitLogsStore } from './habitLogsStore';
import { createHabitsStore, type HabitsStore } from './habitsStore';

export interface HabitStores {
  habits: HabitsStore;
  habitLogs: HabitLogsStore;
  /** Every user change to a habit or its logs. The actions keep the two stores consistent. */
  habitActions: HabitDayActions & HabitEditActions;
  /** Unsaved edits by habit id, in memory only. The key `undefined` holds those of a new habit. */
  habitDraftCache: Map<string | undefined, HabitDraftChanges>;
}

export function createHabitStores(database: Database, clock: Clock): HabitStores {
  const habits = createHabitsStore(database, clock);
  const habitLogs = createHabitLogsStore(database);
  const dependencies = { database, clock, habits, habitLogs };
  const habitActions = {
    ...createHabitDayActions(dependencies),
    ...createHabitEditActions(dependencies),
  };
  return { habits, habitLogs, habitActions, habitDraftCache: new Map() };
}
