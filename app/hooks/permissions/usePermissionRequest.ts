import { useEffect, useState } from 'react';
import type { PermissionId } from '../../domain/permissions/permission';
import { useRuntime } from '../../runtime/runtimeContext';
import { type PermissionControl, usePermission } from '../usePermission';

interface PermissionRequest extends PermissionControl {
  hasRequested: boolean;
  /** The user came back from system settings with the permission. */
  hasSucceeded: boolean;
  /** The user came back from system settings without the permission. */
  hasFailed: boolean;
}

/** Requests `permissionId`, and reports the result once Tarn has resumed and read the status. */
export function usePermissionRequest(permissionId: PermissionId): PermissionRequest {
  const { services, stores } = useRuntime();
  const { isGranted, requestPermission } = usePermission(permissionId);
  const [status, setStatus] = useState<'idle' | 'pending' | 'settled'>('idle');

  useEffect(
    () =>
      services.lifecycle.subscribe((isActive) => {
        if (isActive && status === 'pending') {
          // Until the refresh resolves, `isGranted` still holds the status before the request.
          void stores.permissions.refresh().then(() => setStatus('settled'));
        }
      }),
    [services, stores, status],
  );

  function startRequest(): Promise<void> {
    // While the permission is granted the same page revokes it, which is not a request.
    setStatus(isGranted ? 'idle' : 'pending');
    return requestPermission();
  }

  return {
    isGranted,
    hasRequested: status !== 'idle',
    hasSucceeded: status === 'settled' && isGranted,
    hasFailed: status === 'settled' && !isGranted,
    requestPermission: startRequest,
  };
}
