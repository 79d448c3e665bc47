import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { HabitRow, HabitsOverview } from '../../domain/habits/habitsOverview';
import type { OpenDaySheet } from '../../hooks/habits/useDaySheetTarget';
import { SIZES } from '../../theme/tokens';
import { AppFlashList } from '../common/AppFlashList';
import { TOOLBAR_CLEARANCE } from '../common/FloatingToolbar';
import { SNACKBAR_CLEARANCE } from '../common/SnackbarHost';
import { HabitCard } from './HabitCard';
import { HabitListFooter } from './HabitListFooter';
import { HabitsSummaryCard } from './HabitsSummaryCard';
import { UnscheduledToggle } from './UnscheduledToggle';

const TOGGLE_ITEM = 'unscheduledToggle';

type ListItem = HabitRow | typeof TOGGLE_ITEM;

interface HabitListProps {
  overview: HabitsOverview;
  isToday: boolean;
  onOpenSheet: OpenDaySheet;
}

function listItems(
  { scheduledRows, unscheduledRows }: HabitsOverview,
  isExpanded: boolean,
): ListItem[] {
  if (unscheduledRows.length === 0) {
    return scheduledRows;
  }
  return [...scheduledRows, TOGGLE_ITEM, ...(isExpanded ? unscheduledRows : [])];
}

export function HabitList({ overview, isToday, onOpenSheet }: HabitListProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const items = listItems(overview, isExpanded);
  const hasSummary = isToday && overview.scheduledRows.length > 0;

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item !== TOGGLE_ITEM) {
      return <HabitCard {...item} onOpenSheet={onOpenSheet} />;
    }
    return (
      <UnscheduledToggle
        habitCount={overview.unscheduledRows.length}
        isToday={isToday}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    );
  }

  return (
    <AppFlashList
      data={items}
      keyExtractor={(item) => (item === TOGGLE_ITEM ? item : item.habit.id)}
      getItemType={(item) => (item === TOGGLE_ITEM ? item : 'habit')}
      renderItem={renderItem}
      contentContainerStyle={styles.content}
      ListHeaderComponent={hasSummary ? <HabitsSummaryCard summary={overview.summary} /> : null}
      ListFooterComponent={
        <HabitListFooter hasCards={items.some((item) => item !== TOGGLE_ITEM)} />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SIZES.gutter,
    paddingBottom: TOOLBAR_CLEARANCE + SNACKBAR_CLEARANCE,
  },
});
