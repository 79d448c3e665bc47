import { ALL_WEEKDAYS } from '../../app/domain/time/calendar';
import { MS_PER_HOUR, toEpochMs } from '../../app/domain/time/timeOfDay';
import { TEST_REMINDER_PAYLOAD as payload } from '../fixtures/notifications';
import { createTestDevice } from '../support/testDevice';

async function scheduleReminder(notifier, repeat) {
  const policy = { activeWeekdays: ALL_WEEKDAYS, suppressedDate: null };
  await notifier.setReminderPolicy({ [payload.habitId]: policy });
  await notifier.schedule('a', toEpochMs('2027-01-21', payload.time), repeat, payload);
}

describe('the fake notifier', () => {
  it.each([
    ['none', 1],
    ['daily', 3],
  ])('fires the repeat %s %i times in three days', async (repeat, expectedCount) => {
    const { notifier } = createTestDevice();
    await scheduleReminder(notifier, repeat);

    notifier.advance(72 * MS_PER_HOUR);

    expect(notifier.deliveryLog).toHaveLength(expectedCount);
  });

  it('fires nothing after cancelAll', async () => {
    const { notifier } = createTestDevice();
    await scheduleReminder(notifier, 'daily');
    await notifier.cancelAll();

    notifier.advance(72 * MS_PER_HOUR);

    expect(notifier.deliveryLog).toEqual([]);
  });

  it('rejects a schedule while refused', async () => {
    const { notifier } = createTestDevice();

    notifier.setRefused(true);

    await expect(scheduleReminder(notifier, 'daily')).rejects.toThrow('refused');
  });

  it('replaces a presented notification with the same id', async () => {
    const { notifier } = createTestDevice();
    await notifier.present('a', payload);

    await notifier.present('a', { ...payload, title: 'Tea' });

    expect(notifier.getShade()).toMatchObject([{ payload: { title: 'Tea' } }]);
  });
});
