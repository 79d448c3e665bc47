import type { Unsubscribe } from './subscription';

/** Android's Home and Back buttons or gestures. */
export interface SystemNavigation {
  subscribeToHomePress(listener: () => void): Unsubscribe;
  /** Handlers run newest first until one returns true. If none does, Android leaves Tarn. */
  subscribeToBackPress(handler: () => boolean): Unsubscribe;
}
