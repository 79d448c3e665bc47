import { useEffect } from 'react';
import { useRuntime } from '../runtime/runtimeContext';

/** Calls `listener` on a Home press or a notification tap, which must close whatever is open. */
export function useOnLaunchRequest(listener: () => void): void {
  const { launchRequest } = useRuntime().stores;
  useEffect(
    () =>
      launchRequest.subscribe((state, previousState) => {
        if (state.requestCount > previousState.requestCount) {
          listener();
        }
      }),
    [launchRequest, listener],
  );
}
