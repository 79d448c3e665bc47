import { z } from 'zod';
import { idSchema } from '../common/id';
import { createIntegerSchema, type IntegerRange } from '../common/integerRange';
import { createTextSchema } from '../common/text';
import { dateKeySchema, timestampSchema, weekdaysSchema } from '../time/calendar';
import { timeOfDaySchema } from '../time/timeOfDay';

export const MAX_HABIT_COUNT = 100;
export const MAX_REMINDERS_PER_HABIT = 10;
/** Android allows an app 500 pending alarms. */
export const MAX_TOTAL_REMINDERS = 400;
export const DAILY_TARGET_RANGE: IntegerRange = { min: 1, max: 100 };
export const GLASS_SIZE_ML_RANGE: IntegerRange = { min: 50, max: 1000 };

export const REMINDER_LIMIT_MESSAGE = `A habit can have up to ${MAX_REMINDERS_PER_HABIT} reminders.`;

const MAX_NAME_LENGTH = 40;
const MAX_UNIT_LENGTH = 20;

export const HABIT_COLOR_IDS = [
  'amber',
  'pink',
  'violet',
  'blue',
  'cyan',
  'green',
  'red',
  'fuchsia',
  'indigo',
  'teal',
  'olive',
  'slate',
] as const;

/** Each id is the name of an Ionicons glyph that has an `-outline` variant. */
export const HABIT_ICON_IDS = [
  'barbell',
  'book',
  'leaf',
  'walk',
  'bed',
  'nutrition',
  'sunny',
  'musical-notes',
  'medkit',
  'heart',
  'bicycle',
  'pencil',
  'water',
  'language',
  'body',
  'brush',
  'call',
  'sparkles',
] as const;

/** The rules of a habit from `effectiveDate` until the next revision. */
export const habitRevisionSchema = z.object({
  effectiveDate: dateKeySchema,
  dailyTarget: createIntegerSchema(DAILY_TARGET_RANGE, 'Choose a target between 1 and 100.'),
  weekdays: weekdaysSchema,
  isPaused: z.boolean(),
  /** The logged amount that counts as one unit: 1, or the glass size in ml for water. */
  amountPerUnit: z.int().min(1).max(GLASS_SIZE_ML_RANGE.max),
});

export type HabitRevision = z.infer<typeof habitRevisionSchema>;

function hasAscendingDates(revisions: HabitRevision[]): boolean {
  return revisions.every(
    (revision, index) => revision.effectiveDate > (revisions[index - 1]?.effectiveDate ?? ''),
  );
}

export const habitSchema = z.object({
  id: idSchema,
  name: createTextSchema(MAX_NAME_LENGTH, 'Give your habit a name.'),
  unit: createTextSchema(MAX_UNIT_LENGTH, 'Name what you count, such as pages.'),
  iconId: z.enum(HABIT_ICON_IDS),
  colorId: z.enum(HABIT_COLOR_IDS),
  reminderTimes: z.array(timeOfDaySchema).max(MAX_REMINDERS_PER_HABIT, REMINDER_LIMIT_MESSAGE),
  builtIn: z.boolean(),
  createdAt: timestampSchema,
  /** The first date that statistics count. Filling in an earlier date moves it back. */
  startDate: dateKeySchema,
  /** Oldest first. The first revision also applies to every date before its `effectiveDate`. */
  revisions: z.tuple([habitRevisionSchema], habitRevisionSchema).refine(hasAscendingDates),
});

export type Habit = z.infer<typeof habitSchema>;
export type HabitColorId = Habit['colorId'];
export type HabitIconId = Habit['iconId'];
