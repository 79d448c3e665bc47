import { useEffect, useState } from 'react';
import { useRuntime } from '../../runtime/runtimeContext';
import { usePermission } from '../usePermission';

interface UsageAccessRequest {
  /** True once the user has come back from system settings without the access. */
  hasRequestFailed: boolean;
  requestAccess(): void;
}

export function useUsageAccessRequest(): UsageAccessRequest {
  const { lifecycle } = useRuntime().services;
  const { isGranted, requestPermission } = usePermission('usageAccess');
  const [status, setStatus] = useState<'idle' | 'requested' | 'returned'>('idle');

  useEffect(
    () =>
      lifecycle.subscribe((isActive) => {
        if (isActive && status === 'requested') {
          setStatus('returned');
        }
      }),
    [lifecycle, status],
  );

  function requestAccess(): void {
    setStatus('requested');
    void requestPermission();
  }

  return { hasRequestFailed: status === 'returned' && !isGranted, requestAccess };
}
