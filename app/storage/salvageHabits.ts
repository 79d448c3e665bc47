import { z } from 'zod';
import { idSchema } from '../domain/common/id';
import { type Habit, habitRevisionSchema, habitSchema } from '../domain/habits/habit';
import { WATER_HABIT_ID } from '../domain/habits/waterHabit';
import { toTimestamp } from '../domain/time/calendar';
import { salvageData } from './salvageData';

const identifiedRecordSchema = z.looseObject({ id: idSchema });

function replaceInvalidFields(record: z.infer<typeof identifiedRecordSchema>): Habit | null {
  const [first, ...others] = salvageData(z.array(habitRevisionSchema), record.revisions, []);
  if (first === undefined) {
    return null;
  }
  return salvageData(habitSchema, record, {
    id: record.id,
    name: 'Unnamed habit',
    unit: 'times',
    iconId: 'sparkles',
    colorId: 'slate',
    reminderTimes: [],
    builtIn: record.id === WATER_HABIT_ID,
    createdAt: toTimestamp(Date.parse(first.effectiveDate)),
    startDate: first.effectiveDate,
    revisions: [first, ...others],
  });
}

/** Keeps each habit that has an id and a valid revision, which are what its history depends on. */
export function salvageHabits(data: unknown): Habit[] {
  const records = salvageData(z.array(identifiedRecordSchema), data, []);
  return salvageData(z.array(habitSchema), records.map(replaceInvalidFields), []);
}
