import { z } from 'zod';
import {
  type HabitMonthLog,
  type LogsByMonth,
  type MonthLog,
  monthLogSchema,
} from '../domain/habits/habitLog';
import { dateKeySchema, type MonthKey, monthKeySchema } from '../domain/time/calendar';
import { salvageData } from './salvageData';

const habitIdSchema = monthLogSchema.keyType;
const amountSchema = monthLogSchema.valueType.shape.amountsByDate.valueType;

function createMemoizedCheck(schema: z.ZodType): (value: unknown) => boolean {
  const validValues = new Set<unknown>();
  return (value) => {
    if (validValues.has(value)) {
      return true;
    }
    const isValid = schema.safeParse(value).success;
    if (isValid) {
      validValues.add(value);
    }
    return isValid;
  };
}

/**
 * Returns the equivalent of `monthLogSchema` that parses each distinct date and amount only once.
 * Parsing every entry of a long history takes over a second without a JIT.
 */
function createMemoizedLogSchema(dateSchema: z.ZodISODate): z.ZodType<MonthLog> {
  const isValidDate = createMemoizedCheck(dateSchema);
  const isValidAmount = createMemoizedCheck(amountSchema);
  const amountsByDate = z.custom<HabitMonthLog['amountsByDate']>(
    (value) =>
      typeof value === 'object' &&
      value !== null &&
      !Array.isArray(value) &&
      Object.keys(value).every(isValidDate) &&
      Object.values(value).every(isValidAmount),
  );
  return z.record(habitIdSchema, z.object({ amountsByDate, skippedDates: z.array(dateSchema) }));
}

export function createHistorySchema(): z.ZodType<LogsByMonth> {
  return z.record(monthKeySchema, createMemoizedLogSchema(dateKeySchema));
}

/** Rejects a date outside `month`: no screen would show it, and no backup with it would restore. */
export function createMonthLogSchema(month: MonthKey): z.ZodType<MonthLog> {
  return createMemoizedLogSchema(dateKeySchema.startsWith(month));
}

/** Returns the valid entries of `data` that are dated in `month`. */
export function salvageMonthLog(month: MonthKey, data: unknown): MonthLog {
  const dateSchema = dateKeySchema.startsWith(month);
  const logSchema = z.object({
    amountsByDate: z.record(dateSchema, amountSchema),
    skippedDates: z.array(dateSchema),
  });
  const logsByHabitId = salvageData(z.record(habitIdSchema, z.unknown()), data, {});
  return Object.fromEntries(
    Object.entries(logsByHabitId).map(([habitId, log]) => [
      habitId,
      salvageData(logSchema, log, { amountsByDate: {}, skippedDates: [] }),
    ]),
  );
}
