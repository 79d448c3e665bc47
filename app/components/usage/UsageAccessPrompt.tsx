import type { ReactElement } from 'react';
import { usePermissionRequest } from '../../hooks/permissions/usePermissionRequest';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { RestrictedSettingsHelp } from '../permissions/RestrictedSettingsHelp';

const GRANT_BUTTON = { label: 'Grant', accessibilityLabel: 'Grant usage access' };

export function UsageAccessPrompt(): ReactElement {
  const { hasFailed, requestPermission } = usePermissionRequest('usageAccess');
  if (hasFailed) {
    return (
      <>
        <Notice
          message="Usage access is still off."
          actionLabel={GRANT_BUTTON.label}
          actionAccessibilityLabel={GRANT_BUTTON.accessibilityLabel}
          onAction={requestPermission}
        />
        <RestrictedSettingsHelp />
      </>
    );
  }
  return (
    <Card>
      <EmptyState
        icon="stats-chart-outline"
        title="Usage access needed"
        message="To see where your time goes, choose Tarn in the list that opens. Your usage never leaves this phone."
        action={{ ...GRANT_BUTTON, onPress: requestPermission }}
      />
    </Card>
  );
}
