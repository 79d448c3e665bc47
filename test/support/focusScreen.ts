import { MS_PER_MINUTE } from '../../app/domain/time/timeOfDay';
import { createFocusDevice } from './focusRuntime';
import { pressButton, renderApp, runAndSettle } from './renderApp';

export async function openFocusScreen(device = createFocusDevice()) {
  const { runtime } = await renderApp(device);
  await pressButton('Focus');
  return {
    device,
    stores: runtime.stores,
    advanceMinutes: (minutes: number) =>
      runAndSettle(() => device.clock.advance(minutes * MS_PER_MINUTE)),
  };
}

export async function openRunningTimer(device = createFocusDevice()) {
  const context = await openFocusScreen(device);
  await pressButton('Start focus');
  return context;
}
