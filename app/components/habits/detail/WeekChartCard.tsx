import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Habit } from '../../../domain/habits/habit';
import type { HabitDetail } from '../../../domain/habits/habitDetail';
import { formatHabitAmount } from '../../../domain/habits/habitDetailText';
import type { DateKey } from '../../../domain/time/calendar';
import { useLocale } from '../../../hooks/useLocale';
import { SPACING } from '../../../theme/tokens';
import { BarChart } from '../../common/BarChart';
import { Card } from '../../common/Card';
import { SectionTitle } from '../../common/SectionTitle';

interface WeekChartCardProps {
  habit: Habit;
  detail: HabitDetail;
  color: string;
  onSelectDate(date: DateKey): void;
}

export function WeekChartCard({
  habit,
  detail,
  color,
  onSelectDate,
}: WeekChartCardProps): ReactElement {
  const locale = useLocale();
  const { todayDay, targetAmount, last7Days, last7DayTotals } = detail;
  const targetLabel = habit.builtIn
    ? formatHabitAmount(habit, targetAmount, locale)
    : locale.formatNumber(targetAmount);
  const bars = last7Days.map(({ date, amount, status }) => {
    const dateText = locale.formatRelativeDate(date, todayDay.date, 'weekday');
    return {
      key: date,
      value: amount,
      label: locale.formatDate(date, 'weekdayNarrow'),
      accessibilityLabel: `${dateText}, ${formatHabitAmount(habit, amount, locale)}`,
      isMuted: status !== 'done',
    };
  });

  function selectBar(index: number): void {
    const day = last7Days[index];
    if (day) {
      onSelectDate(day.date);
    }
  }

  return (
    <Card style={styles.card}>
      <SectionTitle
        isInCard
        title="Last 7 days"
        detail={formatHabitAmount(habit, last7DayTotals.amount, locale)}
      />
      <BarChart
        bars={bars}
        color={color}
        referenceLine={{ value: targetAmount, label: targetLabel }}
        onPressBar={selectBar}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
