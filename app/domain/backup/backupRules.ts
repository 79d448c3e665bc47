import type { AppReference } from '../apps/appPreferences';
import { MAX_FAVORITE_COUNT } from '../apps/favoriteApps';
import type { Habit } from '../habits/habit';
import { findExceededHabitLimit } from '../habits/habitEdits';
import { DAILY_COUNT_RANGE, type HabitMonthLog, type LogsByMonth } from '../habits/habitLog';
import { WATER_HABIT_ID } from '../habits/waterHabit';
import type { Task } from '../tasks/task';
import { findTaskLimitMessage } from '../tasks/taskLimits';
import type { MonthKey } from '../time/calendar';
import { type BackupRefusal, createBackupRefusal } from './backupRefusal';

/** Statistics and the CSV export visit every day, so a mistyped year would stall them. */
const SUPPORTED_YEAR_PATTERN = /^(19|20|21)/;

interface CheckedData {
  habits: Habit[];
  habitLogs: LogsByMonth;
  tasks: Task[];
  favoriteApps: AppReference[];
}

function findDuplicateById<Item extends { id: string }>(items: Item[]): Item | undefined {
  const lastIndexById = new Map(items.map((item, index) => [item.id, index]));
  return items.find((item, index) => lastIndexById.get(item.id) !== index);
}

function checkHabit({ id, name, builtIn, reminderTimes }: Habit): BackupRefusal | undefined {
  if (builtIn !== (id === WATER_HABIT_ID)) {
    return createBackupRefusal('builtInHabit', `“${name}”.`);
  }
  const hasDuplicateTime = new Set(reminderTimes).size < reminderTimes.length;
  return hasDuplicateTime ? createBackupRefusal('duplicateReminder', `“${name}”.`) : undefined;
}

function checkHabits(habits: Habit[]): BackupRefusal | undefined {
  const exceededLimit = findExceededHabitLimit(habits);
  if (exceededLimit !== null) {
    return createBackupRefusal(exceededLimit === 'habitLimit' ? 'habitLimit' : 'reminderLimit');
  }
  const duplicate = findDuplicateById(habits);
  if (duplicate) {
    return createBackupRefusal('duplicateHabit', `“${duplicate.name}”.`);
  }
  return habits.map(checkHabit).find(Boolean);
}

function checkHabitMonth(
  habitId: string,
  month: MonthKey,
  { amountsByDate, skippedDates }: HabitMonthLog,
): BackupRefusal | undefined {
  const dates = Object.keys(amountsByDate).concat(skippedDates);
  const misplacedDate = dates.find((date) => !date.startsWith(month));
  if (misplacedDate !== undefined) {
    return createBackupRefusal('misplacedLogDate', `${misplacedDate} under ${month}.`);
  }
  // Water is logged in ml, and a smaller glass can take a logged amount past the count limit.
  const maxCount = habitId === WATER_HABIT_ID ? 0 : Math.max(...Object.values(amountsByDate));
  return maxCount > DAILY_COUNT_RANGE.max
    ? createBackupRefusal('countLimit', `${maxCount} in ${month}.`)
    : undefined;
}

/** Accepts the logs of an unknown habit: storage keeps them when it drops a damaged habit. */
function checkLogs(habitLogs: LogsByMonth): BackupRefusal | undefined {
  return Object.entries(habitLogs)
    .flatMap(([month, monthLog]) =>
      Object.entries(monthLog).map(([habitId, log]) => checkHabitMonth(habitId, month, log)),
    )
    .find(Boolean);
}

function checkYears({ habits, habitLogs }: CheckedData): BackupRefusal | undefined {
  const dateKeys = [...habits.map((habit) => habit.startDate), ...Object.keys(habitLogs)];
  const invalidKey = dateKeys.find((key) => !SUPPORTED_YEAR_PATTERN.test(key));
  return invalidKey ? createBackupRefusal('dateOutOfRange', `${invalidKey}.`) : undefined;
}

function checkTasks(tasks: Task[]): BackupRefusal | undefined {
  const limitMessage = findTaskLimitMessage(tasks);
  if (limitMessage !== null) {
    return createBackupRefusal('taskLimit', limitMessage);
  }
  const duplicate = findDuplicateById(tasks);
  return duplicate && createBackupRefusal('duplicateTask', `“${duplicate.title}”.`);
}

/** Applies the rules that the app's actions enforce and that no single record's schema can. */
export function findRuleViolation(data: CheckedData): BackupRefusal | undefined {
  if (data.favoriteApps.length > MAX_FAVORITE_COUNT) {
    return createBackupRefusal('favoriteLimit');
  }
  return (
    checkHabits(data.habits) ??
    checkTasks(data.tasks) ??
    checkYears(data) ??
    checkLogs(data.habitLogs)
  );
}
