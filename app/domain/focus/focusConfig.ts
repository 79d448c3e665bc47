import { z } from 'zod';
import { packageNameSchema } from '../apps/appPreferences';
import { createIntegerSchema, type IntegerRange } from '../common/integerRange';

export const WORK_MINUTES_RANGE: IntegerRange = { min: 1, max: 120 };
export const BREAK_MINUTES_RANGE: IntegerRange = { min: 1, max: 60 };
export const CYCLE_COUNT_RANGE: IntegerRange = { min: 1, max: 10 };

const breakMinutesSchema = createIntegerSchema(
  BREAK_MINUTES_RANGE,
  'Choose between 1 and 60 minutes.',
);

export const focusConfigSchema = z.object({
  workMin: createIntegerSchema(WORK_MINUTES_RANGE, 'Choose between 1 and 120 minutes.'),
  breakMin: breakMinutesSchema,
  longBreakMin: breakMinutesSchema,
  cyclesBeforeLong: createIntegerSchema(CYCLE_COUNT_RANGE, 'Choose between 1 and 10 rounds.'),
  blockEnabled: z.boolean(),
  blockedPackages: z.array(packageNameSchema),
});

export type FocusConfig = z.infer<typeof focusConfigSchema>;

export const DEFAULT_FOCUS_CONFIG: FocusConfig = {
  workMin: 25,
  breakMin: 5,
  longBreakMin: 15,
  cyclesBeforeLong: 4,
  blockEnabled: false,
  blockedPackages: [],
};
