import { screen } from '@testing-library/react-native';
import type { Habit } from '../../app/domain/habits/habit';
import type { FakeDevice } from '../fakes/fakeDevice';
import {
  createTestHabit,
  createTestLogs,
  createTestWaterHabit,
  type TestEntries,
} from '../fixtures/habits';
import { pressButton, renderApp } from './renderApp';
import { seedHabits } from './seedHabits';
import { createTestDevice } from './testDevice';

export const WATER = createTestWaterHabit();
export const READ = createTestHabit({ dailyTarget: 8 });

export function createHabitDevice(
  entriesByHabitId: Record<string, TestEntries> = {},
  habits: Habit[] = [WATER, READ],
) {
  const device = createTestDevice();
  seedHabits(device, habits, createTestLogs(entriesByHabitId));
  return device;
}

/** Returns water, then "Habit 2" up to `habitCount`. */
export function createNumberedHabits(habitCount: number) {
  const names = Array.from({ length: habitCount - 1 }, (_, index) => `Habit ${index + 2}`);
  return [WATER, ...names.map((name) => createTestHabit({ name }))];
}

export async function openHabitsScreen(device: FakeDevice = createHabitDevice()) {
  await renderApp(device);
  await pressButton('Habits');
  return device;
}

/** Returns the names of the habits that have a log button, in screen order. */
export function listLoggableNames() {
  return screen
    .queryAllByRole('button', { name: /^Log / })
    .map((button) => button.props.accessibilityLabel.replace('Log ', ''));
}
