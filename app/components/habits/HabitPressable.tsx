import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Habit } from '../../domain/habits/habit';
import type { DateKey } from '../../domain/time/calendar';
import type { OpenDaySheet } from '../../hooks/habits/useDaySheetTarget';
import { useAppNavigation } from '../../navigation/routes';
import { PressableScale } from '../common/PressableScale';
import { getEditDayProps } from './editDayProps';

interface HabitPressableProps {
  habit: Habit;
  date: DateKey;
  /** Read after the habit's name. */
  description: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
  onOpenSheet: OpenDaySheet;
}

/** The body of a habit row: a tap opens the habit, and a long press opens its day sheet. */
export function HabitPressable({
  habit,
  date,
  description,
  style,
  children,
  onOpenSheet,
}: HabitPressableProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <PressableScale
      aria-label={`${habit.name}, ${description}`}
      {...getEditDayProps(() => onOpenSheet(habit.id, date))}
      onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
      style={style}
    >
      {children}
    </PressableScale>
  );
}
