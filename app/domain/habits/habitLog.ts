import { z } from 'zod';
import { idSchema } from '../common/id';
import type { IntegerRange } from '../common/integerRange';
import { dateKeySchema, type MonthKey } from '../time/calendar';
import { GLASS_SIZE_ML_RANGE } from './habit';

export const DAILY_COUNT_RANGE: IntegerRange = { min: 0, max: 9999 };

const MAX_DAILY_AMOUNT = DAILY_COUNT_RANGE.max * GLASS_SIZE_ML_RANGE.max;

/** One habit's entries in one month. A date's count is `floor(amount / amountPerUnit)`. */
const habitMonthLogSchema = z.object({
  amountsByDate: z.record(dateKeySchema, z.int().min(0).max(MAX_DAILY_AMOUNT)),
  skippedDates: z.array(dateKeySchema),
});

/** Every habit's entries in one month, by habit id. */
export const monthLogSchema = z.record(idSchema, habitMonthLogSchema);

export type HabitMonthLog = z.infer<typeof habitMonthLogSchema>;
export type MonthLog = z.infer<typeof monthLogSchema>;
export type LogsByMonth = Record<MonthKey, MonthLog>;
