import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Habit } from '../../../domain/habits/habit';
import type { HabitDetail } from '../../../domain/habits/habitDetail';
import { formatHabitAmount, listStatistics } from '../../../domain/habits/habitDetailText';
import type { DateKey } from '../../../domain/time/calendar';
import { useLocale } from '../../../hooks/useLocale';
import { useRuntime } from '../../../runtime/runtimeContext';
import { EmptyState } from '../../common/EmptyState';
import { EmptyHistoryCard } from './EmptyHistoryCard';
import { MonthCalendarCard } from './MonthCalendarCard';
import { StatisticsGrid } from './StatisticsGrid';
import { WeekChartCard } from './WeekChartCard';
import { YearGridCard } from './YearGridCard';

interface HabitHistoryProps {
  habit: Habit;
  detail: HabitDetail;
  color: string;
  onSelectDate(date: DateKey): void;
}

/** Renders the statistics and the charts as siblings that take the parent's `gap`. */
export function HabitHistory(props: HabitHistoryProps): ReactElement | null {
  const { habit, detail, color, onSelectDate } = props;
  const locale = useLocale();
  const historyStatus = useStore(useRuntime().stores.habitLogs, (state) => state.historyStatus);

  if (historyStatus === 'loading') {
    return null;
  }
  if (historyStatus === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Your history didn’t load"
        message="It is still on your phone. Tap Retry above to load it."
      />
    );
  }
  return (
    <>
      {detail.hasHistory ? (
        <>
          <StatisticsGrid statistics={listStatistics(habit, detail, locale)} />
          <WeekChartCard {...props} />
        </>
      ) : (
        <EmptyHistoryCard
          targetText={formatHabitAmount(habit, detail.targetAmount, locale)}
          color={color}
        />
      )}
      <MonthCalendarCard habit={habit} color={color} onSelectDate={onSelectDate} />
      {detail.hasHistory && <YearGridCard habit={habit} pastYear={detail.pastYear} color={color} />}
    </>
  );
}
