import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatAppCount, formatAppLabels } from '../../domain/blocking/blockListText';
import { useBlockedPackages } from '../../hooks/blocking/useBlockedPackages';
import { useBlockListLabels } from '../../hooks/blocking/useBlockListLabels';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/runtimeContext';
import { ListCard } from '../common/ListCard';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { AccessibilityNotice } from './AccessibilityNotice';

function describeBlocking(labels: string[], isBlocking: boolean): ListRowProps {
  const appCount = formatAppCount(labels.length);
  const subtitle = formatAppLabels(labels);
  if (labels.length === 0) {
    return { icon: 'shield-outline', title: 'No apps blocked', subtitle };
  }
  if (isBlocking) {
    return { icon: 'shield-checkmark-outline', title: `${appCount} blocked`, subtitle };
  }
  return {
    icon: 'shield-outline',
    title: 'Nothing blocked right now',
    subtitle: `${appCount} will be when work resumes`,
  };
}

/** What a started session blocks at this moment. Renders nothing while blocking is switched off. */
export function BlockingSummary(): ReactElement | null {
  const navigation = useAppNavigation();
  const isEnabled = useStore(useRuntime().stores.focusConfig, (state) => state.data.blockEnabled);
  const { isGranted } = usePermission('accessibility');
  const labels = useBlockListLabels();
  const isBlocking = useBlockedPackages().size > 0;
  if (!isEnabled) {
    return null;
  }
  if (!isGranted) {
    return <AccessibilityNotice message="Blocking stopped. The accessibility service is off." />;
  }
  return (
    <ListCard>
      <ListRow
        {...describeBlocking(labels, isBlocking)}
        hasChevron
        onPress={() => navigation.navigate('BlockList')}
      />
    </ListCard>
  );
}
