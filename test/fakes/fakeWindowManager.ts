import type { SystemNavigation } from '../../app/services/SystemNavigation';
import type { FakeLifecycle } from './fakeLifecycle';
import type { FakeProcess } from './fakeProcess';

export const TARN_PACKAGE_NAME = 'app.tarn.launcher';

/** Tracks which app is in the foreground, and delivers Home and Back presses to Tarn. */
export interface FakeWindowManager extends SystemNavigation {
  getForegroundPackage(): string;
  setForegroundPackage(packageName: string): void;
  /** `observer` simulates system code, so it survives process death. */
  addForegroundObserver(observer: (packageName: string) => void): void;
  pressHome(): void;
  /** Returns false if Tarn was in the foreground and left the press to Android. */
  pressBack(): boolean;
}

export function createFakeWindowManager(
  process: FakeProcess,
  lifecycle: FakeLifecycle,
): FakeWindowManager {
  const homeListeners = process.createListenerSet<() => void>();
  const backHandlers = process.createListenerSet<() => boolean>();
  const foregroundObservers: ((packageName: string) => void)[] = [];
  let foregroundPackage = TARN_PACKAGE_NAME;

  function setForegroundPackage(packageName: string): void {
    foregroundPackage = packageName;
    lifecycle.setActive(packageName === TARN_PACKAGE_NAME);
    foregroundObservers.forEach((observer) => observer(packageName));
  }

  return {
    subscribeToHomePress: homeListeners.subscribe,
    subscribeToBackPress: backHandlers.subscribe,
    getForegroundPackage: () => foregroundPackage,
    setForegroundPackage,
    addForegroundObserver: (observer) => void foregroundObservers.push(observer),
    pressHome() {
      // Android delivers the Home intent before it resumes the activity.
      homeListeners.getListeners().forEach((listener) => listener());
      setForegroundPackage(TARN_PACKAGE_NAME);
    },
    pressBack() {
      if (foregroundPackage !== TARN_PACKAGE_NAME) {
        setForegroundPackage(TARN_PACKAGE_NAME);
        return true;
      }
      const newestFirst = backHandlers.getListeners().reverse();
      return newestFirst.some((handler) => handler());
    },
  };
}
