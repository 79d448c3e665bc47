import type { RuntimeDependencies } from '../runtimeDependencies';
import type { DeviceSync } from '../syncScheduler';

export function createGrayscaleSync(dependencies: RuntimeDependencies): DeviceSync {
  return { id: 'grayscale', sources: [], run: async () => {} };
}
