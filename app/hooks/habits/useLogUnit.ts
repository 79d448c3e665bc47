import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import type { Habit } from '../../domain/habits/habit';
import type { DateKey } from '../../domain/time/calendar';
import { useChangeHabitDay } from './useChangeHabitDay';

const CELEBRATION_TIMING = { duration: 600, easing: Easing.out(Easing.cubic) };

interface UnitLogger {
  /** Runs from 0 to 1 when a log reaches the target, and otherwise rests at 1. */
  celebrationProgress: SharedValue<number>;
  logUnit(): Promise<void>;
}

export function useLogUnit(habit: Habit, date: DateKey): UnitLogger {
  const changeHabitDay = useChangeHabitDay();
  const celebrationProgress = useSharedValue(1);

  async function logUnit(): Promise<void> {
    const result = await changeHabitDay(habit, { type: 'addUnits', unitCount: 1 }, date);
    if (result.isApplied && result.didReachTarget) {
      celebrationProgress.set(0);
      celebrationProgress.set(withTiming(1, CELEBRATION_TIMING));
    }
  }

  return { celebrationProgress, logUnit };
}
