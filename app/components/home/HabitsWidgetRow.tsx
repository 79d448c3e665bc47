import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Habit } from '../../domain/habits/habit';
import { formatDayCount, UNAVAILABLE_DAY_TEXT } from '../../domain/habits/habitDayText';
import type { OpenDaySheet } from '../../hooks/habits/useDaySheetTarget';
import { useHabitDay } from '../../hooks/habits/useHabitDay';
import { useIsDayUnavailable } from '../../hooks/habits/useLogFailure';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useSystemState';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { WIDGET_ROW_HEIGHT, WIDGET_TEXT_PROPS } from '../common/widgetRow';
import { HabitLogButton } from '../habits/HabitLogButton';
import { HabitPressable } from '../habits/HabitPressable';

export interface HabitsWidgetItemProps {
  habit: Habit;
  onOpenSheet: OpenDaySheet;
}

export function HabitsWidgetRow({ habit, onOpenSheet }: HabitsWidgetItemProps): ReactElement {
  const { accent } = useTheme().colors;
  const { formatNumber } = useLocale();
  const day = useHabitDay(habit, useToday());
  const countText = day.status === 'skipped' ? 'Skipped' : formatDayCount(habit, day, formatNumber);
  const dayText = useIsDayUnavailable(day.date) ? UNAVAILABLE_DAY_TEXT : countText;

  return (
    <View style={styles.row}>
      <HabitPressable
        habit={habit}
        date={day.date}
        description={dayText}
        onOpenSheet={onOpenSheet}
        style={styles.body}
      >
        <View style={styles.labels}>
          <AppText {...WIDGET_TEXT_PROPS} variant="bodyStrong" style={styles.name}>
            {habit.name}
          </AppText>
          <AppText
            {...WIDGET_TEXT_PROPS}
            variant="small"
            colorRole="secondaryText"
            style={styles.count}
          >
            {dayText}
          </AppText>
        </View>
        <ProgressBar value={day.amount / day.amountPerUnit} max={day.target} color={accent} />
      </HabitPressable>
      <HabitLogButton habit={habit} day={day} color={accent} onOpenSheet={onOpenSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: WIDGET_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  body: {
    flex: 1,
    height: '100%',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  name: { flex: 1 },
  count: { maxWidth: '55%' },
});
