import { createTestHabit, createTestWaterHabit } from '../../test/fixtures/habits';
import { startWithHabit } from '../../test/support/habitRuntime';
import { listDeliveryTimes } from '../../test/support/reminders';
import { advanceClockTo, startRuntime } from '../../test/support/testDevice';
import { toEpochMs } from '../domain/time/timeOfDay';

const habit = createTestHabit({ dailyTarget: 8, reminderTimes: ['18:00', '23:50'] });

async function showReminder(shownHabit = habit) {
  const { device, runtime } = await startWithHabit(shownHabit);
  advanceClockTo(device, '2027-01-21', '18:05');
  const [{ id }] = device.notifier.getShade();
  return { device, runtime, notifier: device.notifier, id };
}

function getJanuaryAmounts(runtime, habitId = habit.id) {
  return runtime.stores.habitLogs.getState().logsByMonth['2027-01'][habitId]?.amountsByDate ?? {};
}

describe('a reminder button', () => {
  const water = createTestWaterHabit({ reminderTimes: ['18:00'] });

  it.each([
    { actionId: 'logUnit', shownHabit: habit, expectedAmount: 1 },
    { actionId: 'completeDay', shownHabit: habit, expectedAmount: 8 },
    { actionId: 'logUnit', shownHabit: water, expectedAmount: 250 },
  ])('$actionId logs $expectedAmount for $shownHabit.name', async (row) => {
    const { runtime, notifier, id } = await showReminder(row.shownHabit);

    await notifier.tapAction(id, row.actionId);

    expect(getJanuaryAmounts(runtime, row.shownHabit.id)).toEqual({
      '2027-01-21': row.expectedAmount,
    });
  });

  it('dismisses the notification without opening a screen', async () => {
    const { runtime, notifier, id } = await showReminder();

    await notifier.tapAction(id, 'logUnit');

    expect(notifier.getShade()).toEqual([]);
    expect(runtime.stores.launchRequest.getState().pendingRequest).toBeNull();
  });

  it('silences the rest of a completed day before its runtime ends', async () => {
    const { device, notifier, id } = await showReminder();
    await notifier.tapAction(id, 'completeDay');
    device.killProcess();

    advanceClockTo(device, '2027-01-21', '23:59');

    expect(listDeliveryTimes(device)).toEqual(['2027-01-21 18:00']);
  });

  it('counts for the date of a 23:50 reminder when tapped at 00:10', async () => {
    const nowMs = toEpochMs('2027-01-31', '23:00');
    const { device } = await startWithHabit(habit, {}, { nowMs });
    device.killProcess();
    advanceClockTo(device, '2027-02-01', '00:10');

    await device.notifier.tapAction(device.notifier.getShade()[0].id, 'logUnit');

    expect(getJanuaryAmounts(await startRuntime(device))).toEqual({ '2027-01-31': 1 });
  });

  it('stores the log and the handled response in one write', async () => {
    const { device, notifier, id } = await showReminder();
    const multiSet = jest.spyOn(device.keyValueStorage, 'multiSet');

    await notifier.tapAction(id, 'logUnit');

    const keysByWrite = multiSet.mock.calls.map(([entries]) => entries.map(([key]) => key));
    expect(keysByWrite).toEqual([['habitLogs/2027-01', 'handledResponses']]);
  });

  it('counts once when its response is delivered twice concurrently', async () => {
    const { runtime, notifier, id } = await showReminder();

    await Promise.all([notifier.tapAction(id, 'logUnit'), notifier.redeliverLastAction()]);

    expect(getJanuaryAmounts(runtime)).toEqual({ '2027-01-21': 1 });
  });

  it('counts once when tapped with the process dead and delivered again at the next start', async () => {
    const { device, notifier, id } = await showReminder();
    device.killProcess();
    await notifier.tapAction(id, 'logUnit');
    await startRuntime(device);
    device.killProcess();

    await notifier.redeliverLastAction();

    expect(getJanuaryAmounts(await startRuntime(device))).toEqual({ '2027-01-21': 1 });
  });

  it('counts again for the same reminder on the next day', async () => {
    const { device, runtime, notifier, id } = await showReminder();
    await notifier.tapAction(id, 'logUnit');
    advanceClockTo(device, '2027-01-22', '18:05');

    await notifier.tapAction(id, 'logUnit');

    expect(getJanuaryAmounts(runtime)).toEqual({ '2027-01-21': 1, '2027-01-22': 1 });
  });

  it('keeps the notification of the next day when an old response is delivered again', async () => {
    const { device, notifier, id } = await showReminder();
    await notifier.tapAction(id, 'logUnit');
    advanceClockTo(device, '2027-01-22', '18:05');

    await notifier.redeliverLastAction();

    expect(notifier.getShade()).toHaveLength(1);
  });

  it('can be tapped again after a failed write, and counts once', async () => {
    const { device, notifier, id } = await showReminder();
    device.keyValueStorage.setDiskFull(true);
    await notifier.tapAction(id, 'logUnit');
    device.keyValueStorage.setDiskFull(false);

    await notifier.tapAction(id, 'logUnit');

    expect(getJanuaryAmounts(await startRuntime(device))).toEqual({ '2027-01-21': 1 });
  });

  it('is refused while the handled responses cannot be read', async () => {
    const { device, notifier, id } = await showReminder();
    device.keyValueStorage.failNextRead('handledResponses');
    const runtime = await startRuntime(device);

    await notifier.tapAction(id, 'logUnit');

    expect(getJanuaryAmounts(runtime)).toEqual({});
    expect(notifier.getShade()).toHaveLength(1);
  });
});

describe('the body of a reminder', () => {
  const expectedState = { pendingRequest: { type: 'habit', habitId: habit.id } };

  it('opens the habit', async () => {
    const { runtime, notifier, id } = await showReminder();

    await notifier.tapBody(id);

    expect(runtime.stores.launchRequest.getState()).toMatchObject(expectedState);
  });

  it('opens the habit on a cold start', async () => {
    const { device, notifier, id } = await showReminder();
    device.killProcess();
    await notifier.tapBody(id);

    const runtime = await startRuntime(device);

    expect(runtime.stores.launchRequest.getState()).toMatchObject(expectedState);
  });
});
