import { type DateKey, getLocalDate } from '../domain/time/calendar';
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

/** Returns the current date in the device's time zone. */
export function getToday(clock: Clock): DateKey {
  return getLocalDate(clock.getNowMs());
}
