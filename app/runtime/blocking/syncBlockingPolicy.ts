import { getBlockingPolicy } from '../../domain/blocking/blockingPolicy';
import type { RuntimeDependencies } from '../runtimeDependencies';
import type { DeviceSync } from '../syncScheduler';

/**
 * An active policy is sent again even if it is unchanged: the service converts the deadline to
 * elapsed time when it receives it, and that conversion is stale once the clock has been set.
 */
export function createBlockingPolicySync({ services, stores }: RuntimeDependencies): DeviceSync {
  const { focusSession, focusConfig } = stores;
  let isPolicyCleared = false;

  async function syncBlockingPolicy(): Promise<void> {
    const policy = getBlockingPolicy(focusSession.getState().data, focusConfig.getState().data);
    if (policy === null && isPolicyCleared) {
      return;
    }
    // A write that rejects may still have taken effect.
    isPolicyCleared = false;
    await services.foregroundWatcher.setBlockingPolicy(policy);
    isPolicyCleared = policy === null;
  }

  return {
    id: 'blockingPolicy',
    sources: [focusSession, focusConfig, { subscribe: services.clock.subscribeToTimeChange }],
    run: syncBlockingPolicy,
  };
}
