import type { RuntimeDependencies } from './runtimeDependencies';

export function watchLaunchRequests({ services, stores }: RuntimeDependencies): void {
  services.systemNavigation.subscribeToHomePress(() =>
    stores.launchRequest.submitRequest({ type: 'home' }),
  );
}
