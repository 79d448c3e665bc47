import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ActiveSession } from '../../domain/focus/focusSession';
import { formatPhaseEnd, formatPhaseStatus, PHASE_NAMES } from '../../domain/focus/focusText';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useSystemState';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { CountdownRing } from './CountdownRing';
import { DIAL_TEXT_PROPS, DialRing } from './DialRing';

const CHECK_SIZE = 44;

interface PhaseRingProps {
  session: ActiveSession;
  size: number;
}

export function PhaseRing({ session, size }: PhaseRingProps): ReactElement {
  const locale = useLocale();
  const today = useToday();
  const caption = formatPhaseStatus(session, today, locale);
  const colorRole = session.phase === 'work' ? 'accent' : 'success';

  if (session.state !== 'awaitingConfirm') {
    return (
      <CountdownRing
        size={size}
        title={PHASE_NAMES[session.phase]}
        caption={caption}
        colorRole={session.state === 'paused' ? 'secondaryText' : colorRole}
      />
    );
  }
  return (
    <DialRing size={size} colorRole={colorRole}>
      <Icon name="checkmark" size={CHECK_SIZE} colorRole={colorRole} />
      <AppText
        {...DIAL_TEXT_PROPS}
        isCentered
        role="heading"
        accessibilityLiveRegion="polite"
        variant="title"
        numberOfLines={2}
        style={styles.title}
      >
        {formatPhaseEnd(session.phase)}
      </AppText>
      <AppText
        {...DIAL_TEXT_PROPS}
        variant="small"
        colorRole="secondaryText"
        style={styles.caption}
      >
        {caption}
      </AppText>
    </DialRing>
  );
}

const styles = StyleSheet.create({
  title: { marginVertical: SPACING.xs, paddingHorizontal: SPACING.xl },
  caption: { marginBottom: SPACING.xl },
});
