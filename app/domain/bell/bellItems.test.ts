import { createAwaitingSession, createRunningSession } from '../../../test/fixtures/focus';
import { createTestHabit, createTestLogs } from '../../../test/fixtures/habits';
import { createTestTask } from '../../../test/fixtures/tasks';
import { IDLE_FOCUS_SESSION } from '../focus/focusSession';
import { createDismissals, omitDismissedItems } from './bellDismissal';
import { flattenItems, getPendingItems } from './bellItems';

const NOW_MS = Date.parse('2027-01-21T14:08:00.000Z');
const EMPTY_SOURCES = { focusSession: IDLE_FOCUS_SESSION, habits: [], logsByMonth: {}, tasks: [] };

function getItems(sources, nowMs = NOW_MS) {
  return getPendingItems({ ...EMPTY_SOURCES, ...sources }, nowMs);
}

function listKeys(items) {
  return flattenItems(items).map((item) => item.key);
}

function createHabitSources({ entry = 0, ...overrides } = {}) {
  const options = { id: 'h1', dailyTarget: 8, reminderTimes: ['09:00'], ...overrides };
  return {
    habits: [createTestHabit(options)],
    logsByMonth: createTestLogs({ h1: { '2027-01-21': entry } }),
  };
}

describe('getPendingItems', () => {
  it.each([{ entry: 7 }, { reminderTimes: ['14:08'] }, { createdAt: '2027-01-21T08:59:00.000Z' }])(
    'lists a habit with %j',
    (options) => {
      expect(listKeys(getItems(createHabitSources(options)))).toEqual(['habit:h1:2027-01-21']);
    },
  );

  it.each([
    { entry: 8 },
    { entry: 'skipped' },
    { isPaused: true },
    { weekdays: [0] },
    { reminderTimes: [] },
    { reminderTimes: ['14:09'] },
    { createdAt: '2027-01-21T09:00:30.000Z' },
  ])('omits a habit with %j', (options) => {
    expect(listKeys(getItems(createHabitSources(options)))).toEqual([]);
  });

  it('uses the latest reminder that has passed', () => {
    const sources = createHabitSources({ reminderTimes: ['13:00', '09:00', '15:00'] });

    expect(getItems(sources).habitItems).toMatchObject([{ reminderTime: '13:00' }]);
  });

  it.each([
    [{ dueDate: '2027-01-20' }, ['task:t1']],
    [{ dueDate: '2027-01-21' }, ['task:t1']],
    [{ dueDate: '2027-01-21', done: true }, []],
    [{ dueDate: '2027-01-22' }, []],
    [{ dueDate: null }, []],
  ])('for a task with %j lists %j', (fields, expectedKeys) => {
    const tasks = [createTestTask({ id: 't1', ...fields })];

    expect(listKeys(getItems({ tasks }))).toEqual(expectedKeys);
  });

  it('lists a finished focus phase', () => {
    const focusSession = createAwaitingSession(NOW_MS, { id: 's1' });

    expect(listKeys(getItems({ focusSession }))).toEqual(['focus:s1:work']);
  });

  it('omits a running focus phase', () => {
    expect(listKeys(getItems({ focusSession: createRunningSession(NOW_MS + 1) }))).toEqual([]);
  });
});

describe('omitDismissedItems', () => {
  it('keeps a dismissed task hidden when it becomes overdue', () => {
    const sources = { tasks: [createTestTask({ dueDate: '2027-01-21' })] };
    const dismissals = createDismissals(getItems(sources), NOW_MS);

    const items = omitDismissedItems(getItems(sources, Date.parse('2027-01-23')), dismissals);

    expect(listKeys(items)).toEqual([]);
  });

  it('hides a phase that was dismissed after the clock was set back', () => {
    const pendingItems = getItems({ focusSession: createAwaitingSession(NOW_MS) });
    const dismissals = createDismissals(pendingItems, NOW_MS - 60_000);

    expect(listKeys(omitDismissedItems(pendingItems, dismissals))).toEqual([]);
  });
});
