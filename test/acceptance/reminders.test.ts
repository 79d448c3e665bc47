import { MS_PER_MINUTE, toEpochMs } from '../../app/domain/time/timeOfDay';
import { createTestHabit, createTestWaterHabit } from '../fixtures/habits';
import { startWithHabit } from '../support/habitRuntime';
import { listDeliveryTimes } from '../support/reminders';
import { advanceClockTo, changeTimeZone, setTimeZone } from '../support/testDevice';

const habit = createTestHabit({ dailyTarget: 8, reminderTimes: ['18:00'] });

describe('habit reminders', () => {
  it('Acceptance check 6: a reminder fires after the app is killed', async () => {
    const { device } = await startWithHabit(createTestHabit({ reminderTimes: ['14:10'] }));
    device.killProcess();

    device.notifier.advance(2 * MS_PER_MINUTE);

    expect(device.notifier.getShade()).toMatchObject([{ payload: { title: 'Read' } }]);
  });

  it('Acceptance check 7: no reminder fires once water is at 8 of 8', async () => {
    const water = createTestWaterHabit({ reminderTimes: ['15:00'] });
    const { device } = await startWithHabit(water, { '2027-01-21': 2000 });

    advanceClockTo(device, '2027-01-21', '15:01');

    expect(listDeliveryTimes(device)).toEqual([]);
  });
});

describe('reminders with the process dead', () => {
  it.each([
    { entry: 8, expectedTimes: [] },
    { entry: 'skipped', expectedTimes: [] },
    { entry: 7, expectedTimes: ['2027-01-21 18:00'] },
  ])('fire at $expectedTimes when today is $entry', async ({ entry, expectedTimes }) => {
    const { device } = await startWithHabit(habit, { '2027-01-21': entry });
    device.killProcess();

    advanceClockTo(device, '2027-01-21', '23:59');

    expect(listDeliveryTimes(device)).toEqual(expectedTimes);
  });

  it('fire after the log that met the target is undone', async () => {
    const { device, runtime, habitActions } = await startWithHabit(habit, { '2027-01-21': 7 });
    const { undo } = await habitActions.changeDay(habit.id, { type: 'addUnits', unitCount: 1 });
    await runtime.waitUntilIdle();
    habitActions.undoDayChange(undo);
    await runtime.waitUntilIdle();
    device.killProcess();

    advanceClockTo(device, '2027-01-21', '23:59');

    expect(listDeliveryTimes(device)).toEqual(['2027-01-21 18:00']);
  });

  it('fire on each of the 60 days after a day above the target', async () => {
    const nowMs = toEpochMs('2027-01-18', '12:00');
    const { device } = await startWithHabit(habit, { '2027-01-18': 9 }, { nowMs });
    device.killProcess();

    advanceClockTo(device, '2027-03-19', '23:59');

    const times = listDeliveryTimes(device);
    expect(times).toHaveLength(60);
    expect([times[0], times[59]]).toEqual(['2027-01-19 18:00', '2027-03-19 18:00']);
  });

  it('fire only on the weekdays of the habit', async () => {
    const { device } = await startWithHabit(
      createTestHabit({ weekdays: [0, 3], reminderTimes: ['18:00'] }),
    );
    device.killProcess();

    advanceClockTo(device, '2027-01-28', '23:59');

    expect(listDeliveryTimes(device)).toEqual(['2027-01-24 18:00', '2027-01-27 18:00']);
  });

  it.each([
    {
      zone: 'America/Los_Angeles',
      time: '20:00',
      firstDate: '2027-03-13',
      lastDate: '2027-03-15',
      expectedTimes: ['2027-03-13 20:00', '2027-03-14 20:00', '2027-03-15 20:00'],
    },
    {
      zone: 'Europe/Berlin',
      time: '02:30',
      firstDate: '2027-03-27',
      lastDate: '2027-03-28',
      expectedTimes: ['2027-03-27 02:30', '2027-03-28 03:30'],
    },
    {
      zone: 'Europe/Berlin',
      time: '02:30',
      firstDate: '2027-10-31',
      lastDate: '2027-11-01',
      expectedTimes: ['2027-10-31 02:30', '2027-11-01 02:30'],
    },
  ])('fire once a date across DST in $zone from $firstDate', async (row) => {
    setTimeZone(row.zone);
    const nowMs = toEpochMs(row.firstDate, '00:00');
    const { device } = await startWithHabit({ ...habit, reminderTimes: [row.time] }, {}, { nowMs });
    device.killProcess();

    advanceClockTo(device, row.lastDate, '23:59');

    expect(listDeliveryTimes(device)).toEqual(row.expectedTimes);
  });

  it('follow a change of time zone', async () => {
    setTimeZone('Europe/London');
    const { device } = await startWithHabit({ ...habit, reminderTimes: ['09:00'] });
    device.killProcess();
    changeTimeZone(device, 'America/New_York');

    advanceClockTo(device, '2027-01-22', '23:59');

    expect(listDeliveryTimes(device)).toEqual(['2027-01-22 09:00']);
  });

  it('do not repeat on a date after the clock is set back', async () => {
    const { device } = await startWithHabit(habit);
    device.killProcess();
    advanceClockTo(device, '2027-01-21', '18:30');
    device.clock.setTime(toEpochMs('2027-01-21', '17:00'));

    advanceClockTo(device, '2027-01-22', '23:59');

    expect(listDeliveryTimes(device)).toEqual(['2027-01-21 18:00', '2027-01-22 18:00']);
  });

  it.each([
    { offMinutes: 5, expectedTimes: ['2027-01-21 18:00', '2027-01-22 18:00'] },
    { offMinutes: 30, expectedTimes: ['2027-01-21 18:20', '2027-01-22 18:00'] },
    { offMinutes: 70, expectedTimes: ['2027-01-22 18:00'] },
  ])('resume after the phone is off for $offMinutes min from 17:50', async (row) => {
    const { device } = await startWithHabit(habit);
    advanceClockTo(device, '2027-01-21', '17:50');
    device.reboot(row.offMinutes * MS_PER_MINUTE);

    advanceClockTo(device, '2027-01-22', '23:59');

    expect(listDeliveryTimes(device)).toEqual(row.expectedTimes);
  });

  it('leave only the latest of a habit in the shade', async () => {
    const { device } = await startWithHabit({ ...habit, reminderTimes: ['15:00', '18:00'] });
    device.killProcess();

    advanceClockTo(device, '2027-01-21', '23:59');

    expect(device.notifier.getShade()).toMatchObject([{ payload: { time: '18:00' } }]);
  });
});
