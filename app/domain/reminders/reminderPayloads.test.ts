import { createTestHabit, createTestWaterHabit } from '../../../test/fixtures/habits';
import { ACTIONS_BY_CATEGORY } from '../notifications/notificationCategories';
import { getReminderPayloadsById } from './reminderPayloads';

describe('getReminderPayloadsById', () => {
  const reminderTimes = ['09:00'];

  it.each([
    ['a target of 1', createTestHabit({ reminderTimes }), ['Complete']],
    ['a target of 8', createTestHabit({ reminderTimes, dailyTarget: 8 }), ['Log one', 'Complete']],
    ['water', createTestWaterHabit({ reminderTimes }), ['Log a glass', 'Complete']],
  ])('selects the buttons for %s', (_description, habit, expectedLabels) => {
    const [{ categoryId }] = getReminderPayloadsById([habit]).values();

    expect(ACTIONS_BY_CATEGORY[categoryId].map(({ label }) => label)).toEqual(expectedLabels);
  });
});
