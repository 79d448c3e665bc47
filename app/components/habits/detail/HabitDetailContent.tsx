import { type ReactElement, useState } from 'react';
import type { Habit } from '../../../domain/habits/habit';
import { formatHabitAmount, listStatistics } from '../../../domain/habits/habitDetailText';
import type { DateKey } from '../../../domain/time/calendar';
import { useHabitDetail } from '../../../hooks/habits/detail/useHabitDetail';
import { useLocale } from '../../../hooks/useLocale';
import { getHabitColor } from '../../../theme/habitColors';
import { useTheme } from '../../../theme/theme';
import { ScreenScrollView } from '../../common/ScreenScrollView';
import { HabitDaySheet } from '../HabitDaySheet';
import { ReminderPermissionNotices } from '../reminders/ReminderPermissionNotices';
import { WaterProgressCard } from '../water/WaterProgressCard';
import { WaterReminderOffer } from '../water/WaterReminderOffer';
import { CountProgressCard } from './CountProgressCard';
import { EmptyHistoryCard } from './EmptyHistoryCard';
import { MonthCalendarCard } from './MonthCalendarCard';
import { StatisticsGrid } from './StatisticsGrid';
import { WeekChartCard } from './WeekChartCard';
import { YearGridCard } from './YearGridCard';

export function HabitDetailContent({ habit }: { habit: Habit }): ReactElement {
  const locale = useLocale();
  const color = getHabitColor(habit.colorId, useTheme());
  const { detail, isHistoryLoaded } = useHabitDetail(habit);
  const [selectedDate, setSelectedDate] = useState<DateKey | null>(null);
  const { todayDay, targetAmount, isPaused, hasHistory } = detail;
  const hasReminders = habit.reminderTimes.length > 0;
  const hasStatistics = isHistoryLoaded && hasHistory;
  const ProgressCard = habit.builtIn ? WaterProgressCard : CountProgressCard;

  return (
    <>
      <ScreenScrollView>
        <ProgressCard
          habit={habit}
          detail={detail}
          color={color}
          onEditToday={() => setSelectedDate(todayDay.date)}
        />
        {!isPaused && hasReminders && <ReminderPermissionNotices />}
        {!isPaused && !hasReminders && habit.builtIn && <WaterReminderOffer />}
        {isHistoryLoaded && !hasHistory && (
          <EmptyHistoryCard
            targetText={formatHabitAmount(habit, targetAmount, locale)}
            color={color}
          />
        )}
        {hasStatistics && (
          <>
            <StatisticsGrid statistics={listStatistics(habit, detail, locale)} />
            <WeekChartCard
              habit={habit}
              detail={detail}
              color={color}
              onSelectDate={setSelectedDate}
            />
          </>
        )}
        <MonthCalendarCard habit={habit} color={color} onSelectDate={setSelectedDate} />
        {hasStatistics && <YearGridCard detail={detail} color={color} />}
      </ScreenScrollView>
      {selectedDate !== null && (
        <HabitDaySheet habit={habit} date={selectedDate} onClose={() => setSelectedDate(null)} />
      )}
    </>
  );
}
