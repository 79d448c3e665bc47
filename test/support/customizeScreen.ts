import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, runAndSettle } from './renderApp';

export function getClockDigits() {
  return screen.getByText(/^\d+:\d\d/);
}

export async function openCustomizeTab(tabName: string) {
  const event = { nativeEvent: { actionName: 'openCustomize' } };
  const clock = getClockDigits();
  await runAndSettle(() => fireEvent(clock, 'accessibilityAction', event));
  await pressControl('tab', tabName);
}
