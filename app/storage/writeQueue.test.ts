import { createTestDevice } from '../../test/support/testDevice';
import { createWriteQueue } from './writeQueue';

function createQueue() {
  const { keyValueStorage: storage } = createTestDevice();
  const multiSet = jest.spyOn(storage, 'multiSet');
  const listBatches = () => multiSet.mock.calls.map(([entries]) => Object.fromEntries(entries));
  return { storage, listBatches, queue: createWriteQueue(storage, () => {}) };
}

describe('createWriteQueue', () => {
  it('starts a write synchronously', () => {
    const { queue, listBatches } = createQueue();

    queue.enqueue('first', '1');

    expect(listBatches()).toEqual([{ first: '1' }]);
  });

  it('writes only the newest value queued behind a write in flight', async () => {
    const { queue, listBatches } = createQueue();
    ['1', '2', '3'].forEach((value) => queue.enqueue('first', value));

    await queue.flush();

    expect(listBatches()).toEqual([{ first: '1' }, { first: '3' }]);
  });

  it('writes a transaction in one batch', () => {
    const { queue, listBatches } = createQueue();

    queue.runTransaction(() => {
      queue.enqueue('first', '1');
      queue.enqueue('second', '2');
    });

    expect(listBatches()).toEqual([{ first: '1', second: '2' }]);
  });

  it('resolves flush to false when a write rejects', async () => {
    const { queue, storage } = createQueue();
    storage.setDiskFull(true);
    queue.enqueue('first', '1');

    const didFlush = await queue.flush();

    expect(didFlush).toBe(false);
  });

  it('includes a failed write in the next batch', async () => {
    const { queue, storage, listBatches } = createQueue();
    storage.setDiskFull(true);
    queue.enqueue('first', '1');
    await queue.flush();

    queue.enqueue('second', '2');

    expect(listBatches().at(-1)).toEqual({ first: '1', second: '2' });
  });
});
