import type { FakeDevice } from '../fakes/fakeDevice';
import { renderApp, runAndSettle } from './renderApp';

export async function renderFocusScreen(device: FakeDevice) {
  const { runtime } = await renderApp(device);
  await runAndSettle(() => runtime.stores.launchRequest.submitRequest({ type: 'focus' }));
}
