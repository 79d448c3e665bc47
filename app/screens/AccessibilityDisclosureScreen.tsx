import type { ReactElement } from 'react';
import { AccessibilityHelp } from '../components/blocking/AccessibilityHelp';
import { DisclosureContent } from '../components/blocking/DisclosureContent';
import { Footer } from '../components/common/Footer';
import { Header } from '../components/common/Header';
import { Screen } from '../components/common/Screen';
import {
  type ConsentStatus,
  useAccessibilityConsent,
} from '../hooks/blocking/useAccessibilityConsent';
import { useAppNavigation } from '../navigation/routes';

const BUTTON_LABELS: Record<ConsentStatus, { primary: string; secondary: string }> = {
  pending: { primary: 'Agree', secondary: 'No thanks' },
  failed: { primary: 'Try again', secondary: 'Not now' },
  alreadyEnabled: { primary: 'Turn off in Settings', secondary: 'Keep on' },
};

export function AccessibilityDisclosureScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { status, openSettings } = useAccessibilityConsent();
  const labels = BUTTON_LABELS[status];
  const footer = (
    <Footer
      isForm
      primary={{ label: labels.primary, onPress: openSettings }}
      secondary={{ label: labels.secondary, onPress: navigation.goBack }}
    />
  );
  return (
    <Screen header={<Header title="Accessibility" />} footer={footer}>
      {status === 'failed' ? (
        <AccessibilityHelp />
      ) : (
        <DisclosureContent isEnabled={status === 'alreadyEnabled'} />
      )}
    </Screen>
  );
}
