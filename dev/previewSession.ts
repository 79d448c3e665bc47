import { createStore, type StoreApi } from 'zustand/vanilla';
import { type AppRuntime, createAppRuntime } from '../app/runtime/createAppRuntime';
import type { FakeDevice } from '../test/fakes/fakeDevice';
import { createPreviewDevice } from './previewDevice';

export interface PreviewSession {
  device: FakeDevice;
  process: StoreApi<{ runtime: AppRuntime; processId: number }>;
  restartProcess(): void;
}

export async function createPreviewSession(): Promise<PreviewSession> {
  const device = await createPreviewDevice();
  const process = createStore(() => ({ runtime: createAppRuntime(device), processId: 0 }));

  function restartProcess(): void {
    device.killProcess();
    process.setState(({ processId }) => ({
      runtime: createAppRuntime(device),
      processId: processId + 1,
    }));
  }

  device.lifecycle.reload = async () => restartProcess();
  return { device, process, restartProcess };
}
