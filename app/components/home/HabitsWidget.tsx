import type { ReactElement } from 'react';
import { getHabitsWidgetLayout } from '../../domain/home/habitsWidgetLayout';
import { useDaySheetTarget } from '../../hooks/habits/useDaySheetTarget';
import { useHomeHabits } from '../../hooks/habits/useHomeHabits';
import { WidgetCard } from '../common/WidgetCard';
import { HabitDaySheet } from '../habits/HabitDaySheet';
import { HabitsWidgetEmptyRow } from './HabitsWidgetEmptyRow';
import { HabitsWidgetOverflow } from './HabitsWidgetOverflow';
import { HabitsWidgetRow } from './HabitsWidgetRow';

interface HabitsWidgetProps {
  /** The number of `WIDGET_ROW_HEIGHT` rows that the widget may fill. It always fills one. */
  rowCount: number;
}

export function HabitsWidget({ rowCount }: HabitsWidgetProps): ReactElement {
  const habits = useHomeHabits();
  const { sheetProps, openDaySheet } = useDaySheetTarget();
  const { rowItems, overflowItems } = getHabitsWidgetLayout(habits, rowCount);

  return (
    <WidgetCard>
      {habits.length === 0 && <HabitsWidgetEmptyRow />}
      {rowItems.map((habit) => (
        <HabitsWidgetRow key={habit.id} habit={habit} onOpenSheet={openDaySheet} />
      ))}
      {overflowItems.length > 0 && (
        <HabitsWidgetOverflow habits={overflowItems} onOpenSheet={openDaySheet} />
      )}
      {sheetProps && <HabitDaySheet {...sheetProps} />}
    </WidgetCard>
  );
}
