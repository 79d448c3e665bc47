import { createTestHabit } from '../../test/fixtures/habits';
import { salvageHabits } from './salvageHabits';

const HABIT = createTestHabit({ reminderTimes: ['09:00'] });
const [REVISION] = HABIT.revisions;

describe('salvageHabits', () => {
  it.each([
    [{ name: '' }, { name: 'Unnamed habit' }],
    [{ colorId: 'mauve' }, { colorId: 'slate' }],
    [{ startDate: null }, { startDate: '2027-01-01' }],
    [{ reminderTimes: ['09:00', '25:00'] }, { reminderTimes: ['09:00'] }],
    [{ revisions: [REVISION, { dailyTarget: 0 }] }, { revisions: [REVISION] }],
  ])('replaces only the invalid field %j', (invalidFields, expectedFields) => {
    expect(salvageHabits([{ ...HABIT, ...invalidFields }])).toEqual([
      { ...HABIT, ...expectedFields },
    ]);
  });

  it.each([
    ['no id', { id: null }],
    ['no valid revision', { revisions: [{ ...REVISION, dailyTarget: 0 }] }],
    ['two revisions on one date', { revisions: [REVISION, REVISION] }],
  ])('drops a habit with %s', (_, invalidFields) => {
    expect(salvageHabits([{ ...createTestHabit(), ...invalidFields }, HABIT])).toEqual([HABIT]);
  });
});
