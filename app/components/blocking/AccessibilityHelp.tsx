import type { ReactElement } from 'react';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { RestrictedSettingsHelp } from '../permissions/RestrictedSettingsHelp';
import { DisclosureIntro } from './DisclosureIntro';

export function AccessibilityHelp(): ReactElement {
  return (
    <ScreenScrollView>
      <DisclosureIntro
        icon="shield-outline"
        title="The service is still off"
        message="Turn on “Tarn app blocking”. If it’s already on, turn it off and on again."
      />
      <RestrictedSettingsHelp />
    </ScreenScrollView>
  );
}
