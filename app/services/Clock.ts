import type { Unsubscribe } from './subscription';

export interface Clock {
  getNowMs(): number;
  /** Calls `callback` once after `delayMs`. The returned function cancels the timer. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
  /** Reports that the user or the network set the wall clock. */
  subscribeToTimeChange(listener: () => void): Unsubscribe;
  /** Hermes caches the zone at start, so once this is true `Date` is wrong until a reload. */
  hasTimeZoneChanged(): boolean;
}
