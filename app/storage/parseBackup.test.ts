import { createTestBackupData, createTestBackupText } from '../../test/fixtures/backup';
import { createTestHabit, createTestLogs, createTestWaterHabit } from '../../test/fixtures/habits';
import { createTestTask, createTestTasks } from '../../test/fixtures/tasks';
import { parseBackup } from './parseBackup';

const HABIT = createTestHabit({ name: 'Café' });
const TASK = createTestTask();
const DATA = createTestBackupData({
  habits: [createTestWaterHabit(), HABIT],
  habitLogs: createTestLogs({ [HABIT.id]: { '2027-01-19': 2, '2027-01-20': 'skipped' } }),
  tasks: [TASK],
});
const TEXT = createTestBackupText(DATA);
const INDENTED_TEXT = JSON.stringify(JSON.parse(TEXT), null, 4);
const FIVE_TIMES = ['08:00', '10:00', '12:00', '14:00', '16:00'];
const APP = { packageName: 'com.example.mail', activityName: 'Main', userSerial: 0 };

function reverseKeys(key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function createHabits(habitCount, options = {}) {
  return Array.from({ length: habitCount }, () => createTestHabit(options));
}

describe('parseBackup', () => {
  it.each([
    ['indentation', INDENTED_TEXT],
    ['Windows line ends', `${INDENTED_TEXT.replaceAll('\n', '\r\n')}\r\n`],
    ['a byte order mark', `\ufeff${TEXT}`],
    ['another key order', JSON.stringify(JSON.parse(TEXT), reverseKeys)],
  ])('reads the same data from a file saved again with %s', (_, text) => {
    expect(parseBackup(text).backup.data).toEqual(DATA);
  });

  it.each([
    ['no content', '', 'emptyFile'],
    ['its end cut off', TEXT.slice(0, -40), 'damagedFile'],
    ['a note above the backup', `My backup\n${TEXT}`, 'damagedFile'],
    ['a damaged version', '{"format":"tarn-backup","schemaVersion":null}', 'invalidValue'],
    ['CSV rows', 'date,habit,count', 'foreignFile'],
    ['the JSON of another app', '{"schemaVersion":1,"tasks":[]}', 'foreignFile'],
    ['a JSON null', 'null', 'foreignFile'],
    ['a later version', '{"format":"tarn-backup","schemaVersion":2}', 'newerVersion'],
    ['Latin-1 bytes', Buffer.from(TEXT, 'latin1').toString(), 'wrongEncoding'],
    ['UTF-16 bytes', Buffer.from(`\ufeff${TEXT}`, 'utf16le').toString(), 'wrongEncoding'],
  ])('refuses a file with %s', (_, text, expectedReason) => {
    expect(parseBackup(text).reason).toBe(expectedReason);
  });

  it.each([
    ['100 habits besides water', { habits: createHabits(100) }, 'habitLimit'],
    ['405 reminders', { habits: createHabits(81, { reminderTimes: FIVE_TIMES }) }, 'reminderLimit'],
    ['7 favorites', { favoriteApps: Array(7).fill(APP) }, 'favoriteLimit'],
    ['2,001 tasks', { tasks: createTestTasks(2001) }, 'taskLimit'],
    ['a repeated habit id', { habits: [HABIT, HABIT] }, 'duplicateHabit'],
    ['a repeated task id', { tasks: [TASK, TASK] }, 'duplicateTask'],
    [
      'a repeated reminder',
      { habits: createHabits(1, { reminderTimes: ['08:00', '08:00'] }) },
      'duplicateReminder',
    ],
    ['a second built-in habit', { habits: [{ ...HABIT, builtIn: true }] }, 'builtInHabit'],
    [
      'a date outside its month',
      { habitLogs: { '2026-12': DATA.habitLogs['2027-01'] } },
      'misplacedLogDate',
    ],
    [
      'a count of 10,000',
      { habitLogs: createTestLogs({ [HABIT.id]: { '2027-01-19': 10_000 } }) },
      'countLimit',
    ],
    [
      'a habit that starts in the year 27',
      { habits: [{ ...HABIT, startDate: '0027-01-01' }] },
      'dateOutOfRange',
    ],
    [
      'a log in the year 9999',
      { habitLogs: createTestLogs({ [HABIT.id]: { '9999-12-31': 1 } }) },
      'dateOutOfRange',
    ],
    [
      'a value above 2 MB',
      { favoriteApps: [{ ...APP, activityName: 'é'.repeat(1_000_000) }] },
      'oversizedValue',
    ],
  ])('refuses a backup with %s', (_, overrides, expectedReason) => {
    expect(parseBackup(createTestBackupText(overrides)).reason).toBe(expectedReason);
  });

  it.each([
    ['tasks › item 1 › title', { tasks: [{ ...TASK, title: '' }] }],
    ['hiddenApps', { hiddenApps: undefined }],
  ])('names %s as the invalid part', (expectedPath, overrides) => {
    const { message } = parseBackup(createTestBackupText(overrides));

    expect(message).toBe(`Part of this backup is missing or not valid: ${expectedPath}.`);
  });

  it.each([
    [{ '2027-02-30': 1 }],
    [{ '2027-02-01': -1 }],
    [{ '2027-02-01': 1, '2027-02-02': '1' }],
    [[]],
    [null],
  ])('refuses the daily amounts %j', (amountsByDate) => {
    const habitLogs = { '2027-02': { [HABIT.id]: { amountsByDate, skippedDates: [] } } };

    expect(parseBackup(createTestBackupText({ habitLogs })).reason).toBe('invalidValue');
  });

  it('adds water to a backup that lacks it', () => {
    const { backup } = parseBackup(createTestBackupText({ habits: [HABIT] }));

    expect(backup.data.habits.map((habit) => habit.name)).toEqual(['Water', 'Café']);
  });

  it('keeps the logs of a habit that is missing from the backup', () => {
    const { backup } = parseBackup(createTestBackupText({ habitLogs: DATA.habitLogs }));

    expect(backup.data.habitLogs).toEqual(DATA.habitLogs);
  });

  it('keeps a replacement character that the user entered', () => {
    const { backup } = parseBackup(
      createTestBackupText({ tasks: [{ ...TASK, title: 'a\ufffd' }] }),
    );

    expect(backup.data.tasks[0].title).toBe('a\ufffd');
  });
});
