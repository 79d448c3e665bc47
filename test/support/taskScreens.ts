import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { Task } from '../../app/domain/tasks/task';
import type { FakeDevice } from '../fakes/fakeDevice';
import { enterText, pressButton, renderApp, runAndSettle, submitText } from './renderApp';

export const BELL_LABEL = /needs? attention$/;

/** Starts or restarts Tarn on `device`, and opens Tasks. */
export async function renderTasksScreen(device: FakeDevice) {
  const app = await renderApp(device);
  await pressButton('Tasks');
  return app;
}

export async function addTask(title: string) {
  await enterText('New task', title);
  await submitText('New task');
}

export async function swipeTaskLeft(task: Task, translationY = 0) {
  const translation = { translationX: -160, translationY };
  await runAndSettle(() =>
    fireGestureHandler(getByGestureTestId(`delete-task-${task.id}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, ...translation },
      { state: State.END, ...translation },
    ]),
  );
}

export function queryTask(name: string) {
  return screen.queryByRole('checkbox', { name });
}

export function queryBell() {
  return screen.queryByRole('button', { name: BELL_LABEL });
}
