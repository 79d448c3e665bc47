import type { RuntimeDependencies } from './runtimeDependencies';

/** An app that opens several windows makes the service press Home once for each of them. */
const SERVICE_HOME_PRESS_WINDOW_MS = 750;

/**
 * Turns Home presses and block requests into launch requests. The accessibility service brings Tarn
 * forward with a Home press that looks like the user's, and it must not close the block screen.
 */
export function watchLaunchRequests({ services, stores }: RuntimeDependencies): void {
  const { clock, foregroundWatcher, lifecycle, systemNavigation } = services;
  let lastBlockRequestAtMs = -Infinity;

  function submitPendingBlockRequest(): void {
    const packageName = foregroundWatcher.consumeBlockRequest();
    if (packageName !== null) {
      lastBlockRequestAtMs = clock.getNowMs();
      stores.launchRequest.submitRequest({ type: 'blockedApp', packageName });
    }
  }

  function handleHomePress(): void {
    submitPendingBlockRequest();
    // The difference is negative after the clock has been set back.
    if (Math.abs(clock.getNowMs() - lastBlockRequestAtMs) >= SERVICE_HOME_PRESS_WINDOW_MS) {
      stores.launchRequest.submitRequest({ type: 'home' });
    }
  }

  systemNavigation.subscribeToHomePress(handleHomePress);
  lifecycle.subscribe((isActive) => {
    if (isActive) {
      submitPendingBlockRequest();
    }
  });
  submitPendingBlockRequest();
}
