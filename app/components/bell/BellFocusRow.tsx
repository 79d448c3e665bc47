import type { ReactElement } from 'react';
import type { FocusBellItem } from '../../domain/bell/bellItems';
import { getLocalTime } from '../../domain/time/timeOfDay';
import { useLocale } from '../../hooks/useLocale';
import { useAppNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/runtimeContext';
import { type BellItemRowProps, BellRow } from './BellRow';

export function BellFocusRow({ item, onClose }: BellItemRowProps<FocusBellItem>): ReactElement {
  const { phase, phaseEndsAt } = item.session;
  const navigation = useAppNavigation();
  const { focusSession } = useRuntime().stores;
  const { formatTime } = useLocale();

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
      title={phase === 'work' ? 'Work finished' : 'Break finished'}
      subtitle={`Ended at ${formatTime(getLocalTime(Date.parse(phaseEndsAt)))}`}
      action={{
        icon: 'play',
        label: phase === 'work' ? 'Start break' : 'Start work',
        onPress: startNextPhase,
      }}
      onOpen={openFocus}
    />
  );
}
