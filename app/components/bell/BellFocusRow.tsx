import type { ReactElement } from 'react';
import type { FocusBellItem } from '../../domain/bell/bellItems';
import { formatPhaseEnd, getConfirmLabel } from '../../domain/focus/focusText';
import { getLocalTime } from '../../domain/time/timeOfDay';
import { useLocale } from '../../hooks/useLocale';
import { useAppNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/runtimeContext';
import { useTheme } from '../../theme/theme';
import { type BellItemRowProps, BellRow } from './BellRow';

export function BellFocusRow({ item, onClose }: BellItemRowProps<FocusBellItem>): ReactElement {
  const { phase, phaseEndsAt } = item.session;
  const navigation = useAppNavigation();
  const { focusSession } = useRuntime().stores;
  const { formatTime } = useLocale();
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
      subtitle={`Ended at ${formatTime(getLocalTime(Date.parse(phaseEndsAt)))}`}
      action={{
        icon: 'play',
        label: getConfirmLabel(phase),
        onPress: startNextPhase,
      }}
      onOpen={openFocus}
    />
  );
}
