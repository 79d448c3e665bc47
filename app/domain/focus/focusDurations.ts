import { parseIntegerText } from '../common/integerRange';
import { type FocusConfig, focusConfigSchema } from './focusConfig';

export const DURATION_FIELDS = ['workMin', 'breakMin', 'longBreakMin', 'cyclesBeforeLong'] as const;

export type DurationField = (typeof DURATION_FIELDS)[number];
export type FocusDurations = Pick<FocusConfig, DurationField>;

export const FOCUS_PRESETS: { name: string; durations: FocusDurations }[] = [
  { name: 'Quick', durations: { workMin: 15, breakMin: 3, longBreakMin: 10, cyclesBeforeLong: 4 } },
  {
    name: 'Classic',
    durations: { workMin: 25, breakMin: 5, longBreakMin: 15, cyclesBeforeLong: 4 },
  },
  { name: 'Deep', durations: { workMin: 50, breakMin: 10, longBreakMin: 30, cyclesBeforeLong: 2 } },
];

export function hasSameDurations(first: FocusDurations, second: FocusDurations): boolean {
  return DURATION_FIELDS.every((field) => first[field] === second[field]);
}

/** Returns the message to show under `field`, or undefined if `text` is valid. */
export function getDurationError(field: DurationField, text: string): string | undefined {
  return focusConfigSchema.shape[field].safeParse(parseIntegerText(text)).error?.issues[0]?.message;
}
