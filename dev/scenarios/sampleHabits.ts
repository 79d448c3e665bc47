import {
  type Habit,
  HABIT_COLOR_IDS,
  HABIT_ICON_IDS,
  MAX_HABIT_COUNT,
} from '../../app/domain/habits/habit';
import {
  type DateKey,
  addDays,
  getWeekday,
  toDateKey,
  toDayIndex,
} from '../../app/domain/time/calendar';
import { getHabitLogCollection, HABITS_COLLECTION } from '../../app/storage/collections';
import {
  createTestHabit,
  createTestLogs,
  createTestWaterHabit,
  type TestEntries,
} from '../../test/fixtures/habits';
import { createSeededRandom } from '../../test/fixtures/seededRandom';
import { createStoredEntry, type StoredEntry } from './storedEntry';

const SAMPLE_DAY_COUNT = 170;
const MAX_DAY_COUNT = 5 * 365;
const SEED = 7;
const LONGEST_NAMES = [
  'Practice the cello before breakfast 🎻🌅🎶🎼',
  'قراءة عشرين صفحة من كتاب كل يوم قبل نومي',
  'WWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWW',
];

interface SampleHabit {
  habit: Habit;
  todayCount: number;
}

/** Returns a day that meets `dailyTarget` 85% of the time, and is otherwise partial, missed or skipped. */
function generateCount(dailyTarget: number, getRandom: () => number): number | 'skipped' {
  const outcome = getRandom();
  if (outcome < 0.85) {
    return dailyTarget + Math.floor(getRandom() * dailyTarget * 0.3);
  }
  return outcome < 0.96 ? Math.floor(getRandom() ** 2 * dailyTarget) : 'skipped';
}

function generateHistory(
  { habit, todayCount }: SampleHabit,
  today: DateKey,
  getRandom: () => number,
): TestEntries {
  const { dailyTarget, weekdays, amountPerUnit } = habit.revisions[0];
  const entries: TestEntries = todayCount > 0 ? { [today]: todayCount * amountPerUnit } : {};
  for (let dayIndex = toDayIndex(habit.startDate); dayIndex < toDayIndex(today); dayIndex += 1) {
    const count = weekdays.includes(getWeekday(dayIndex))
      ? generateCount(dailyTarget, getRandom)
      : 0;
    if (count !== 0) {
      entries[toDateKey(dayIndex)] = count === 'skipped' ? count : count * amountPerUnit;
    }
  }
  return entries;
}

function createHabitEntries(samples: SampleHabit[], today: DateKey): StoredEntry[] {
  const getRandom = createSeededRandom(SEED);
  const logsByMonth = createTestLogs(
    Object.fromEntries(
      samples.map((sample) => [sample.habit.id, generateHistory(sample, today, getRandom)]),
    ),
  );
  const habits = samples.map(({ habit }) => habit);
  return [
    createStoredEntry(HABITS_COLLECTION, habits),
    ...Object.entries(logsByMonth).map(([month, monthLog]) =>
      createStoredEntry(getHabitLogCollection(month), monthLog),
    ),
  ];
}

export function createSampleHabitEntries(today: DateKey): StoredEntry[] {
  const startDate = addDays(today, -SAMPLE_DAY_COUNT);
  const water = createTestWaterHabit({
    startDate,
    reminderTimes: ['09:00', '13:00', '15:00', '18:00'],
  });
  const otherSamples = (
    [
      { name: 'Read', dailyTarget: 20, todayCount: 12 },
      {
        name: 'Stretch',
        unit: 'times',
        iconId: 'barbell',
        colorId: 'pink',
        dailyTarget: 3,
        todayCount: 1,
      },
      {
        name: 'Meditate',
        unit: 'minutes',
        iconId: 'leaf',
        colorId: 'green',
        dailyTarget: 10,
        todayCount: 10,
      },
      { name: 'Morning walk', unit: 'walks', iconId: 'walk', colorId: 'amber', todayCount: 1 },
    ] as const
  ).map(({ todayCount, ...options }) => ({
    habit: createTestHabit({ ...options, startDate }),
    todayCount,
  }));
  const weeklyCall = createTestHabit({
    name: 'Call family',
    unit: 'calls',
    iconId: 'call',
    colorId: 'blue',
    weekdays: [0],
    startDate,
  });
  return createHabitEntries(
    [{ habit: water, todayCount: 5 }, ...otherSamples, { habit: weeklyCall, todayCount: 0 }],
    today,
  );
}

/** 100 habits with five years of history and 400 reminders. */
export function createMaxHabitEntries(today: DateKey): StoredEntry[] {
  const options = {
    startDate: addDays(today, -MAX_DAY_COUNT),
    reminderTimes: ['08:00', '12:00', '16:00', '20:00'],
  };
  const customHabits = Array.from({ length: MAX_HABIT_COUNT - 1 }, (_, index) =>
    createTestHabit({
      ...options,
      name: LONGEST_NAMES[index] ?? `Habit ${index + 2}`,
      unit: index === 0 ? 'uninterrupted rounds' : 'times',
      dailyTarget: index < LONGEST_NAMES.length ? 100 : (index % 14) + 1,
      iconId: HABIT_ICON_IDS[index % HABIT_ICON_IDS.length],
      colorId: HABIT_COLOR_IDS[index % HABIT_COLOR_IDS.length],
    }),
  );
  const samples = [createTestWaterHabit(options), ...customHabits].map((habit, index) => ({
    habit,
    todayCount: index === 2 ? 9999 : index % 5,
  }));
  return createHabitEntries(samples, today);
}
