import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Habit } from '../../../domain/habits/habit';
import type { HabitDay } from '../../../domain/habits/habitDay';
import { formatTodayStatus } from '../../../domain/habits/habitDetailText';
import { getRevision } from '../../../domain/habits/habitRevisions';
import { getNextReminderTime } from '../../../domain/habits/reminderTimes';
import { getLocalTime } from '../../../domain/time/timeOfDay';
import { useLocale } from '../../../hooks/useLocale';
import { useMinuteStartMs } from '../../../hooks/useSystemState';
import { SIZES, SPACING } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { Icon, type IconName } from '../../common/Icon';

const MAX_HERO_COUNT = 99;
const MAX_COUNT_FONT_SCALE = 1.15;
const PRIMARY_TEXT_PROPS = { variant: 'bodyStrong', colorRole: 'text' } as const;
const SECONDARY_TEXT_PROPS = { variant: 'small', colorRole: 'secondaryText' } as const;

interface DailyProgressSummaryProps {
  habit: Habit;
  day: HabitDay;
  /** Water's volume. Without it, the status is the most prominent line under the count. */
  volumeText?: string;
}

function IconLabel({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.iconLabel}>
      <Icon name={icon} size={SIZES.iconSmall} colorRole="secondaryText" />
      <AppText variant="small" colorRole="secondaryText" style={styles.column}>
        {text}
      </AppText>
    </View>
  );
}

export function DailyProgressSummary({
  habit,
  day,
  volumeText,
}: DailyProgressSummaryProps): ReactElement {
  const { formatNumber, formatTime, formatWeekdays } = useLocale();
  const nextReminderTime = getNextReminderTime(habit, day, getLocalTime(useMinuteStartMs()));
  const statusProps = volumeText === undefined ? PRIMARY_TEXT_PROPS : SECONDARY_TEXT_PROPS;
  return (
    <View style={styles.column}>
      <AppText variant="captionStrong" colorRole="secondaryText">
        Today
      </AppText>
      <AppText
        variant={Math.max(day.count, day.target) > MAX_HERO_COUNT ? 'figure' : 'hero'}
        maxFontSizeMultiplier={MAX_COUNT_FONT_SCALE}
      >
        {formatNumber(day.count)}
        <AppText variant="title" colorRole="secondaryText" style={styles.target}>
          {` /\u00A0${formatNumber(day.target)}`}
        </AppText>
      </AppText>
      {volumeText !== undefined && <AppText {...PRIMARY_TEXT_PROPS}>{volumeText}</AppText>}
      <AppText
        variant={statusProps.variant}
        colorRole={day.status === 'done' ? 'success' : statusProps.colorRole}
      >
        {formatTodayStatus(day, habit.unit, formatNumber)}
      </AppText>
      {nextReminderTime !== null && (
        <IconLabel icon="alarm-outline" text={`Next at ${formatTime(nextReminderTime)}`} />
      )}
      {day.status === 'unscheduled' && (
        <IconLabel
          icon="calendar-clear-outline"
          text={`Every ${formatWeekdays(getRevision(habit, day.date).weekdays)}`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  // On Android a nested line height applies to the whole line, and would clip the larger count.
  target: { lineHeight: undefined },
  iconLabel: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: SPACING.sm },
});
