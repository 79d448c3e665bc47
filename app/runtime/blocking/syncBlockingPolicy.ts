import type { RuntimeDependencies } from '../runtimeDependencies';
import type { DeviceSync } from '../syncScheduler';

export function createBlockingPolicySync(dependencies: RuntimeDependencies): DeviceSync {
  return { id: 'blockingPolicy', sources: [], run: async () => {} };
}
