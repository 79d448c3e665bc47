import type { ReactElement } from 'react';
import { formatAppNames } from '../../domain/blocking/blockListText';
import { useBlockList } from '../../hooks/blocking/useBlockList';
import { useFocusConfig } from '../../hooks/focus/useFocusState';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/runtimeContext';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';
import { SwitchRow } from '../common/SwitchRow';
import { AccessibilityNotice } from './AccessibilityNotice';

/** The blocking part of Focus setup, with its title. The parent supplies the vertical gaps. */
export function BlockingSection(): ReactElement {
  const navigation = useAppNavigation();
  const { focusConfig } = useRuntime().stores;
  const isEnabled = useFocusConfig().blockEnabled;
  const { isGranted } = usePermission('accessibility');
  const { selectedNames } = useBlockList();
  return (
    <>
      <SectionTitle title="Blocking" />
      <ListCard>
        <SwitchRow
          icon="shield-checkmark-outline"
          title="Block apps"
          subtitle="Only while you work"
          isOn={isEnabled && isGranted}
          isDisabled={!isGranted}
          onChange={(blockEnabled) => focusConfig.changeConfig({ blockEnabled })}
        />
        <ListRow
          hasChevron
          icon="apps-outline"
          title="Block list"
          subtitle={formatAppNames(selectedNames)}
          onPress={() => navigation.navigate('BlockList')}
        />
      </ListCard>
      {!isGranted && <AccessibilityNotice />}
    </>
  );
}
