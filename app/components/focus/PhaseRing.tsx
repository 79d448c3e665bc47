import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getPhaseEndTime } from '../../domain/focus/focusPhases';
import type { ActiveSession } from '../../domain/focus/focusSession';
import { formatPhaseEnd, PHASE_NAMES } from '../../domain/focus/focusText';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ProgressRing } from '../common/ProgressRing';
import { CountdownRing } from './CountdownRing';
import { DIAL_STROKE_RATIO, DIAL_TEXT_PROPS } from './TimerDial';

const CHECK_SIZE = 44;

interface PhaseRingProps {
  session: ActiveSession;
  size: number;
}

export function PhaseRing({ session, size }: PhaseRingProps): ReactElement {
  const { colors } = useTheme();
  const { formatTime } = useLocale();
  const title = PHASE_NAMES[session.phase];
  if (session.state === 'paused') {
    return <CountdownRing size={size} title={title} caption="Paused" colorRole="secondaryText" />;
  }

  const colorRole = session.phase === 'work' ? 'accent' : 'success';
  const endTime = formatTime(getPhaseEndTime(session));
  if (session.state === 'running') {
    return (
      <CountdownRing
        size={size}
        title={title}
        caption={`Ends at ${endTime}`}
        colorRole={colorRole}
      />
    );
  }

  return (
    <ProgressRing
      fraction={1}
      size={size}
      strokeWidth={size * DIAL_STROKE_RATIO}
      color={colors[colorRole]}
    >
      <Icon name="checkmark" size={CHECK_SIZE} colorRole={colorRole} />
      <AppText
        {...DIAL_TEXT_PROPS}
        isCentered
        role="heading"
        aria-live="polite"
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
        Ended at {endTime}
      </AppText>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  title: { marginVertical: SPACING.xs, paddingHorizontal: SPACING.xl },
  caption: { marginBottom: SPACING.xl },
});
