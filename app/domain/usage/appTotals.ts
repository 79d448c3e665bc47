import type { UsageBucket } from './usageEvent';
import type { TimeRange, UsageTimeline } from './usageTimeline';

export interface AppTotal {
  packageName: string;
  foregroundMs: number;
  launches: number;
}

export function sumForegroundMs(totals: readonly { foregroundMs: number }[]): number {
  return totals.reduce((sumMs, total) => sumMs + total.foregroundMs, 0);
}

/** Returns one total per package, the longest first. */
export function mergeTotals(totals: readonly AppTotal[]): AppTotal[] {
  const totalsByPackage = new Map<string, AppTotal>();
  for (const { packageName, foregroundMs, launches } of totals) {
    const mergedTotal = totalsByPackage.get(packageName);
    if (mergedTotal) {
      mergedTotal.foregroundMs += foregroundMs;
      mergedTotal.launches += launches;
    } else {
      totalsByPackage.set(packageName, { packageName, foregroundMs, launches });
    }
  }
  return [...totalsByPackage.values()].sort(
    (first, second) => second.foregroundMs - first.foregroundMs,
  );
}

/** Binary search: returns the number of `sortedItems` whose time is before `timeMs`. */
function findLowerBound<Item>(
  sortedItems: readonly Item[],
  timeMs: number,
  getTimeMs: (item: Item) => number,
): number {
  let lowIndex = 0;
  let highIndex = sortedItems.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const item = sortedItems[middleIndex];
    if (item !== undefined && getTimeMs(item) < timeMs) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

export function listLaunchTotals({ launchEvents }: UsageTimeline, range: TimeRange): AppTotal[] {
  const startIndex = findLowerBound(launchEvents, range.startMs, (event) => event.timestampMs);
  const endIndex = findLowerBound(launchEvents, range.endMs, (event) => event.timestampMs);
  return launchEvents
    .slice(startIndex, endIndex)
    .map(({ packageName }) => ({ packageName, foregroundMs: 0, launches: 1 }));
}

export function listIntervalTotals({ intervals }: UsageTimeline, range: TimeRange): AppTotal[] {
  const startIndex = findLowerBound(intervals, range.startMs, ({ endMs }) => endMs - 1);
  const endIndex = findLowerBound(intervals, range.endMs, ({ startMs }) => startMs);
  return intervals.slice(startIndex, endIndex).map(({ packageName, startMs, endMs }) => ({
    packageName,
    foregroundMs: Math.min(endMs, range.endMs) - Math.max(startMs, range.startMs),
    launches: 0,
  }));
}

/**
 * Returns the totals of the bucket that spans `range`. Android can return an entry twice, and
 * credits overlapping apps in full, so totals that exceed `range` are scaled down to fit it.
 */
export function listBucketTotals(buckets: readonly UsageBucket[], range: TimeRange): AppTotal[] {
  const entries = buckets.filter(
    ({ startMs, foregroundMs }) => startMs === range.startMs && foregroundMs > 0,
  );
  const uniqueEntries = [...new Map(entries.map((entry) => [entry.packageName, entry])).values()];
  const scale = Math.min(1, (range.endMs - range.startMs) / sumForegroundMs(uniqueEntries));
  return uniqueEntries.map(({ packageName, foregroundMs }) => ({
    packageName,
    foregroundMs: Math.floor(foregroundMs * scale),
    launches: 0,
  }));
}
