import { createTestHabit } from '../../../test/fixtures/habits';
import { startWithHabit } from '../../../test/support/habitRuntime';
import { listDeliveryTimes } from '../../../test/support/reminders';
import { advanceClockTo, startRuntime } from '../../../test/support/testDevice';
import { toEpochMs } from '../../domain/time/timeOfDay';

const ADD_ONE = { type: 'addUnits', unitCount: 1 };
const habit = createTestHabit({ dailyTarget: 8, reminderTimes: ['18:00'] });

async function changePermissionInSettings(device, runtime, permissionId, isGranted) {
  await device.permissions.request(permissionId);
  device.permissions.setGranted(permissionId, isGranted);
  device.systemNavigation.pressBack();
  await runtime.waitUntilIdle();
}

describe('the reminders sync', () => {
  const removals = [
    ['deleted', (actions) => actions.deleteHabit(habit.id)],
    ['paused', (actions) => actions.setPaused(habit.id, true)],
  ];

  it.each([
    ['met', (actions) => actions.changeDay(habit.id, ADD_ONE)],
    ['skipped', (actions) => actions.changeDay(habit.id, { type: 'setSkipped', isSkipped: true })],
    ...removals,
  ])('withdraws the notification of a habit that is %s', async (_state, changeHabit) => {
    const { device, runtime, habitActions } = await startWithHabit(habit, { '2027-01-21': 7 });
    advanceClockTo(device, '2027-01-21', '18:05');

    await changeHabit(habitActions);
    await runtime.waitUntilIdle();

    expect(listDeliveryTimes(device)).toEqual(['2027-01-21 18:00']);
    expect(device.notifier.getShade()).toEqual([]);
  });

  it.each(['2027-01-21', '2027-01-22'])(
    'withdraws the notification of 2027-01-21 when %s is completed after midnight',
    async (date) => {
      const { device, runtime, habitActions } = await startWithHabit(habit);
      advanceClockTo(device, '2027-01-22', '08:00');

      await habitActions.changeDay(habit.id, { type: 'complete' }, date);
      await runtime.waitUntilIdle();

      expect(device.notifier.getShade()).toEqual([]);
    },
  );

  it.each(removals)('leaves no reminder of a %s habit after a reboot', async (_state, remove) => {
    const reminderTimes = ['09:00', '15:00', '18:00'];
    const { device, runtime, habitActions } = await startWithHabit({ ...habit, reminderTimes });
    await remove(habitActions);
    await runtime.waitUntilIdle();
    device.reboot();

    advanceClockTo(device, '2027-01-23', '00:00');

    expect(listDeliveryTimes(device)).toEqual([]);
    expect(await device.notifier.listScheduled()).toEqual([]);
  });

  it('schedules again when a paused habit is resumed', async () => {
    const { device, runtime, habitActions } = await startWithHabit(habit);
    habitActions.setPaused(habit.id, true);
    await runtime.waitUntilIdle();

    habitActions.setPaused(habit.id, false);
    await runtime.waitUntilIdle();

    expect(await device.notifier.listScheduled()).toMatchObject([{ payload: { time: '18:00' } }]);
  });

  it('replaces the alarm when its time is edited', async () => {
    const { device, runtime, habitActions } = await startWithHabit(habit);

    habitActions.setReminderTimes(habit.id, ['19:30']);
    await runtime.waitUntilIdle();

    expect(await device.notifier.listScheduled()).toMatchObject([{ payload: { time: '19:30' } }]);
  });

  it.each([
    { count: 3, expectedMethods: [] },
    { count: 7, expectedMethods: ['setReminderPolicy', 'listPresented'] },
  ])('calls only $expectedMethods for a log at $count of 8', async ({ count, expectedMethods }) => {
    const { device, runtime, habitActions } = await startWithHabit(habit, { '2027-01-21': count });
    const methods = ['schedule', 'cancel', 'listScheduled', 'setReminderPolicy', 'listPresented'];
    methods.forEach((method) => jest.spyOn(device.notifier, method));

    await habitActions.changeDay(habit.id, ADD_ONE);
    await runtime.waitUntilIdle();

    const calledMethods = methods.filter((method) => device.notifier[method].mock.calls.length > 0);
    expect(calledMethods).toEqual(expectedMethods);
  });

  it('sets at start an alarm that Android dropped', async () => {
    const { device } = await startWithHabit(habit);
    device.clock.clearAlarms();
    await startRuntime(device);

    advanceClockTo(device, '2027-01-21', '23:59');

    expect(listDeliveryTimes(device)).toEqual(['2027-01-21 18:00']);
  });

  it.each(['habits', 'habitLogs/2027-01'])('changes nothing if %s fails to load', async (key) => {
    const { device } = await startWithHabit(habit, { '2027-01-21': 8 });
    const { getItem } = device.keyValueStorage;
    device.keyValueStorage.getItem = (readKey) =>
      readKey === key ? Promise.reject(new Error('disk I/O error')) : getItem(readKey);
    await startRuntime(device);

    advanceClockTo(device, '2027-01-22', '23:59');

    expect(listDeliveryTimes(device)).toEqual(['2027-01-22 18:00']);
  });

  it('schedules a new reminder while today’s log is unreadable', async () => {
    const { device } = await startWithHabit({ ...habit, reminderTimes: [] });
    device.keyValueStorage.failNextRead('habitLogs/2027-01');
    const runtime = await startRuntime(device);

    runtime.stores.habitActions.setReminderTimes(habit.id, ['19:00']);
    await runtime.waitUntilIdle();
    advanceClockTo(device, '2027-01-21', '23:59');

    expect(listDeliveryTimes(device)).toEqual(['2027-01-21 19:00']);
  });

  it('stays silent when the clock is set back to a date whose target is met', async () => {
    const { device, runtime } = await startWithHabit(habit, { '2027-01-20': 8, '2027-01-21': 8 });

    device.clock.setTime(toEpochMs('2027-01-20', '14:00'));
    await runtime.waitUntilIdle();
    advanceClockTo(device, '2027-01-20', '23:59');

    expect(listDeliveryTimes(device)).toEqual([]);
  });

  it('reports a failure to schedule', async () => {
    const { device, runtime, habitActions } = await startWithHabit(habit);
    jest.spyOn(device.notifier, 'schedule').mockRejectedValue(new Error('Too many alarms'));

    habitActions.setReminderTimes(habit.id, ['19:30']);
    await runtime.waitUntilIdle();

    expect(runtime.syncHealth.getState().failedSyncIds).toEqual(['reminders']);
  });
});

describe('the reminders sync without a permission', () => {
  it('does not report refused notifications as a failure', async () => {
    const { runtime } = await startWithHabit(habit, {}, { grantedPermissionIds: [] });

    expect(runtime.syncHealth.getState().failedSyncIds).toEqual([]);
  });

  it.each([
    ['notifications', true, ['exactAlarms'], '2027-01-21 18:00'],
    ['exactAlarms', true, ['notifications'], '2027-01-21 18:00'],
    ['exactAlarms', false, ['notifications', 'exactAlarms'], '2027-01-21 18:15'],
  ])('fires after %s changes to %s', async (id, isGranted, grantedPermissionIds, expectedTime) => {
    const { device, runtime } = await startWithHabit(habit, {}, { grantedPermissionIds });
    await changePermissionInSettings(device, runtime, id, isGranted);

    advanceClockTo(device, '2027-01-21', '23:59');

    expect(listDeliveryTimes(device)).toEqual([expectedTime]);
  });

  it('delivers an overdue inexact reminder that a start reschedules', async () => {
    const { device } = await startWithHabit(habit, {}, { grantedPermissionIds: ['notifications'] });
    advanceClockTo(device, '2027-01-21', '18:05');

    await startRuntime(device);

    expect(listDeliveryTimes(device)).toEqual(['2027-01-21 18:05']);
  });
});
