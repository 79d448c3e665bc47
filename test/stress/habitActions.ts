import type { HabitFields } from '../../app/domain/habits/habitEdits';
import { WATER_HABIT_ID } from '../../app/domain/habits/waterHabit';
import { addDays, getLocalDate, getMonthKey } from '../../app/domain/time/calendar';
import { MS_PER_HOUR, MS_PER_MINUTE, toMinuteOfDay } from '../../app/domain/time/timeOfDay';
import { getToday } from '../../app/services/Clock';
import {
  type SimulationAction,
  drainMicrotasks,
  recordChange,
  type Simulation,
} from './simulation';
import type { ModelHabit } from './userData';

const MAX_HABIT_COUNT = 6;
const MAX_COUNTED_DELIVERY_COUNT = 50;
const NAMES = ['Read', 'Tea, green', '=1+1', 'قراءة', '👨‍👩‍👧 "time"'];
const REMINDER_TIMES = ['00:00', '02:30', '09:00', '18:00', '23:50'];
const WEEKDAY_SETS = [[0, 1, 2, 3, 4, 5, 6], [1, 2, 3, 4, 5], [0]];

type EditedFields = Pick<ModelHabit, 'name' | 'dailyTarget' | 'weekdays' | 'reminderTimes'>;

function pickHabit({ expectedData, pickItem }: Simulation): [string, ModelHabit] {
  return pickItem(Object.entries(expectedData.habitsById));
}

function pickFields({ pickItem }: Simulation, dailyTarget: number): EditedFields {
  const reminderTimes = REMINDER_TIMES.filter(() => pickItem([true, false]));
  return { name: pickItem(NAMES), dailyTarget, weekdays: pickItem(WEEKDAY_SETS), reminderTimes };
}

function toHabitFields(fields: EditedFields, habitId?: string): HabitFields {
  const amountPerUnit = habitId === WATER_HABIT_ID ? 250 : 1;
  return { ...fields, unit: 'times', iconId: 'book', colorId: 'teal', amountPerUnit };
}

function incrementCount({ countsByDate }: ModelHabit, date: string): void {
  countsByDate[date] = (countsByDate[date] ?? 0) + 1;
}

function createHabit(simulation: Simulation): void {
  if (Object.keys(simulation.expectedData.habitsById).length >= MAX_HABIT_COUNT) {
    return;
  }
  const fields = pickFields(simulation, simulation.pickInteger(1, 4));
  const result = simulation.runtime.stores.habitActions.createHabit(toHabitFields(fields));
  const habitId = result.isApplied ? result.habitId : '';
  recordChange(simulation, result.isApplied, ({ habitsById }) => {
    habitsById[habitId] = { ...fields, isPaused: false, countsByDate: {} };
  });
}

function editHabit(simulation: Simulation): void {
  const { habitActions } = simulation.runtime.stores;
  const [habitId, habit] = pickHabit(simulation);
  const fields = pickFields(simulation, habit.dailyTarget);
  const { isApplied } = habitActions.editHabit(habitId, toHabitFields(fields, habitId));
  recordChange(simulation, isApplied, () => Object.assign(habit, fields));
}

function togglePause(simulation: Simulation): void {
  const [habitId, habit] = pickHabit(simulation);
  const { isApplied } = simulation.runtime.stores.habitActions.setPaused(habitId, !habit.isPaused);
  recordChange(simulation, isApplied, () => (habit.isPaused = !habit.isPaused));
}

async function deleteHabit(simulation: Simulation): Promise<void> {
  const [habitId] = pickHabit(simulation);
  if (habitId !== WATER_HABIT_ID) {
    const { isApplied } = await simulation.runtime.stores.habitActions.deleteHabit(habitId);
    recordChange(simulation, isApplied, ({ habitsById }) => delete habitsById[habitId]);
  }
}

async function logUnit(simulation: Simulation, dayOffset = 0): Promise<void> {
  const { habitActions } = simulation.runtime.stores;
  const [habitId, habit] = pickHabit(simulation);
  const date = addDays(getLocalDate(simulation.device.clock.getNowMs()), dayOffset);
  const result = await habitActions.changeDay(habitId, { type: 'addUnits', unitCount: 1 }, date);
  recordChange(simulation, result.isApplied, () => incrementCount(habit, date));
}

function logEarlierDate(simulation: Simulation): Promise<void> {
  return logUnit(simulation, simulation.pickInteger(-45, -1));
}

/** Android delivers the tap twice. It counts once, for the occurrence nearest to the delivery. */
async function tapReminderButton(simulation: Simulation): Promise<void> {
  const { clock, notifier } = simulation.device;
  const { habits, habitLogs, handledResponses } = simulation.runtime.stores;
  const reminder = notifier.getShade().find(({ actions }) => actions[0]?.id === 'logUnit');
  if (reminder?.payload.kind !== 'habitReminder') {
    return;
  }
  void notifier.tapAction(reminder.id, 'logUnit');
  void notifier.redeliverLastAction();
  await drainMicrotasks();

  const midnightMs = reminder.deliveredAtMs - toMinuteOfDay(reminder.payload.time) * MS_PER_MINUTE;
  const date = getLocalDate(midnightMs + 12 * MS_PER_HOUR);
  const deliveryKey = `${reminder.id}@${reminder.deliveredAtMs}`;
  const { habitsById, countedDeliveryKeys } = simulation.expectedData;
  const habit = habitsById[reminder.payload.habitId];
  const isFutureDate = date > getToday(clock);
  if (habit === undefined || isFutureDate || countedDeliveryKeys.includes(deliveryKey)) {
    return;
  }
  const isLoaded =
    [habits, handledResponses].every((store) => store.getState().status === 'ready') &&
    getMonthKey(date) in habitLogs.getState().logsByMonth;
  recordChange(simulation, isLoaded, (data) => {
    incrementCount(habit, date);
    data.countedDeliveryKeys = [...countedDeliveryKeys, deliveryKey].slice(
      -MAX_COUNTED_DELIVERY_COUNT,
    );
  });
}

export const HABIT_ACTIONS: SimulationAction[] = [
  createHabit,
  editHabit,
  togglePause,
  deleteHabit,
  logUnit,
  logEarlierDate,
  tapReminderButton,
];
