import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import type { FakeDevice } from '../fakes/fakeDevice';
import { createTestDevice, startRuntime } from './testDevice';

type Role = Parameters<typeof screen.getByRole>[0];

const PRESS_EVENT = { nativeEvent: {} };

/** Runs `action`, then lets the promises and renders that it started finish. */
export async function runAndSettle(action: () => unknown = () => {}) {
  await act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(0);
  });
}

/** Starts Tarn on `device` and renders its first screen. Calling it again restarts the process. */
export async function renderApp(device: FakeDevice = createTestDevice()) {
  if (!('isDetached' in screen)) {
    screen.unmount();
  }
  const runtime = await startRuntime(device);
  render(<App runtime={runtime} />);
  await runAndSettle();
  return { device, runtime };
}

export async function pressControl(role: Role, name: string | RegExp) {
  const control = screen.getByRole(role, { name });
  await runAndSettle(() => fireEvent.press(control, PRESS_EVENT));
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

export async function longPressControl(role: Role, name: string | RegExp) {
  const control = screen.getByRole(role, { name });
  await runAndSettle(() => fireEvent(control, 'longPress', PRESS_EVENT));
}

export async function enterText(label: string, text: string) {
  const input = screen.getByLabelText(label);
  await runAndSettle(() => fireEvent.changeText(input, text));
}

export async function submitText(label: string) {
  const input = screen.getByLabelText(label);
  await runAndSettle(() => fireEvent(input, 'submitEditing'));
}

/** Answers the open system date or time picker with `value`. */
export async function confirmPicker(device: FakeDevice, value: string) {
  const dialog = device.getOpenPickerDialog();
  if (dialog === null) {
    throw new Error(`No picker is open to confirm with value ${value}`);
  }
  await runAndSettle(() => dialog.onConfirm(value));
}
