import { z } from 'zod';
import { type HabitMonthLog, type LogsByMonth, monthLogSchema } from '../habits/habitLog';
import { monthKeySchema } from '../time/calendar';

function createMemoizedCheck(schema: z.ZodType): (value: unknown) => boolean {
  const validValues = new Set<unknown>();
  return (value) => {
    if (!validValues.has(value) && schema.safeParse(value).success) {
      validValues.add(value);
    }
    return validValues.has(value);
  };
}

/**
 * Returns a schema that applies `monthLogSchema` to every month, but parses each distinct date and
 * amount only once. Parsing every entry of a long history takes over a second without a JIT.
 */
export function createHistorySchema(): z.ZodType<LogsByMonth> {
  const { keyType: habitIdSchema, valueType: logSchema } = monthLogSchema;
  const isValidDate = createMemoizedCheck(logSchema.shape.amountsByDate.keyType);
  const isValidAmount = createMemoizedCheck(logSchema.shape.amountsByDate.valueType);
  const amountsByDate = z.custom<HabitMonthLog['amountsByDate']>(
    (value) =>
      typeof value === 'object' &&
      value !== null &&
      !Array.isArray(value) &&
      Object.keys(value).every(isValidDate) &&
      Object.values(value).every(isValidAmount),
  );
  return z.record(monthKeySchema, z.record(habitIdSchema, logSchema.extend({ amountsByDate })));
}
