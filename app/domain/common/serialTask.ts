export interface SerialTask {
  /** Runs the task after any run in progress. Requests made while one is queued share that run. */
  requestRun(): Promise<void>;
  /** Resolves once no run is in progress or queued. */
  waitUntilIdle(): Promise<void>;
}

/** Wraps `run` so that it never runs concurrently with itself. */
export function createSerialTask(run: () => Promise<void>): SerialTask {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return run();
  }

  function requestRun(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  }

  async function waitUntilIdle(): Promise<void> {
    let awaitedRun: Promise<void>;
    do {
      awaitedRun = lastRun;
      await awaitedRun;
    } while (awaitedRun !== lastRun);
  }

  return { requestRun, waitUntilIdle };
}
