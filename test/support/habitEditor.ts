import type { Habit } from '../../app/domain/habits/habit';
import type { AppRuntime } from '../../app/runtime/createAppRuntime';
import { createTestLogs, type TestEntries } from '../fixtures/habits';
import { pressButton, renderApp, runAndSettle } from './renderApp';
import { seedHabits } from './seedHabits';
import { createTestDevice } from './testDevice';

/** Navigates from Home to the editor of a new habit. */
export async function openNewHabitEditor() {
  await pressButton('Habits');
  await pressButton('New habit');
}

/** Navigates to the editor of `habit` through its detail screen. */
export async function openHabitEditor(runtime: AppRuntime, habit: Habit) {
  await runAndSettle(() =>
    runtime.stores.launchRequest.submitRequest({ type: 'habit', habitId: habit.id }),
  );
  await pressButton(`Edit ${habit.name}`);
}

export async function renderNewHabitEditor(device = createTestDevice()) {
  const app = await renderApp(device);
  await openNewHabitEditor();
  return app;
}

export async function renderHabitEditor(habit: Habit, entries: TestEntries = {}) {
  const device = createTestDevice();
  seedHabits(device, [habit], createTestLogs({ [habit.id]: entries }));
  const app = await renderApp(device);
  await openHabitEditor(app.runtime, habit);
  return app;
}

export function listCustomHabits(runtime: AppRuntime) {
  return runtime.stores.habits.getState().data.filter((habit) => !habit.builtIn);
}
