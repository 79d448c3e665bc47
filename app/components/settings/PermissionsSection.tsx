import type { ReactElement } from 'react';
import { usePermissionsSection } from '../../hooks/settings/usePermissionsSection';
import { useLocale } from '../../hooks/useLocale';
import { useAppNavigation } from '../../navigation/routes';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';
import { GrayscaleSetupSheet } from '../grayscale/GrayscaleSetupSheet';
import { RestrictedSettingsHelp } from '../permissions/RestrictedSettingsHelp';
import { PermissionHelpRow } from './PermissionHelpRow';
import { PermissionRow } from './PermissionRow';

export function PermissionsSection(): ReactElement {
  const navigation = useAppNavigation();
  const { formatNumber } = useLocale();
  const {
    rows,
    hasUsageRequestFailed,
    isGrayscaleSheetOpen,
    closeGrayscaleSheet,
    openGrayscaleGuide,
  } = usePermissionsSection();
  const grantedCount = rows.filter((row) => row.isGranted).length;
  return (
    <>
      <SectionTitle
        title="Permissions"
        detail={`${formatNumber(grantedCount)} of ${formatNumber(rows.length)} on`}
      />
      <ListCard>
        {rows.map((row) => (
          <PermissionRow key={row.permissionId} {...row} />
        ))}
      </ListCard>
      {hasUsageRequestFailed && <RestrictedSettingsHelp />}
      <ListCard>
        <ListRow
          hasChevron
          title="Run setup again"
          subtitle="What each permission is for"
          icon="footsteps-outline"
          onPress={() => navigation.navigate('OnboardingReview')}
        />
        {!hasUsageRequestFailed && <PermissionHelpRow />}
      </ListCard>
      {isGrayscaleSheetOpen && (
        <GrayscaleSetupSheet onOpenGuide={openGrayscaleGuide} onClose={closeGrayscaleSheet} />
      )}
    </>
  );
}
