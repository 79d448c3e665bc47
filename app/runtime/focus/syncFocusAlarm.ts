import type { RuntimeDependencies } from '../runtimeDependencies';
import type { DeviceSync } from '../syncScheduler';

export function createFocusAlarmSync(dependencies: RuntimeDependencies): DeviceSync {
  return { id: 'focusAlarm', sources: [], run: async () => {} };
}
