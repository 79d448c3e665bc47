import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../App';
import { SETTINGS_COLLECTION } from '../../app/storage/collections';
import { decodeValue } from '../../app/storage/envelope';
import type { FakeDevice } from '../fakes/fakeDevice';
import { createOnboardedSettings } from '../fixtures/settings';
import { createTestDevice, seedCollection, startRuntime } from './testDevice';

type Role = Parameters<typeof screen.getByRole>[0];

const PRESS_EVENT = { nativeEvent: {} };
const ANIMATION_SETTLE_MS = 1000;

/** Runs `action`, then lets the promises and renders that it started finish. */
export async function runAndSettle(action: () => unknown = () => {}) {
  await act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(0);
  });
}

/** Starts Tarn with the storage of `device` untouched, so an empty one opens Onboarding. */
export async function renderAppFromStorage(device: FakeDevice = createTestDevice()) {
  if (!('isDetached' in screen)) {
    screen.unmount();
  }
  const runtime = await startRuntime(device);
  render(<App runtime={runtime} />);
  await runAndSettle();
  return { device, runtime };
}

/** Marks Onboarding as done in the stored settings, unless they are damaged or too new. */
function seedFinishedOnboarding(device: FakeDevice) {
  const rawValue = device.keyValueStorage.valuesByKey.get(SETTINGS_COLLECTION.key);
  const stored = rawValue === undefined ? undefined : decodeValue(SETTINGS_COLLECTION, rawValue);
  if (stored === undefined || stored.status === 'valid') {
    seedCollection(device, SETTINGS_COLLECTION, createOnboardedSettings(stored?.data));
  }
}

/** Starts Tarn on `device` at Home, with Onboarding done. Calling it again restarts the process. */
export async function renderApp(device: FakeDevice = createTestDevice()) {
  seedFinishedOnboarding(device);
  return renderAppFromStorage(device);
}

/** Starts Tarn at Home, and returns a mock that is called for each React commit after start-up. */
export async function renderProfiledApp(device: FakeDevice) {
  seedFinishedOnboarding(device);
  const runtime = await startRuntime(device);
  const handleCommit = jest.fn();
  render(
    <Profiler id="app" onRender={handleCommit}>
      <App runtime={runtime} />
    </Profiler>,
  );
  await runAndSettle();
  await runAndSettle(() => jest.advanceTimersByTime(ANIMATION_SETTLE_MS));
  return handleCommit.mockClear();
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

export async function pressBack(device: FakeDevice) {
  await runAndSettle(device.systemNavigation.pressBack);
}

export async function pressHome(device: FakeDevice) {
  await runAndSettle(device.systemNavigation.pressHome);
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
