import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isSessionActive } from '../../domain/focus/focusSession';
import { formatDurations } from '../../domain/focus/focusText';
import { useFocusConfig, useFocusSession } from '../../hooks/focus/useFocusState';
import { usePrimaryFocusAction } from '../../hooks/focus/usePrimaryFocusAction';
import { useAppNavigation } from '../../navigation/routes';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { PressableScale } from '../common/PressableScale';
import { WidgetCard } from '../common/WidgetCard';
import { WIDGET_ROW_HEIGHT } from '../common/widgetRow';
import { FocusWidgetCountdown } from './FocusWidgetCountdown';
import { FocusWidgetText } from './FocusWidgetText';

const BUTTON_SIZE = 44;

/** One row on Home. Its button advances the session, and the rest of it opens Focus. */
export function FocusWidget(): ReactElement {
  const navigation = useAppNavigation();
  const { accent } = useTheme().colors;
  const session = useFocusSession();
  const config = useFocusConfig();
  const action = usePrimaryFocusAction();

  return (
    <WidgetCard style={styles.card}>
      <PressableScale
        accessibilityHint="Opens Focus"
        onPress={() => navigation.navigate('Focus')}
        style={styles.body}
      >
        {isSessionActive(session) ? (
          <FocusWidgetCountdown session={session} />
        ) : (
          <FocusWidgetText title="Focus timer" subtitle={formatDurations(config)} />
        )}
      </PressableScale>
      <IconButton
        icon={action.icon}
        accessibilityLabel={action.label}
        variant={session.state === 'awaitingConfirm' ? 'filled' : 'tinted'}
        color={accent}
        size={BUTTON_SIZE}
        onPress={action.onPress}
      />
    </WidgetCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  body: {
    flex: 1,
    height: WIDGET_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
});
