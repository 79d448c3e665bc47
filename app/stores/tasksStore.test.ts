import { createTestTask, createTestTasks } from '../../test/fixtures/tasks';
import { createDeviceWithTasks } from '../../test/support/seedTasks';
import { startRuntime } from '../../test/support/testDevice';

/** One grapheme of 25 bytes. */
const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

async function startWithTasks(tasks) {
  const device = createDeviceWithTasks(tasks);
  const runtime = await startRuntime(device);
  return { device, runtime, store: runtime.stores.tasks };
}

function listTitles(store) {
  return store.getState().data.map((task) => task.title);
}

function deleteByTitle(store, ...titles) {
  store.deleteTasks((task) => titles.includes(task.title));
}

describe('addTask', () => {
  it('stores an open task with a trimmed title', async () => {
    const { store } = await startWithTasks([]);

    store.addTask({ title: '  Buy stamps ', dueDate: '2027-01-22' });

    expect(store.getState().data).toMatchObject([
      { title: 'Buy stamps', dueDate: '2027-01-22', done: false, doneAt: null },
    ]);
  });

  it.each([
    ['Type a title for the task.', '   '],
    ['Use 200 characters or fewer.', 'a'.repeat(201)],
  ])('refuses an invalid title with "%s"', async (message, title) => {
    const { store } = await startWithTasks([]);

    expect(store.addTask({ title, dueDate: null })).toEqual({ isApplied: false, message });
  });

  it.each([
    { taskCount: 1999, isApplied: true },
    { taskCount: 2000, isApplied: false },
  ])('returns isApplied $isApplied at $taskCount tasks', async ({ taskCount, isApplied }) => {
    const { store } = await startWithTasks(createTestTasks(taskCount));

    expect(store.addTask({ title: 'Buy stamps', dueDate: null })).toMatchObject({ isApplied });
  });

  it('refuses a task after a failed read', async () => {
    const device = createDeviceWithTasks([createTestTask()]);
    device.keyValueStorage.failNextRead('tasks');
    const { stores } = await startRuntime(device);

    const result = stores.tasks.addTask({ title: 'Buy stamps', dueDate: null });

    expect(result.message).toBe('Tarn couldn’t read your tasks, so nothing was changed.');
  });
});

describe('the stored size', () => {
  it('allows 2,000 titles of 200 three-byte characters', async () => {
    const title = '水'.repeat(200);
    const { store } = await startWithTasks(createTestTasks(1999, { title }));

    expect(store.addTask({ title, dueDate: null }).isApplied).toBe(true);
  });

  it('stays under 2 MB when the largest titles are added up to the task limit', async () => {
    const fields = { title: '水'.repeat(200), done: true, dueDate: '2027-01-21' };
    const { device, runtime, store } = await startWithTasks(createTestTasks(1850, fields));

    for (let index = 0; index < 150; index += 1) {
      store.addTask({ title: FAMILY_EMOJI.repeat(200), dueDate: '2027-01-21' });
    }
    await runtime.waitUntilIdle();

    const storedValue = device.keyValueStorage.valuesByKey.get('tasks');
    expect(Buffer.byteLength(storedValue)).toBeLessThan(2_000_000);
  });

  it('refuses an edit to a single grapheme of 2 MB', async () => {
    const task = createTestTask();
    const { store } = await startWithTasks([task]);

    const result = store.editTask(task.id, { title: `a${'\u0301'.repeat(1e6)}`, dueDate: null });

    expect(result.message).toBe('Use 200 characters or fewer.');
  });

  it('refuses an edit that makes the titles exceed 1.4 MB', async () => {
    const title = FAMILY_EMOJI.repeat(200);
    const task = createTestTask();
    const longTasks = Array.from({ length: 279 }, () => createTestTask({ title }));
    const { store } = await startWithTasks([task, ...longTasks]);

    const result = store.editTask(task.id, { title, dueDate: null });

    expect(result.message).toBe('Your task list is full. Delete some to make room.');
  });
});

describe('undoDeletions', () => {
  it('returns every task deleted within 5 s to its position', async () => {
    const { device, store } = await startWithTasks(createTestTasks(5));
    deleteByTitle(store, 'Task 3');
    device.clock.advance(4999);
    deleteByTitle(store, 'Task 1', 'Task 4');

    store.undoDeletions();

    expect(listTitles(store)).toEqual(['Task 1', 'Task 2', 'Task 3', 'Task 4', 'Task 5']);
  });

  it('omits a task deleted 5 s before the latest deletion', async () => {
    const { device, store } = await startWithTasks(createTestTasks(2));
    deleteByTitle(store, 'Task 1');
    device.clock.advance(5000);
    deleteByTitle(store, 'Task 2');

    store.undoDeletions();

    expect(listTitles(store)).toEqual(['Task 2']);
  });

  it('does not restore a task twice', async () => {
    const { store } = await startWithTasks(createTestTasks(2));
    deleteByTitle(store, 'Task 1');
    store.undoDeletions();
    deleteByTitle(store, 'Task 2');

    store.undoDeletions();

    expect(listTitles(store)).toEqual(['Task 1', 'Task 2']);
  });
});
