import { z } from 'zod';
import { type Habit, habitSchema } from '../domain/habits/habit';
import { type MonthLog, monthLogSchema } from '../domain/habits/habitLog';
import {
  type HandledResponse,
  handledResponseSchema,
} from '../domain/notifications/handledResponse';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '../domain/settings/settings';
import type { MonthKey } from '../domain/time/calendar';

/** One stored value: its key, its schema, and what stands in when nothing usable is stored. */
export interface Collection<Data> {
  key: string;
  schema: z.ZodType<Data>;
  defaultData: Data;
}

export const HABIT_LOG_KEY_PREFIX = 'habitLogs/';

export const SETTINGS_COLLECTION: Collection<Settings> = {
  key: 'settings',
  schema: settingsSchema,
  defaultData: DEFAULT_SETTINGS,
};

export const HABITS_COLLECTION: Collection<Habit[]> = {
  key: 'habits',
  schema: z.array(habitSchema),
  defaultData: [],
};

export const HANDLED_RESPONSES_COLLECTION: Collection<HandledResponse[]> = {
  key: 'handledResponses',
  schema: z.array(handledResponseSchema),
  defaultData: [],
};

export function getHabitLogCollection(month: MonthKey): Collection<MonthLog> {
  return { key: `${HABIT_LOG_KEY_PREFIX}${month}`, schema: monthLogSchema, defaultData: {} };
}
