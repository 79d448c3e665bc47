import type { ReactElement } from 'react';
import { Header } from '../components/common/Header';
import { Screen } from '../components/common/Screen';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { LicenseSection } from '../components/settings/LicenseSection';
import { FONT_NOTICES, ICON_NOTICES } from '../domain/settings/copyrightNotices';
import { MIT_LICENSE, OPEN_FONT_LICENSE } from '../domain/settings/licenseTexts';

export function LicensesScreen(): ReactElement {
  return (
    <Screen header={<Header title="Licenses" />}>
      <ScreenScrollView showsVerticalScrollIndicator>
        <LicenseSection title="Fonts" license={OPEN_FONT_LICENSE} notices={FONT_NOTICES} />
        <LicenseSection title="Icons" license={MIT_LICENSE} notices={ICON_NOTICES} />
      </ScreenScrollView>
    </Screen>
  );
}
