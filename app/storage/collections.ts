import { z } from 'zod';
import {
  type AppReference,
  appReferenceSchema,
  type HiddenApp,
  hiddenAppSchema,
  type RenamedApp,
  renamedAppSchema,
} from '../domain/apps/appPreferences';
import {
  DEFAULT_SNAPSHOT_RECORD,
  type SnapshotRecord,
  snapshotRecordSchema,
} from '../domain/backup/snapshotRecord';
import { type BellDismissal, bellDismissalSchema } from '../domain/bell/bellDismissal';
import {
  DEFAULT_FOCUS_CONFIG,
  type FocusConfig,
  focusConfigSchema,
} from '../domain/focus/focusConfig';
import {
  type FocusSession,
  focusSessionSchema,
  IDLE_FOCUS_SESSION,
} from '../domain/focus/focusSession';
import {
  DEFAULT_GRAYSCALE_SCHEDULE,
  type GrayscaleSchedule,
  grayscaleScheduleSchema,
} from '../domain/grayscale/grayscaleSchedule';
import { type Habit, habitSchema } from '../domain/habits/habit';
import type { MonthLog } from '../domain/habits/habitLog';
import {
  type HandledResponse,
  handledResponseSchema,
} from '../domain/notifications/handledResponse';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '../domain/settings/settings';
import { type Task, taskSchema } from '../domain/tasks/task';
import type { MonthKey } from '../domain/time/calendar';
import { createMonthLogSchema, salvageMonthLog } from './logSchemas';
import { salvageData } from './salvageData';
import { salvageHabits } from './salvageHabits';

/** One stored value: its key, its schema, and its default for when nothing usable is stored. */
export interface Collection<Data, Key extends string = string> {
  key: Key;
  schema: z.ZodType<Data>;
  defaultData: Data;
  /** Returns the usable part of damaged data. The default is `salvageData` with `defaultData`. */
  salvage?(data: unknown): Data;
  /** Holds nothing that the user entered, so its loss is no reason to offer the snapshot. */
  isDisposable?: boolean;
}

export const HABIT_LOG_KEY_PREFIX = 'habitLogs/';

export const SETTINGS_COLLECTION: Collection<Settings, 'settings'> = {
  key: 'settings',
  schema: settingsSchema,
  defaultData: DEFAULT_SETTINGS,
  // Damaged settings are not a first launch, so Home opens.
  salvage: (data) =>
    salvageData(settingsSchema, data, { ...DEFAULT_SETTINGS, onboardingDone: true }),
};

export const HABITS_COLLECTION: Collection<Habit[], 'habits'> = {
  key: 'habits',
  schema: z.array(habitSchema),
  defaultData: [],
  salvage: salvageHabits,
};

export const HANDLED_RESPONSES_COLLECTION: Collection<HandledResponse[], 'handledResponses'> = {
  key: 'handledResponses',
  schema: z.array(handledResponseSchema),
  defaultData: [],
  isDisposable: true,
};

export const HIDDEN_APPS_COLLECTION: Collection<HiddenApp[], 'hiddenApps'> = {
  key: 'hiddenApps',
  schema: z.array(hiddenAppSchema),
  defaultData: [],
};

export const FAVORITE_APPS_COLLECTION: Collection<AppReference[], 'favoriteApps'> = {
  key: 'favoriteApps',
  schema: z.array(appReferenceSchema),
  defaultData: [],
};

export const RENAMED_APPS_COLLECTION: Collection<RenamedApp[], 'renamedApps'> = {
  key: 'renamedApps',
  schema: z.array(renamedAppSchema),
  defaultData: [],
};

export const TASKS_COLLECTION: Collection<Task[], 'tasks'> = {
  key: 'tasks',
  schema: z.array(taskSchema),
  defaultData: [],
};

export const BELL_DISMISSALS_COLLECTION: Collection<BellDismissal[], 'bellDismissals'> = {
  key: 'bellDismissals',
  schema: z.array(bellDismissalSchema),
  defaultData: [],
  isDisposable: true,
};

export const FOCUS_CONFIG_COLLECTION: Collection<FocusConfig, 'focusConfig'> = {
  key: 'focusConfig',
  schema: focusConfigSchema,
  defaultData: DEFAULT_FOCUS_CONFIG,
};

export const FOCUS_SESSION_COLLECTION: Collection<FocusSession, 'focusSession'> = {
  key: 'focusSession',
  schema: focusSessionSchema,
  defaultData: IDLE_FOCUS_SESSION,
  isDisposable: true,
};

export const GRAYSCALE_SCHEDULE_COLLECTION: Collection<GrayscaleSchedule, 'grayscaleSchedule'> = {
  key: 'grayscaleSchedule',
  schema: grayscaleScheduleSchema,
  defaultData: DEFAULT_GRAYSCALE_SCHEDULE,
};

export const SNAPSHOT_RECORD_COLLECTION: Collection<SnapshotRecord, 'snapshotRecord'> = {
  key: 'snapshotRecord',
  schema: snapshotRecordSchema,
  defaultData: DEFAULT_SNAPSHOT_RECORD,
  isDisposable: true,
};

/** Every collection with a fixed key. Loading, backup, restore and reset derive from this list. */
export const COLLECTIONS = [
  SETTINGS_COLLECTION,
  HABITS_COLLECTION,
  HANDLED_RESPONSES_COLLECTION,
  HIDDEN_APPS_COLLECTION,
  FAVORITE_APPS_COLLECTION,
  RENAMED_APPS_COLLECTION,
  TASKS_COLLECTION,
  BELL_DISMISSALS_COLLECTION,
  FOCUS_CONFIG_COLLECTION,
  FOCUS_SESSION_COLLECTION,
  GRAYSCALE_SCHEDULE_COLLECTION,
  SNAPSHOT_RECORD_COLLECTION,
];

export function getHabitLogCollection(month: MonthKey): Collection<MonthLog> {
  return {
    key: `${HABIT_LOG_KEY_PREFIX}${month}`,
    // Every log calls this function for the key alone, so the schema is built only for a read.
    schema: z.lazy(() => createMonthLogSchema(month)),
    defaultData: {},
    salvage: (data) => salvageMonthLog(month, data),
  };
}
