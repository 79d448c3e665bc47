import { useState } from 'react';
import { useStore } from 'zustand';
import type { Habit } from '../../domain/habits/habit';
import { getHomeHabitIds } from '../../domain/habits/habitsOverview';
import { useRuntime } from '../../runtime/runtimeContext';
import { useIsScreenVisible, useToday } from '../useSystemState';

/**
 * Returns today's habits, unfinished ones first. The order is chosen when Home becomes visible, the
 * day changes or the habits load, and never by a log, so that no row moves during a series of taps.
 */
export function useHomeHabits(): Habit[] {
  const { stores } = useRuntime();
  const today = useToday();
  const isVisible = useIsScreenVisible();
  const habits = useStore(stores.habits, (state) => state.data);
  const orderKey = isVisible ? [today, ...habits.map(({ id }) => id)].join() : null;

  function chooseHabitIds(): string[] {
    return getHomeHabitIds(habits, stores.habitLogs.getState().logsByMonth, today);
  }

  const [order, setOrder] = useState(() => ({ key: orderKey, habitIds: chooseHabitIds() }));
  if (order.key !== orderKey) {
    setOrder({ key: orderKey, habitIds: isVisible ? chooseHabitIds() : order.habitIds });
  }

  const habitsById = new Map(habits.map((habit) => [habit.id, habit]));
  return order.habitIds.flatMap((habitId) => habitsById.get(habitId) ?? []);
}
