import type { ReactElement } from 'react';
import { usePermissionRequest } from '../../hooks/permissions/usePermissionRequest';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { RestrictedSettingsHelp } from '../permissions/RestrictedSettingsHelp';

export function UsageAccessPrompt(): ReactElement {
  const { hasFailed, requestPermission } = usePermissionRequest('usageAccess');
  return (
    <>
      <Card>
        <EmptyState
          icon="stats-chart-outline"
          title="Usage access needed"
          message="Choose Tarn in the list that opens to see where your time goes. Your usage never leaves this phone."
          action={{
            label: 'Grant',
            accessibilityLabel: 'Grant usage access',
            onPress: requestPermission,
          }}
        />
      </Card>
      {hasFailed && <RestrictedSettingsHelp />}
    </>
  );
}
