import type { Task } from '../../app/domain/tasks/task';
import { MAX_TASK_COUNT } from '../../app/domain/tasks/taskLimits';
import { addDays, type DateKey } from '../../app/domain/time/calendar';
import { TASKS_COLLECTION } from '../../app/storage/collections';
import { createTestTask } from '../../test/fixtures/tasks';
import { createStoredEntry, type StoredEntry } from './storedEntry';

const LONGEST_TITLE =
  'Write to the housing association about the leaking gutter above the back door, attach the photos from last week, and ask whether someone can come to look at it before the long weekend at the month end';

function createSampleTasks(today: DateKey): Task[] {
  const yesterday = addDays(today, -1);
  const createdAt = `${addDays(today, -3)}T08:00:00.000Z`;
  return [
    { title: 'Pay the electricity bill', dueDate: yesterday },
    { title: 'Book train tickets', dueDate: today },
    { title: 'Return library books', dueDate: addDays(today, 2) },
    { title: 'Oil the bike chain' },
    { title: 'Find a frame for the print' },
    { title: 'Call the dentist', done: true, doneAt: `${yesterday}T09:00:00.000Z` },
    { title: 'Water the plants', done: true, doneAt: `${yesterday}T08:00:00.000Z` },
  ].map((fields) => createTestTask({ ...fields, createdAt }));
}

export function createSampleTaskEntries(today: DateKey): StoredEntry[] {
  return [createStoredEntry(TASKS_COLLECTION, createSampleTasks(today))];
}

export function createMaxTaskEntries(today: DateKey): StoredEntry[] {
  const tasks = [createTestTask({ title: LONGEST_TITLE, dueDate: addDays(today, -400) })];
  while (tasks.length < MAX_TASK_COUNT) {
    tasks.push(...createSampleTasks(today));
  }
  return [createStoredEntry(TASKS_COLLECTION, tasks.slice(0, MAX_TASK_COUNT))];
}
