import type { ReactElement } from 'react';
import type { HabitBellItem } from '../../domain/bell/bellItems';
import { formatDayCount } from '../../domain/habits/habitDayText';
import { useChangeHabitDay } from '../../hooks/habits/useChangeHabitDay';
import { useHabitDay } from '../../hooks/habits/useHabitDay';
import { useLocale } from '../../hooks/useLocale';
import { useAppNavigation } from '../../navigation/routes';
import { getHabitColor } from '../../theme/habitColors';
import { useTheme } from '../../theme/theme';
import { type BellItemRowProps, BellRow } from './BellRow';

export function BellHabitRow({ item, onClose }: BellItemRowProps<HabitBellItem>): ReactElement {
  const { habit, date, reminderTime } = item;
  const navigation = useAppNavigation();
  const { formatNumber, formatTime } = useLocale();
  const color = getHabitColor(habit.colorId, useTheme());
  const changeHabitDay = useChangeHabitDay();
  const day = useHabitDay(habit, date);
  const isDone = day.status === 'done';
  const note = isDone ? 'done' : `reminder at ${formatTime(reminderTime)}`;

  function openHabit(): void {
    onClose();
    navigation.navigate('HabitDetail', { habitId: habit.id });
  }

  return (
    <BellRow
      icon={`${habit.iconId}-outline`}
      color={color}
      title={habit.name}
      subtitle={`${formatDayCount(habit, day, formatNumber)} · ${note}`}
      isResolved={isDone}
      action={{
        icon: 'add',
        label: `Log ${habit.name}`,
        onPress: () => void changeHabitDay(habit, { type: 'addUnits', unitCount: 1 }, date),
      }}
      onOpen={openHabit}
    />
  );
}
