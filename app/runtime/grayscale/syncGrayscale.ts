import { getGrayscalePolicy, isGrayscaleExpected } from '../../domain/grayscale/grayscalePolicy';
import type { RuntimeDependencies } from '../runtimeDependencies';
import type { DeviceSync } from '../syncScheduler';

/** Sends the schedule to the device, then reads back whether the screen is gray. */
export function createGrayscaleSync({ services, stores }: RuntimeDependencies): DeviceSync {
  let appliedInputsJson: string | null = null;

  async function syncPolicy(): Promise<void> {
    const { data: schedule, status } = stores.grayscale.getState();
    if (status !== 'ready') {
      return;
    }
    const policy = getGrayscalePolicy(schedule);
    const { grayscale, exactAlarms } = stores.permissions.getState();
    // An unchanged policy is applied again at a boundary, because an inexact alarm can be late, and
    // after a permission change, which can delete the alarm or the zen rule.
    const isExpected = isGrayscaleExpected(policy, services.clock.getNowMs());
    const inputsJson = JSON.stringify({ policy, isExpected, grayscale, exactAlarms });
    if (inputsJson === appliedInputsJson) {
      return;
    }
    // The device's policy is unknown if the call below rejects.
    appliedInputsJson = null;
    await services.grayscale.setPolicy(policy);
    appliedInputsJson = inputsJson;
  }

  return {
    id: 'grayscale',
    sources: [stores.grayscale, stores.permissions, stores.system],
    run: () => syncPolicy().finally(stores.grayscale.refreshDisplay),
  };
}
