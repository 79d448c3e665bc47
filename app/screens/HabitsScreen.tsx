import { type ReactElement, useRef } from 'react';
import { Header } from '../components/common/Header';
import { Screen } from '../components/common/Screen';
import { DateSelector, type DateSelectorList } from '../components/habits/DateSelector';
import { HabitDaySheet } from '../components/habits/HabitDaySheet';
import { HabitList } from '../components/habits/HabitList';
import { HabitsToolbar } from '../components/habits/HabitsToolbar';
import { PastDayBanner } from '../components/habits/PastDayBanner';
import { getDateInMonth } from '../domain/time/calendar';
import { useDaySheetTarget } from '../hooks/habits/useDaySheetTarget';
import { useHabitsOverview } from '../hooks/habits/useHabitsOverview';
import { useSelectedDate } from '../hooks/habits/useSelectedDate';
import { useLocale } from '../hooks/useLocale';
import { SIZES, SPACING } from '../theme/tokens';

const LOG_BUTTON_COLUMN_WIDTH = SIZES.touchTarget + SPACING.xl;

export function HabitsScreen(): ReactElement {
  const { formatDate } = useLocale();
  const selection = useSelectedDate();
  const { selectedDate, isToday } = selection;
  const overview = useHabitsOverview(selectedDate);
  const { sheetProps, openDaySheet } = useDaySheetTarget();
  const dateSelectorRef = useRef<DateSelectorList>(null);
  const monthText = formatDate(getDateInMonth(selection.visibleMonth, 1), 'monthYear');

  function showToday(): void {
    selection.selectToday();
    dateSelectorRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen
      header={<Header title="Habits" detail={monthText} />}
      toolbar={<HabitsToolbar />}
      snackbarRightInset={LOG_BUTTON_COLUMN_WIDTH}
    >
      <DateSelector
        ref={dateSelectorRef}
        selectedDate={selectedDate}
        onSelect={selection.selectDate}
        onScrollToMonth={selection.setScrolledMonth}
      />
      {!isToday && (
        <PastDayBanner date={selectedDate} summary={overview.summary} onShowToday={showToday} />
      )}
      <HabitList overview={overview} isToday={isToday} onOpenSheet={openDaySheet} />
      {sheetProps && <HabitDaySheet {...sheetProps} />}
    </Screen>
  );
}
