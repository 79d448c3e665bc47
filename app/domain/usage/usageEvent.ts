/** The values of Android's `UsageEvents.Event.eventType` that affect foreground time. */
export const EVENT_TYPES = {
  resumed: 1,
  paused: 2,
  rolloverPaused: 3,
  rolloverResumed: 4,
  screenOn: 15,
  screenOff: 16,
  keyguardShown: 17,
  keyguardHidden: 18,
  stopped: 23,
  shutdown: 26,
  startup: 27,
} as const;

export interface UsageEvent {
  eventType: number;
  packageName: string;
  className: string | null;
  timestampMs: number;
}

/** One package's total in one of the system's weekly buckets, which ends where the next starts. */
export interface UsageBucket {
  packageName: string;
  startMs: number;
  foregroundMs: number;
}
