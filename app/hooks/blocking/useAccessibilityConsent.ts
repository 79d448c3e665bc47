import { useEffect } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { usePermissionRequest } from '../permissions/usePermissionRequest';

export type ConsentStatus = 'pending' | 'failed' | 'alreadyEnabled';

interface AccessibilityConsent {
  status: ConsentStatus;
  openSettings(): Promise<void>;
}

/** Closes the calling screen once the user has agreed and turned the service on. */
export function useAccessibilityConsent(): AccessibilityConsent {
  const navigation = useAppNavigation();
  const { isGranted, hasRequested, hasSucceeded, hasFailed, requestPermission } =
    usePermissionRequest('accessibility');

  useEffect(() => {
    // The screen has lost focus if the user came back with a Home press.
    if (hasSucceeded && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation, hasSucceeded]);

  if (isGranted && !hasRequested) {
    return { status: 'alreadyEnabled', openSettings: requestPermission };
  }
  return { status: hasFailed ? 'failed' : 'pending', openSettings: requestPermission };
}
