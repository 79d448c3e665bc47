import type { ReactElement } from 'react';
import { useWaterReminderHint } from '../../hooks/habits/useWaterReminderHint';
import { useWaterReminders } from '../../hooks/habits/water/useWaterReminders';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { PressableScale } from '../common/PressableScale';
import { SlideInView } from '../common/SlideInView';
import { WIDGET_TEXT_PROPS } from './widgetRow';

const HINT_HEIGHT = 30;
const HIT_SLOP = (SIZES.touchTarget - HINT_HEIGHT) / 2;

/** Floats over the date line, where it covers no control, moves no row and leaves Undo on screen. */
export function WaterReminderHint(): ReactElement | null {
  const styles = useStyles();
  const { isShown, hideHint } = useWaterReminderHint();
  const { enableReminders } = useWaterReminders();

  function acceptHint(): void {
    hideHint();
    void enableReminders();
  }

  if (!isShown) {
    return null;
  }
  return (
    <SlideInView aria-live="polite" distance={SPACING.xs} style={styles.hint}>
      <PressableScale hitSlop={HIT_SLOP} onPress={acceptHint} style={styles.acceptButton}>
        <Icon name="alarm-outline" size={SIZES.iconSmall} colorRole="accent" />
        <AppText
          {...WIDGET_TEXT_PROPS}
          variant="smallStrong"
          colorRole="accent"
          style={styles.label}
        >
          Remind me through the day
        </AppText>
      </PressableScale>
      <IconButton
        icon="close"
        accessibilityLabel="No water reminders"
        size={HINT_HEIGHT}
        onPress={hideHint}
      />
    </SlideInView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hint: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -SPACING.xs,
    flexDirection: 'row',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xl,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  acceptButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
}));
