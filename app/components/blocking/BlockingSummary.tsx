import type { ReactElement } from 'react';
import { formatAppCount, formatAppNames } from '../../domain/blocking/blockListText';
import { useBlockedPackages } from '../../hooks/blocking/useBlockedPackages';
import { useBlockList } from '../../hooks/blocking/useBlockList';
import { useFocusConfig } from '../../hooks/focus/useFocusState';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { ListCard } from '../common/ListCard';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { AccessibilityNotice } from './AccessibilityNotice';

function describeBlocking(selectedNames: string[], isBlocking: boolean): ListRowProps {
  const appCount = formatAppCount(selectedNames.length);
  const subtitle = formatAppNames(selectedNames);
  if (selectedNames.length === 0) {
    return { icon: 'shield-outline', title: 'No apps blocked', subtitle };
  }
  if (isBlocking) {
    return { icon: 'shield-checkmark-outline', title: `${appCount} blocked`, subtitle };
  }
  return {
    icon: 'shield-outline',
    title: 'Nothing blocked right now',
    subtitle: 'Blocking resumes when you work',
  };
}

/** What a started session blocks at this moment. Renders nothing while blocking is switched off. */
export function BlockingSummary(): ReactElement | null {
  const navigation = useAppNavigation();
  const isEnabled = useFocusConfig().blockEnabled;
  const { isGranted } = usePermission('accessibility');
  const { selectedNames } = useBlockList();
  const isBlocking = useBlockedPackages().size > 0;
  if (!isEnabled) {
    return null;
  }
  if (!isGranted && selectedNames.length > 0) {
    return <AccessibilityNotice message="Blocking stopped. The accessibility service is off." />;
  }
  return (
    <ListCard>
      <ListRow
        {...describeBlocking(selectedNames, isBlocking)}
        hasChevron
        onPress={() => navigation.navigate('BlockList')}
      />
    </ListCard>
  );
}
