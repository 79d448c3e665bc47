import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { getLocalDate } from '../../app/domain/time/calendar';
import { getLocalTime } from '../../app/domain/time/timeOfDay';
import { hasReadFailure, type Simulation } from './simulation';
import {
  type ModelHabit,
  readLoadedData,
  readStoredData,
  toUserData,
  type UserData,
} from './userData';

/** A change counts as saved once no write is pending and no banner reports a failed one. */
function assertNothingSavedIsLost(simulation: Simulation): void {
  const { device, runtime, expectedData } = simulation;
  const { hasWriteFailure } = runtime.database.health.getState();
  const storedData = readStoredData(device);
  if (simulation.pendingWriteCount > 0 || hasWriteFailure) {
    const userData = toUserData(storedData);
    const staleVersion = simulation.staleVersions.find((data) => isDeepStrictEqual(data, userData));
    assert.deepEqual(userData, staleVersion ?? expectedData);
    return;
  }
  assert.deepEqual(toUserData(storedData), expectedData);
  simulation.staleVersions = [];
  if (!hasReadFailure(simulation)) {
    assert.deepEqual(storedData.focusSession, runtime.stores.focusSession.getState().data);
  }
}

function assertStoresMatch({ runtime, expectedData }: Simulation): void {
  assert.deepEqual(toUserData(readLoadedData(runtime)), expectedData);
}

function listRemindedHabits({ habitsById }: UserData): [string, ModelHabit][] {
  return Object.entries(habitsById).filter(
    ([, habit]) => !habit.isPaused && habit.reminderTimes.length > 0,
  );
}

async function assertAlarmsMatch({
  device: { notifier },
  expectedData,
}: Simulation): Promise<void> {
  const expectedAlarms = listRemindedHabits(expectedData).flatMap(([habitId, habit]) =>
    habit.reminderTimes.map((time) => `${habitId} ${habit.name} ${time}`),
  );
  const alarms = (await notifier.listScheduled()).flatMap(({ id, payload }) => {
    // DST skips 02:30 once a year, and the alarm is then an hour later.
    const time = getLocalTime(notifier.getFireAtMs(id) ?? NaN).replace('03:30', '02:30');
    return payload.kind === 'habitReminder' ? [`${payload.habitId} ${payload.title} ${time}`] : [];
  });
  assert.deepEqual(alarms.sort(), expectedAlarms.sort());
}

function assertPolicyMatches({ device, expectedData, reminderPolicy }: Simulation): void {
  const today = getLocalDate(device.clock.getNowMs());
  const expectedRules = listRemindedHabits(expectedData).map(([habitId, habit]) => ({
    habitId,
    weekdays: habit.weekdays,
    isSilentToday: (habit.countsByDate[today] ?? 0) >= habit.dailyTarget,
  }));
  const rules = Object.entries(reminderPolicy).map(([habitId, policy]) => ({
    habitId,
    weekdays: policy.activeWeekdays,
    isSilentToday: policy.suppressedDate === today,
  }));
  assert.deepEqual(rules, expectedRules);
}

/** Uses `node:assert` because it runs after every action, and `expect` is several times slower. */
export async function assertInvariants(simulation: Simulation): Promise<void> {
  const { clock, lifecycle } = simulation.device;
  assertNothingSavedIsLost(simulation);
  if (simulation.runtime.stores.habits.getState().status === 'ready') {
    await assertAlarmsMatch(simulation);
  }
  if (!hasReadFailure(simulation)) {
    assertStoresMatch(simulation);
  }
  // Tarn learns of a new date only in the foreground, and of a new zone only by reloading.
  if (!hasReadFailure(simulation) && lifecycle.isActive() && !clock.hasTimeZoneChanged()) {
    assertPolicyMatches(simulation);
  }
}
