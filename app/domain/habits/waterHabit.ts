import { ALL_WEEKDAYS, getLocalDate, toTimestamp } from '../time/calendar';
import type { Habit } from './habit';

/** Fixed, so that logged water stays attached if the habit record has to be recreated. */
export const WATER_HABIT_ID = '00000000-0000-4000-8000-000000000001';

const DEFAULT_GLASS_COUNT = 8;
const DEFAULT_GLASS_SIZE_ML = 250;

export function createWaterHabit(nowMs: number): Habit {
  const today = getLocalDate(nowMs);
  return {
    id: WATER_HABIT_ID,
    name: 'Water',
    unit: 'glasses',
    iconId: 'water',
    colorId: 'cyan',
    reminderTimes: [],
    builtIn: true,
    createdAt: toTimestamp(nowMs),
    startDate: today,
    revisions: [
      {
        effectiveDate: today,
        dailyTarget: DEFAULT_GLASS_COUNT,
        weekdays: [...ALL_WEEKDAYS],
        isPaused: false,
        amountPerUnit: DEFAULT_GLASS_SIZE_ML,
      },
    ],
  };
}

/** Returns `habits` itself if it contains water, and otherwise a copy with water first. */
export function ensureWaterHabit(habits: Habit[], nowMs: number): Habit[] {
  const hasWater = habits.some((habit) => habit.id === WATER_HABIT_ID);
  return hasWater ? habits : [createWaterHabit(nowMs), ...habits];
}
