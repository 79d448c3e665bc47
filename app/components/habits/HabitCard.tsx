import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeHabitDay, UNAVAILABLE_DAY_TEXT } from '../../domain/habits/habitDayText';
import type { HabitRow } from '../../domain/habits/habitsOverview';
import type { OpenDaySheet } from '../../hooks/habits/useDaySheetTarget';
import { useHasHistoryFailed, useIsDayUnavailable } from '../../hooks/habits/useLogFailure';
import { useLocale } from '../../hooks/useLocale';
import { getHabitColor } from '../../theme/habitColors';
import { useTheme } from '../../theme/theme';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { HabitLogButton } from './HabitLogButton';
import { HabitPressable } from './HabitPressable';

const STREAK_ICON_SIZE = 14;

interface HabitCardProps extends HabitRow {
  onOpenSheet: OpenDaySheet;
}

/** Takes its row as separate props, so that `memo` skips it when another habit is logged. */
export const HabitCard = memo(function HabitCard({
  habit,
  currentStreak,
  onOpenSheet,
  ...day
}: HabitCardProps): ReactElement {
  const locale = useLocale();
  const color = getHabitColor(habit.colorId, useTheme());
  const isUnavailable = useIsDayUnavailable(day.date);
  const hasStreak = !useHasHistoryFailed() && currentStreak > 0;
  const dayText = isUnavailable ? UNAVAILABLE_DAY_TEXT : describeHabitDay(habit, day, locale);
  const streakText = locale.formatNumber(currentStreak);

  return (
    <Card style={[styles.card, { borderLeftColor: color }]}>
      <HabitPressable
        habit={habit}
        date={day.date}
        description={hasStreak ? `${dayText}, ${streakText}-day streak` : dayText}
        onOpenSheet={onOpenSheet}
        style={styles.body}
      >
        <Icon name={`${habit.iconId}-outline`} color={color} />
        <View style={styles.details}>
          <View style={styles.titleRow}>
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {habit.name}
            </AppText>
            {hasStreak && (
              <>
                <Icon name="flame" size={STREAK_ICON_SIZE} colorRole="accent" />
                <AppText variant="small" colorRole="secondaryText">
                  {streakText}
                </AppText>
              </>
            )}
          </View>
          <AppText
            adjustsFontSizeToFit
            variant="small"
            colorRole="secondaryText"
            numberOfLines={1}
            style={styles.count}
          >
            {dayText}
          </AppText>
          {/* The key keeps a recycled cell from animating between two habits' values. */}
          <ProgressBar
            key={habit.id}
            value={day.amount / day.amountPerUnit}
            max={day.target}
            color={color}
          />
        </View>
      </HabitPressable>
      <HabitLogButton habit={habit} day={day} color={color} onOpenSheet={onOpenSheet} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.sm,
    paddingVertical: 0,
    paddingLeft: 0,
    borderLeftWidth: 4,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SIZES.cardPaddingVertical,
    paddingRight: SPACING.lg,
  },
  details: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flex: 1, marginRight: SPACING.sm },
  count: { marginBottom: SPACING.sm },
});
