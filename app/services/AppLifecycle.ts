import type { Unsubscribe } from './subscription';

export interface AppLifecycle {
  /** True while Tarn is in the foreground and the screen is on. */
  isActive(): boolean;
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
  /** Restarts the JavaScript runtime. */
  reload(): Promise<void>;
}
