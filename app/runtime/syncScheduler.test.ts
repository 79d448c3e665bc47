import { createStore } from 'zustand/vanilla';
import { createSyncScheduler } from './syncScheduler';

async function startScheduler(run) {
  const source = createStore(() => 0);
  const scheduler = createSyncScheduler([{ id: 'reminders', sources: [source], run }]);
  scheduler.start();
  await scheduler.waitUntilIdle();
  return { source, scheduler };
}

describe('createSyncScheduler', () => {
  it('runs a sync once more for a burst of source changes', async () => {
    const run = jest.fn(async () => {});
    const { source, scheduler } = await startScheduler(run);

    [1, 2, 3].forEach((value) => source.setState(value));
    await scheduler.waitUntilIdle();

    expect(run).toHaveBeenCalledTimes(2);
  });

  it('reports a sync that rejects', async () => {
    const { scheduler } = await startScheduler(() => Promise.reject(new Error('Alarm limit')));

    expect(scheduler.health.getState().failedSyncIds).toEqual(['reminders']);
  });

  it('clears the failure when a later run succeeds', async () => {
    const { scheduler } = await startScheduler(
      jest.fn().mockRejectedValueOnce(new Error('Alarm limit')),
    );

    scheduler.runAll();
    await scheduler.waitUntilIdle();

    expect(scheduler.health.getState().failedSyncIds).toEqual([]);
  });
});
