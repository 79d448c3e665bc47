import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { Notice } from '../common/Notice';

/** Its button opens the disclosure, because consent must precede the system settings. */
export function AccessibilityNotice({
  message = 'Blocking needs Tarn’s accessibility service.',
}: {
  message?: string;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Notice
      icon="accessibility-outline"
      message={message}
      actionLabel="Turn on"
      actionAccessibilityLabel="Turn on the accessibility service"
      onAction={() => navigation.navigate('AccessibilityDisclosure')}
    />
  );
}
