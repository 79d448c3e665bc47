import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWaterReminderHint } from '../../hooks/habits/water/useWaterReminderHint';
import { useWaterReminders } from '../../hooks/habits/water/useWaterReminders';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { PressableScale } from '../common/PressableScale';
import { SlideInView } from '../common/SlideInView';
import { SNACKBAR_CLEARANCE } from '../common/SnackbarHost';
import { WIDGET_TEXT_PROPS } from '../common/widgetRow';

const OFFSET_ABOVE_SNACKBAR = SNACKBAR_CLEARANCE + SPACING.sm;
const MIN_HEIGHT_WITH_SNACKBAR = OFFSET_ABOVE_SNACKBAR + SIZES.touchTarget;

function HintCard({ bottom, onClose }: { bottom: number; onClose(): void }): ReactElement {
  const { enableReminders } = useWaterReminders();

  function acceptHint(): void {
    onClose();
    void enableReminders();
  }

  return (
    <SlideInView aria-live="polite" distance={SPACING.md} style={[styles.hint, { bottom }]}>
      <Card style={styles.card}>
        <PressableScale onPress={acceptHint} style={styles.acceptButton}>
          <Icon name="water-outline" colorRole="accent" />
          <AppText
            {...WIDGET_TEXT_PROPS}
            adjustsFontSizeToFit
            variant="bodyStrong"
            colorRole="accent"
            style={styles.label}
          >
            Remind me through the day
          </AppText>
        </PressableScale>
        <IconButton
          icon="close-outline"
          accessibilityLabel="No water reminders"
          onPress={onClose}
        />
      </Card>
    </SlideInView>
  );
}

/**
 * The last child of Home's body. It floats above the snackbar if the area below the favorites holds
 * both, and otherwise takes the snackbar's position after it.
 */
export function WaterReminderHint(): ReactElement {
  const [freeSize, handleLayout] = useMeasuredSize();
  const fitsAboveSnackbar = (freeSize?.height ?? Infinity) >= MIN_HEIGHT_WITH_SNACKBAR;
  const { isShown, hideHint } = useWaterReminderHint(!fitsAboveSnackbar);
  return (
    <>
      <View onLayout={handleLayout} style={styles.freeArea} />
      {isShown && (
        <HintCard
          bottom={fitsAboveSnackbar ? OFFSET_ABOVE_SNACKBAR : SPACING.sm}
          onClose={hideHint}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  freeArea: { flex: 1, pointerEvents: 'none' },
  hint: { position: 'absolute', left: 0, right: 0 },
  card: { flexDirection: 'row', paddingVertical: 0, paddingRight: SPACING.sm },
  acceptButton: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  label: { flex: 1 },
});
