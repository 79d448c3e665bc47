import type { ReactElement } from 'react';
import type { Habit } from '../../../domain/habits/habit';
import { useHabitDetail } from '../../../hooks/habits/detail/useHabitDetail';
import { useDaySheetTarget } from '../../../hooks/habits/useDaySheetTarget';
import { useIsDayUnavailable } from '../../../hooks/habits/useLogFailure';
import { getHabitColor } from '../../../theme/habitColors';
import { useTheme } from '../../../theme/theme';
import { ScreenScrollView } from '../../common/ScreenScrollView';
import { HabitDaySheet } from '../HabitDaySheet';
import { ReminderPermissionNotice } from '../reminders/ReminderPermissionNotice';
import { WaterProgressCard } from '../water/WaterProgressCard';
import { WaterReminderOffer } from '../water/WaterReminderOffer';
import { CountProgressCard } from './CountProgressCard';
import { HabitHistory } from './HabitHistory';

export function HabitDetailContent({ habit }: { habit: Habit }): ReactElement {
  const color = getHabitColor(habit.colorId, useTheme());
  const detail = useHabitDetail(habit);
  const { sheetProps, openDaySheet } = useDaySheetTarget();
  const { todayDay, isPaused } = detail;
  const isTodayUnavailable = useIsDayUnavailable(todayDay.date);
  const hasReminders = habit.reminderTimes.length > 0;
  const ProgressCard = habit.builtIn ? WaterProgressCard : CountProgressCard;

  return (
    <>
      <ScreenScrollView>
        {!isTodayUnavailable && (
          <ProgressCard
            habit={habit}
            detail={detail}
            color={color}
            onEditToday={() => openDaySheet(habit.id, todayDay.date)}
          />
        )}
        {!isPaused && hasReminders && <ReminderPermissionNotice />}
        {!isPaused && !hasReminders && habit.builtIn && <WaterReminderOffer />}
        <HabitHistory
          habit={habit}
          detail={detail}
          color={color}
          onSelectDate={(date) => openDaySheet(habit.id, date)}
        />
      </ScreenScrollView>
      {sheetProps && <HabitDaySheet {...sheetProps} />}
    </>
  );
}
