import type { Clock } from '../../services/Clock';
import type { Database } from '../../storage/database';
import type { HabitLogsStore } from './habitLogsStore';
import type { HabitsStore } from './habitsStore';

export interface HabitActionDependencies {
  database: Database;
  clock: Clock;
  habits: HabitsStore;
  habitLogs: HabitLogsStore;
}
