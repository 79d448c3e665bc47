import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDayProgress } from '../../domain/habits/habitDay';
import { describeHabitDay, UNAVAILABLE_DAY_TEXT } from '../../domain/habits/habitDayText';
import { useHabitDay } from '../../hooks/habits/useHabitDay';
import { useIsDayUnavailable } from '../../hooks/habits/useLogFailure';
import { useLogUnit } from '../../hooks/habits/useLogUnit';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useSystemState';
import { getForegroundColor } from '../../theme/colorUtilities';
import { useTheme } from '../../theme/theme';
import { RADII, SIZES, SMALL_CONTROL_PRESSED_SCALE } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { ProgressRing } from '../common/ProgressRing';
import { CelebrationRipple } from '../habits/CelebrationRipple';
import { getEditDayProps } from '../habits/editDayProps';
import type { HabitsWidgetItemProps } from './HabitsWidgetRow';

const RING_SIZE = 40;
const RING_STROKE_WIDTH = 3;
const ICON_SIZE = 18;

/** A habit without a row of its own. One tap still logs a unit. */
export function HabitsWidgetRing({ habit, onOpenSheet }: HabitsWidgetItemProps): ReactElement {
  const { accent } = useTheme().colors;
  const locale = useLocale();
  const day = useHabitDay(habit, useToday());
  const { celebrationProgress, logUnit } = useLogUnit(habit, day.date);
  const isUnavailable = useIsDayUnavailable(day.date);
  const isDone = day.status === 'done';

  return (
    <PressableScale
      aria-label={`Log ${habit.name}`}
      accessibilityHint={
        isUnavailable ? UNAVAILABLE_DAY_TEXT : describeHabitDay(habit, day, locale)
      }
      {...getEditDayProps(() => onOpenSheet(habit.id, day.date))}
      pressedScale={SMALL_CONTROL_PRESSED_SCALE}
      onPress={() => void logUnit()}
      style={styles.button}
    >
      <CelebrationRipple progress={celebrationProgress} color={accent} />
      <View style={[styles.disc, isDone && { backgroundColor: accent }]}>
        <ProgressRing
          fraction={getDayProgress(day)}
          size={RING_SIZE}
          strokeWidth={RING_STROKE_WIDTH}
          color={accent}
        >
          <Icon
            name={`${habit.iconId}-outline`}
            size={ICON_SIZE}
            color={isDone ? getForegroundColor(accent) : accent}
          />
        </ProgressRing>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { padding: (SIZES.touchTarget - RING_SIZE) / 2 },
  disc: { borderRadius: RADII.full },
});
