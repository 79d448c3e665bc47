import type { ReactElement } from 'react';
import type { FocusBellItem } from '../../domain/bell/bellItems';
import { formatPhaseEnd, formatPhaseStatus, getConfirmLabel } from '../../domain/focus/focusText';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useSystemState';
import { useAppNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/runtimeContext';
import { useTheme } from '../../theme/theme';
import { type BellItemRowProps, BellRow } from './BellRow';

export function BellFocusRow({ item, onClose }: BellItemRowProps<FocusBellItem>): ReactElement {
  const { phase } = item.session;
  const navigation = useAppNavigation();
  const { focusSession } = useRuntime().stores;
  const today = useToday();
  const formatters = useLocale();
  const { accent } = useTheme().colors;

  function openFocus(): void {
    onClose();
    navigation.navigate('Focus');
  }

  function startNextPhase(): void {
    onClose();
    focusSession.confirmNextPhase();
  }

  return (
    <BellRow
      icon="timer-outline"
      color={accent}
      title={formatPhaseEnd(phase)}
      subtitle={formatPhaseStatus(item.session, today, formatters)}
      action={{
        icon: 'play',
        label: getConfirmLabel(phase),
        onPress: startNextPhase,
      }}
      onOpen={openFocus}
    />
  );
}
