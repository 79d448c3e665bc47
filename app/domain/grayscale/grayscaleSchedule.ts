import { z } from 'zod';
import { ALL_WEEKDAYS, timestampSchema, weekdaysSchema } from '../time/calendar';
import { timeOfDaySchema } from '../time/timeOfDay';

const weeklyWindowSchema = z
  .object({ start: timeOfDaySchema, end: timeOfDaySchema, days: weekdaysSchema })
  .refine(({ start, end }) => start !== end, {
    path: ['end'],
    error: 'Choose an end that differs from the start.',
  });

export const grayscaleScheduleSchema = weeklyWindowSchema.safeExtend({
  enabled: z.boolean(),
  /** The last manual change. Without `expiresAt` it holds until the next manual change. */
  override: z.object({ isOn: z.boolean(), expiresAt: timestampSchema.nullable() }).nullable(),
});

/** A window whose `end` is before its `start` ends on the day after each of `days`. */
export type WeeklyWindow = z.infer<typeof weeklyWindowSchema>;
export type GrayscaleSchedule = z.infer<typeof grayscaleScheduleSchema>;

export const DEFAULT_GRAYSCALE_SCHEDULE: GrayscaleSchedule = {
  enabled: false,
  start: '22:00',
  end: '07:00',
  days: [...ALL_WEEKDAYS],
  override: null,
};

interface WeeklyWindowValidation {
  isValid: boolean;
  errors: { end?: string; days?: string };
}

export function validateWeeklyWindow(weeklyWindow: WeeklyWindow): WeeklyWindowValidation {
  const { error } = weeklyWindowSchema.safeParse(weeklyWindow);
  if (error === undefined) {
    return { isValid: true, errors: {} };
  }
  const { end, days } = z.flattenError(error).fieldErrors;
  return { isValid: false, errors: { end: end?.[0], days: days?.[0] } };
}
