import type { ReactElement } from 'react';
import type { ActiveSession } from '../../domain/focus/focusSession';
import {
  formatCycle,
  formatNextPhase,
  formatPhaseEnd,
  PHASE_NAMES,
} from '../../domain/focus/focusText';
import { useBlockedPackages } from '../../hooks/blocking/useBlockedPackages';
import { useCountdown } from '../../hooks/focus/useCountdown';
import { useFocusConfig } from '../../hooks/focus/useFocusState';
import { useTheme } from '../../theme/theme';
import { Icon } from '../common/Icon';
import { ProgressRing } from '../common/ProgressRing';
import { FocusWidgetText } from './FocusWidgetText';

const RING_PROPS = { size: 44, strokeWidth: 4 };

export function FocusWidgetCountdown({ session }: { session: ActiveSession }): ReactElement {
  const { accent } = useTheme().colors;
  const config = useFocusConfig();
  const blockedCount = useBlockedPackages().size;
  const { text, remainingFraction } = useCountdown();

  if (session.state === 'awaitingConfirm') {
    return (
      <>
        <ProgressRing {...RING_PROPS} fraction={1} color={accent}>
          <Icon name="checkmark" colorRole="accent" />
        </ProgressRing>
        <FocusWidgetText
          title={formatPhaseEnd(session.phase)}
          subtitle={formatNextPhase(session, config)}
        />
      </>
    );
  }

  const status = session.state === 'paused' ? 'Paused' : PHASE_NAMES[session.phase];
  const cycleText = formatCycle(session.cycleIndex, config);
  const subtitle = blockedCount > 0 ? `${cycleText} · ${blockedCount} blocked` : cycleText;
  return (
    <>
      <ProgressRing {...RING_PROPS} fraction={remainingFraction} color={accent} />
      <FocusWidgetText title={`${status} · ${text} left`} subtitle={subtitle} />
    </>
  );
}
