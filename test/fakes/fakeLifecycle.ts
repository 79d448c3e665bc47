import type { AppLifecycle } from '../../app/services/AppLifecycle';
import type { FakeProcess } from './fakeProcess';

export interface FakeLifecycle extends AppLifecycle {
  setActive(isActive: boolean): void;
  getReloadCount(): number;
}

export function createFakeLifecycle(process: FakeProcess): FakeLifecycle {
  const listeners = process.createListenerSet<(isActive: boolean) => void>();
  let isActive = true;
  let reloadCount = 0;

  return {
    isActive: () => isActive,
    subscribe: listeners.subscribe,
    async reload() {
      reloadCount += 1;
    },
    setActive(nextIsActive) {
      if (nextIsActive !== isActive) {
        isActive = nextIsActive;
        listeners.getListeners().forEach((listener) => listener(nextIsActive));
      }
    },
    getReloadCount: () => reloadCount,
  };
}
