import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Habit } from '../../domain/habits/habit';
import type { HabitDay } from '../../domain/habits/habitDay';
import type { OpenDaySheet } from '../../hooks/habits/useDaySheetTarget';
import { useLogUnit } from '../../hooks/habits/useLogUnit';
import { SIZES } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { CelebrationRipple } from './CelebrationRipple';

const BUTTON_SIZE = 44;
const HIT_SLOP = (SIZES.touchTarget - BUTTON_SIZE) / 2;

interface HabitLogButtonProps {
  habit: Habit;
  day: HabitDay;
  color: string;
  onOpenSheet: OpenDaySheet;
}

/** Logs one unit. At the target it shows a check, and still logs more. */
export function HabitLogButton({
  habit,
  day,
  color,
  onOpenSheet,
}: HabitLogButtonProps): ReactElement {
  const { celebrationProgress, logUnit } = useLogUnit(habit, day.date);
  const isDone = day.status === 'done';
  return (
    <View style={styles.container}>
      <CelebrationRipple progress={celebrationProgress} color={color} />
      <IconButton
        icon={isDone ? 'checkmark' : 'add'}
        accessibilityLabel={`Log ${habit.name}`}
        variant={isDone ? 'filled' : 'tinted'}
        color={color}
        size={BUTTON_SIZE}
        onPress={() => void logUnit()}
        onLongPress={() => onOpenSheet(habit.id, day.date)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Hit slop does not extend past the parent's bounds.
  container: { padding: HIT_SLOP, margin: -HIT_SLOP },
});
