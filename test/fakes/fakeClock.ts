import type { Clock } from '../../app/services/Clock';
import type { Unsubscribe } from '../../app/services/subscription';
import type { FakeBroadcasts } from './fakeBroadcasts';
import type { FakeProcess } from './fakeProcess';

interface ScheduledCallback {
  /** A timer belongs to the process and counts elapsed time; an alarm follows the wall clock. */
  type: 'timer' | 'alarm';
  dueAtMs: number;
  callback(): void;
}

export interface FakeClock extends Clock {
  /** Simulates `SystemClock.elapsedRealtime`: `setTime` does not change it. */
  getElapsedMs(): number;
  /** Lets `durationMs` pass, firing due timers and alarms in order. */
  advance(durationMs: number): void;
  advanceTo(epochMs: number): void;
  /** Sets the wall clock, as the user can in system settings. No time elapses. */
  setTime(epochMs: number): void;
  /** Reports a zone change. The caller changes the zone of `Date` first. */
  reportTimeZoneChange(): void;
  /** Simulates AlarmManager: the alarm survives process death, but not a shutdown. */
  setAlarm(callback: () => void, dueAtMs: number): Unsubscribe;
  clearAlarms(): void;
}

export function createFakeClock(
  process: FakeProcess,
  broadcasts: FakeBroadcasts,
  initialNowMs: number,
): FakeClock {
  const timeChangeListeners = process.createListenerSet<() => void>();
  const scheduledCallbacks = new Set<ScheduledCallback>();
  let nowMs = initialNowMs;
  let elapsedOriginMs = initialNowMs;
  let hasTimeZoneChanged = false;

  function scheduleCallback(entry: ScheduledCallback): Unsubscribe {
    scheduledCallbacks.add(entry);
    return () => void scheduledCallbacks.delete(entry);
  }

  function listCallbacks(type: ScheduledCallback['type']): ScheduledCallback[] {
    return [...scheduledCallbacks].filter((entry) => entry.type === type);
  }

  function clearCallbacks(type: ScheduledCallback['type']): void {
    listCallbacks(type).forEach((entry) => scheduledCallbacks.delete(entry));
  }

  function findNextDue(limitMs: number): ScheduledCallback | undefined {
    const dueEntries = [...scheduledCallbacks].filter((entry) => entry.dueAtMs <= limitMs);
    return dueEntries.sort((first, second) => first.dueAtMs - second.dueAtMs)[0];
  }

  function advanceTo(epochMs: number): void {
    if (epochMs < nowMs) {
      throw new RangeError(`epochMs must be at least ${nowMs}, received ${epochMs}; use setTime`);
    }
    for (let entry = findNextDue(epochMs); entry; entry = findNextDue(epochMs)) {
      scheduledCallbacks.delete(entry);
      nowMs = Math.max(nowMs, entry.dueAtMs);
      entry.callback();
    }
    nowMs = epochMs;
  }

  function setTime(epochMs: number): void {
    for (const timer of listCallbacks('timer')) {
      timer.dueAtMs += epochMs - nowMs;
    }
    elapsedOriginMs += epochMs - nowMs;
    nowMs = epochMs;
    broadcasts.sendBroadcast('timeSet');
    timeChangeListeners.getListeners().forEach((listener) => listener());
    advanceTo(epochMs);
  }

  function reportTimeZoneChange(): void {
    hasTimeZoneChanged = true;
    broadcasts.sendBroadcast('timeZoneChanged');
  }

  process.addKillHandler(() => {
    clearCallbacks('timer');
    hasTimeZoneChanged = false;
  });

  return {
    getNowMs: () => nowMs,
    getElapsedMs: () => nowMs - elapsedOriginMs,
    startTimer: (callback, delayMs) =>
      scheduleCallback({ type: 'timer', dueAtMs: nowMs + delayMs, callback }),
    subscribeToTimeChange: timeChangeListeners.subscribe,
    hasTimeZoneChanged: () => hasTimeZoneChanged,
    advance: (durationMs) => advanceTo(nowMs + durationMs),
    advanceTo,
    setTime,
    reportTimeZoneChange,
    setAlarm: (callback, dueAtMs) => scheduleCallback({ type: 'alarm', dueAtMs, callback }),
    clearAlarms: () => clearCallbacks('alarm'),
  };
}
