import { createTestHabit, createTestLogs } from '../../../test/fixtures/habits';
import { getHabitDay } from './habitDay';
import { getNextReminderTime, spreadReminderTimes } from './reminderTimes';

const TODAY = '2027-01-21';

describe('spreadReminderTimes', () => {
  it.each([
    ['10:00', '16:00', 3, ['10:00', '13:00', '16:00']],
    ['08:03', '09:11', 4, ['08:03', '08:25', '08:50', '09:11']],
    ['22:00', '02:00', 3, ['00:00', '02:00', '22:00']],
    ['09:00', '09:02', 10, ['09:00', '09:01', '09:02']],
    ['09:00', '09:00', 4, ['09:00']],
  ])('spreads from %s to %s with a count of %i', (firstTime, lastTime, count, expectedTimes) => {
    expect(spreadReminderTimes({ firstTime, lastTime, count })).toEqual(expectedTimes);
  });
});

describe('getNextReminderTime', () => {
  it.each([
    ['14:08', 0, '15:00'],
    ['15:00', 0, null],
    ['14:08', 1, null],
    ['14:08', 'skipped', null],
  ])('at %s with entry %s returns %s', (currentTime, entry, expectedTime) => {
    const habit = createTestHabit({ reminderTimes: ['09:00', '15:00'] });
    const day = getHabitDay(
      habit,
      createTestLogs({ [habit.id]: { [TODAY]: entry } }),
      TODAY,
      TODAY,
    );

    expect(getNextReminderTime(habit, day, currentTime)).toBe(expectedTime);
  });
});
