import { useEffect } from 'react';
import { useRuntime } from '../../runtime/runtimeContext';
import { useIsScreenVisible } from '../useSystemState';

const POLL_INTERVAL_MS = 2000;

/** An adb grant sends no broadcast and does not pause Tarn, so only polling can detect it. */
export function useGrantPolling(isEnabled: boolean): void {
  const { services, stores } = useRuntime();
  const shouldPoll = useIsScreenVisible() && isEnabled;

  useEffect(() => {
    if (!shouldPoll) {
      return undefined;
    }
    let cancelTimer = services.clock.startTimer(pollPermissions, POLL_INTERVAL_MS);
    function pollPermissions(): void {
      void stores.permissions.refresh();
      cancelTimer = services.clock.startTimer(pollPermissions, POLL_INTERVAL_MS);
    }
    return () => cancelTimer();
  }, [services, stores, shouldPoll]);
}
