import { useEffect, useState } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/runtimeContext';
import { usePermission } from '../usePermission';

export type ConsentStatus = 'pending' | 'failed' | 'alreadyEnabled';

interface AccessibilityConsent {
  status: ConsentStatus;
  openSettings(): Promise<void>;
}

/** Closes the calling screen once the user has agreed and turned the service on. */
export function useAccessibilityConsent(): AccessibilityConsent {
  const navigation = useAppNavigation();
  const { services, stores } = useRuntime();
  const { isGranted, requestPermission } = usePermission('accessibility');
  const [hasAgreed, setHasAgreed] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    async function checkResult(): Promise<void> {
      await stores.permissions.refresh();
      if (!stores.permissions.getState().accessibility) {
        setHasFailed(true);
      } else if (navigation.isFocused()) {
        // The screen has lost focus if the user came back with a Home press.
        navigation.goBack();
      }
    }

    return services.lifecycle.subscribe((isActive) => {
      if (isActive && hasAgreed) {
        void checkResult();
      }
    });
  }, [navigation, services, stores, hasAgreed]);

  function acceptDisclosure(): Promise<void> {
    setHasAgreed(true);
    return requestPermission();
  }

  if (isGranted && !hasAgreed) {
    return { status: 'alreadyEnabled', openSettings: requestPermission };
  }
  return { status: hasFailed ? 'failed' : 'pending', openSettings: acceptDisclosure };
}
