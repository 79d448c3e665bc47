import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Habit } from '../../../domain/habits/habit';
import { type DateKey, listWeekdays } from '../../../domain/time/calendar';
import { useMonthCalendar } from '../../../hooks/habits/detail/useMonthCalendar';
import { useLocale } from '../../../hooks/useLocale';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { IconButton } from '../../common/IconButton';
import { CalendarDayCell } from './CalendarDayCell';
import { CalendarLegend } from './CalendarLegend';

interface MonthCalendarCardProps {
  habit: Habit;
  color: string;
  onSelectDate(date: DateKey): void;
}

export function MonthCalendarCard({
  habit,
  color,
  onSelectDate,
}: MonthCalendarCardProps): ReactElement {
  const { firstWeekday, formatWeekday } = useLocale();
  const calendar = useMonthCalendar(habit);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText
          adjustsFontSizeToFit
          role="heading"
          accessibilityLiveRegion="polite"
          variant="section"
          numberOfLines={1}
          style={styles.column}
        >
          {calendar.title}
        </AppText>
        {!calendar.isCurrentMonth && (
          <IconButton
            icon="today-outline"
            accessibilityLabel="This month"
            onPress={calendar.showCurrentMonth}
          />
        )}
        <IconButton
          icon="chevron-back"
          accessibilityLabel="Previous month"
          onPress={calendar.showPreviousMonth}
        />
        <IconButton
          icon="chevron-forward"
          accessibilityLabel="Next month"
          isDisabled={calendar.isCurrentMonth}
          onPress={calendar.showNextMonth}
        />
      </View>
      <View style={styles.grid}>
        <View aria-hidden style={[styles.row, styles.weekdayRow]}>
          {listWeekdays(firstWeekday).map((weekday) => (
            <AppText
              key={weekday}
              isCentered
              variant="captionStrong"
              colorRole="secondaryText"
              style={styles.column}
            >
              {formatWeekday(weekday, 'weekdayNarrow')}
            </AppText>
          ))}
        </View>
        {calendar.weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={styles.row}>
            {week.map((day, columnIndex) => (
              <View key={columnIndex} style={styles.column}>
                {day && (
                  <CalendarDayCell day={day} color={color} onPress={() => onSelectDate(day.date)} />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      <CalendarLegend color={color} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.lg },
  // The grid extends into the card's padding, so that a cell is 44 wide on a 360 dp phone.
  grid: { marginHorizontal: -SPACING.sm, marginBottom: SPACING.md },
  row: { flexDirection: 'row' },
  weekdayRow: { marginBottom: SPACING.xs },
  column: { flex: 1 },
});
