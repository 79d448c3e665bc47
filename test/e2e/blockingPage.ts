import type { Page } from '@playwright/test';

/** Starts a work phase and opens Clips from outside Tarn `elapsedMs` later. */
export function openBlockedApp(page: Page, elapsedMs = 0) {
  return page.evaluate(async (durationMs) => {
    const { device, process } = window.tarnPreview;
    const { runtime } = process.getState();
    runtime.stores.focusSession.startSession();
    await runtime.waitUntilIdle();
    device.clock.advance(durationMs);
    device.systemNavigation.setForegroundPackage('com.example.clips');
  }, elapsedMs);
}
