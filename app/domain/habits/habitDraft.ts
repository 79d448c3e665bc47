import { parseIntegerText } from '../common/integerRange';
import type { VolumeUnit } from '../settings/settings';
import { ALL_WEEKDAYS } from '../time/calendar';
import {
  GLASS_SIZE_ML_RANGE,
  type Habit,
  HABIT_COLOR_IDS,
  habitRevisionSchema,
  habitSchema,
} from './habit';
import type { HabitFields } from './habitEdits';
import { getLatestRevision } from './habitRevisions';
import type { HabitTemplate } from './habitTemplates';
import { mergeReminderTimes } from './reminderTimes';
import { type FormatNumber, formatVolumeRange, parseVolumeText, toVolumeText } from './volume';

export interface GlassSizeDraft {
  text: string;
  unit: VolumeUnit;
  /** The size that `text` was filled from. It is saved while `text` is unedited, as fl oz round. */
  initialMl: number;
}

/** The editor's state, with text as typed. */
export interface HabitDraft extends Omit<HabitFields, 'dailyTarget' | 'amountPerUnit'> {
  dailyTarget: string;
  /** null for every habit but water. */
  glassSize: GlassSizeDraft | null;
}

export type HabitDraftChanges = Partial<HabitDraft>;
export type HabitDraftErrors = Partial<Record<keyof HabitDraft, string>>;

type HabitDraftResult =
  { isValid: true; fields: HabitFields } | { isValid: false; errors: HabitDraftErrors };

const habitFieldsSchema = habitSchema
  .pick({ name: true, unit: true, iconId: true, colorId: true, reminderTimes: true })
  .extend(habitRevisionSchema.pick({ dailyTarget: true, weekdays: true }).shape);

const glassSizeSchema = habitRevisionSchema.shape.amountPerUnit.min(GLASS_SIZE_ML_RANGE.min);

function createGlassSizeDraft(sizeMl: number, unit: VolumeUnit): GlassSizeDraft {
  return { text: toVolumeText(sizeMl, unit), unit, initialMl: sizeMl };
}

/** Returns null if the typed size is invalid. */
function parseGlassSize({ text, unit, initialMl }: GlassSizeDraft): number | null {
  const sizeMl = text === toVolumeText(initialMl, unit) ? initialMl : parseVolumeText(text, unit);
  return glassSizeSchema.safeParse(sizeMl).data ?? null;
}

/** Shows the same size in `unit`. Invalid text gives way to the size that the field started with. */
export function convertGlassSizeDraft(glassSize: GlassSizeDraft, unit: VolumeUnit): GlassSizeDraft {
  return createGlassSizeDraft(parseGlassSize(glassSize) ?? glassSize.initialMl, unit);
}

/** Returns the draft of a new habit, in a color that `existingHabits` do not use if one is left. */
export function createEmptyDraft(existingHabits: Habit[]): HabitDraft {
  const usedColorIds = new Set(existingHabits.map((habit) => habit.colorId));
  return {
    name: '',
    unit: 'times',
    iconId: 'sparkles',
    colorId: HABIT_COLOR_IDS.find((colorId) => !usedColorIds.has(colorId)) ?? HABIT_COLOR_IDS[0],
    reminderTimes: [],
    dailyTarget: '1',
    weekdays: [...ALL_WEEKDAYS],
    glassSize: null,
  };
}

export function createDraftFromHabit(habit: Habit, volumeUnit: VolumeUnit): HabitDraft {
  const { name, unit, iconId, colorId, reminderTimes } = habit;
  const { dailyTarget, weekdays, amountPerUnit } = getLatestRevision(habit);
  return {
    name,
    unit,
    iconId,
    colorId,
    reminderTimes,
    dailyTarget: String(dailyTarget),
    weekdays,
    glassSize: habit.builtIn ? createGlassSizeDraft(amountPerUnit, volumeUnit) : null,
  };
}

/** Keeps the weekdays and reminders that the user has already chosen. */
export function applyTemplate(draft: HabitDraft, template: HabitTemplate): HabitDraft {
  return { ...draft, ...template, dailyTarget: String(template.dailyTarget) };
}

/** Returns the fields of `draft` that differ from `initialDraft`. */
export function getDraftChanges(initialDraft: HabitDraft, draft: HabitDraft): HabitDraftChanges {
  const initialValues = new Map(Object.entries(initialDraft));
  return Object.fromEntries(
    Object.entries(draft).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(initialValues.get(field)),
    ),
  );
}

/** Returns water's resulting daily volume, or null while the target or the glass size is invalid. */
export function getDraftDailyVolumeMl({ dailyTarget, glassSize }: HabitDraft): number | null {
  const target = habitFieldsSchema.shape.dailyTarget.safeParse(parseIntegerText(dailyTarget));
  const sizeMl = glassSize && parseGlassSize(glassSize);
  return target.success && sizeMl !== null ? target.data * sizeMl : null;
}

export function validateHabitDraft(
  draft: HabitDraft,
  formatNumber: FormatNumber,
): HabitDraftResult {
  const { glassSize } = draft;
  const amountPerUnit = glassSize ? parseGlassSize(glassSize) : 1;
  const result = habitFieldsSchema.safeParse({
    ...draft,
    dailyTarget: parseIntegerText(draft.dailyTarget),
    weekdays: ALL_WEEKDAYS.filter((weekday) => draft.weekdays.includes(weekday)),
    reminderTimes: mergeReminderTimes(draft.reminderTimes),
  });
  if (result.success && amountPerUnit !== null) {
    return { isValid: true, fields: { ...result.data, amountPerUnit } };
  }
  const errors: HabitDraftErrors = Object.fromEntries(
    (result.error?.issues ?? []).map((issue) => [issue.path[0], issue.message]),
  );
  if (glassSize && amountPerUnit === null) {
    const rangeText = formatVolumeRange(GLASS_SIZE_ML_RANGE, glassSize.unit, formatNumber);
    errors.glassSize = `Choose a glass size ${rangeText}.`;
  }
  return { isValid: false, errors };
}
