import { useEffect, useState } from 'react';
import type { AppRuntime } from '../runtime/createAppRuntime';
import type { LoadStatus } from '../stores/collectionStore';

const STARTUP_TIMEOUT_MS = 4000;

/** A start-up that exceeds the timeout is `failed`, and becomes `ready` if it finishes later. */
export function useStartupStatus({ ready, services }: AppRuntime): LoadStatus {
  const [status, setStatus] = useState<LoadStatus>('loading');

  useEffect(() => {
    const cancelTimeout = services.clock.startTimer(() => setStatus('failed'), STARTUP_TIMEOUT_MS);
    ready
      .then(() => setStatus('ready'))
      .catch(() => setStatus('failed'))
      .finally(cancelTimeout);
    return cancelTimeout;
  }, [ready, services]);

  return status;
}
