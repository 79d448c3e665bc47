import { z } from 'zod';
import { normalizeDigits } from './digits';

/** Inclusive bounds. One constant feeds the stored schema, the form rule and the stepper. */
export interface IntegerRange {
  min: number;
  max: number;
}

export function clampToRange(value: number, { min, max }: IntegerRange): number {
  return Math.min(max, Math.max(min, value));
}

/** `message` is shown under the field for every kind of invalid value. */
export function createIntegerSchema({ min, max }: IntegerRange, message: string): z.ZodInt {
  return z.int(message).min(min, message).max(max, message);
}

/** Returns the non-negative integer typed in `text`, or NaN, which every integer schema rejects. */
export function parseIntegerText(text: string): number {
  const asciiText = normalizeDigits(text);
  return /^\s*\d+\s*$/.test(asciiText) ? Number(asciiText) : NaN;
}
