import { createActivityStack, type OpenActivity } from './activityStack';
import { EVENT_TYPES, type UsageEvent } from './usageEvent';

/** `startMs` is inclusive and `endMs` is exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

interface ForegroundInterval extends TimeRange {
  packageName: string;
}

export interface UsageTimeline {
  /** Chronological and disjoint: in split screen, the app that was resumed last gets the time. */
  intervals: ForegroundInterval[];
  launchEvents: UsageEvent[];
  /** The time of the oldest event, or null if there is none. */
  firstEventMs: number | null;
}

interface OpenInterval {
  activity: OpenActivity;
  startMs: number;
  /**
   * The activity is on top only because a later one closed. Either it shares a split screen, or
   * its pause was never logged, in which case the next event that ends the interval is a resume.
   */
  isUnconfirmed: boolean;
}

function isResumeEvent({ eventType }: UsageEvent): boolean {
  return eventType === EVENT_TYPES.resumed || eventType === EVENT_TYPES.rolloverResumed;
}

function shouldDiscardInterval(interval: OpenInterval, endEvent: UsageEvent): boolean {
  // After a startup without a shutdown, the time at which the interval ended is unknown.
  return (
    endEvent.eventType === EVENT_TYPES.startup ||
    (interval.isUnconfirmed && isResumeEvent(endEvent))
  );
}

function closeInterval({ activity, startMs }: OpenInterval, endMs: number): ForegroundInterval {
  return { packageName: activity.component.packageName, startMs, endMs };
}

function listIntervals(sortedEvents: UsageEvent[], nowMs: number): ForegroundInterval[] {
  const stack = createActivityStack();
  const intervals: ForegroundInterval[] = [];
  let openInterval: OpenInterval | undefined;
  let lastResumedPackageName: string | undefined;

  for (const event of sortedEvents) {
    stack.applyEvent(event);
    if (isResumeEvent(event)) {
      lastResumedPackageName = event.packageName;
    }
    const activity = stack.getVisibleActivity();
    if (activity === openInterval?.activity) {
      continue;
    }
    if (openInterval && !shouldDiscardInterval(openInterval, event)) {
      intervals.push(closeInterval(openInterval, event.timestampMs));
    }
    openInterval = activity && {
      activity,
      startMs: event.timestampMs,
      isUnconfirmed: activity.component.packageName !== lastResumedPackageName,
    };
  }
  if (openInterval && !openInterval.isUnconfirmed) {
    intervals.push(closeInterval(openInterval, nowMs));
  }
  return intervals;
}

/** Every activity logs its own resume, so only a change of package is a launch. */
function listLaunchEvents(sortedEvents: UsageEvent[]): UsageEvent[] {
  const launchEvents: UsageEvent[] = [];
  let previousPackageName: string | undefined;
  for (const event of sortedEvents) {
    if (event.eventType === EVENT_TYPES.resumed && event.packageName !== previousPackageName) {
      launchEvents.push(event);
    }
    if (isResumeEvent(event)) {
      previousPackageName = event.packageName;
    } else if (event.eventType === EVENT_TYPES.startup) {
      previousPackageName = undefined;
    }
  }
  return launchEvents;
}

/** `events` may be in any order. Those after `nowMs`, left by a clock change, are ignored. */
export function buildUsageTimeline(events: readonly UsageEvent[], nowMs: number): UsageTimeline {
  const sortedEvents = events
    .filter((event) => event.timestampMs <= nowMs)
    .sort((first, second) => first.timestampMs - second.timestampMs);
  return {
    intervals: listIntervals(sortedEvents, nowMs),
    launchEvents: listLaunchEvents(sortedEvents),
    firstEventMs: sortedEvents[0]?.timestampMs ?? null,
  };
}
