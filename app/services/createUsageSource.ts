import { addDays, type DateKey, getLocalDate } from '../domain/time/calendar';
import type { UsageBucket, UsageEvent } from '../domain/usage/usageEvent';
import {
  getDayStartMs,
  getPeriodStartDate,
  listDayRanges,
  type UsagePeriod,
} from '../domain/usage/usagePeriod';
import { buildUsageReport, type UsageReport } from '../domain/usage/usageReport';
import type { Clock } from './Clock';
import { NoAccess, type UsageSource } from './UsageSource';

/** The system's raw usage data. `startMs` is inclusive and `endMs` is exclusive. */
interface UsageStatsReader {
  hasAccess(): Promise<boolean>;
  queryEvents(startMs: number, endMs: number): Promise<UsageEvent[]>;
  queryWeeklyBuckets(startMs: number, endMs: number): Promise<UsageBucket[]>;
  loadLabels(packageNames: string[]): Promise<Record<string, string>>;
  getOwnPackageName(): Promise<string>;
}

export function createUsageSource(reader: UsageStatsReader, clock: Clock): UsageSource {
  async function assertAccess(): Promise<void> {
    if (!(await reader.hasAccess())) {
      throw new NoAccess();
    }
  }

  /** Reads one day per call to keep replies small. The day before shows what was already open. */
  async function readEvents(firstDate: DateKey, lastDate: DateKey): Promise<UsageEvent[]> {
    const ranges = listDayRanges(addDays(firstDate, -1), lastDate);
    const replies = ranges.map(({ startMs, endMs }) => reader.queryEvents(startMs, endMs));
    return (await Promise.all(replies)).flat();
  }

  async function query(period: UsagePeriod): Promise<UsageReport> {
    await assertAccess();
    const nowMs = clock.getNowMs();
    const today = getLocalDate(nowMs);
    const firstDate = getPeriodStartDate(period, today);
    const [events, buckets, ownPackageName] = await Promise.all([
      readEvents(firstDate, today),
      period === 'month' ? reader.queryWeeklyBuckets(getDayStartMs(firstDate), nowMs) : [],
      reader.getOwnPackageName(),
    ]);
    // After a revocation Android returns empty lists, which would pass for days without use.
    await assertAccess();
    const packageNames = new Set([...events, ...buckets].map(({ packageName }) => packageName));
    const labelsByPackage = await reader.loadLabels([...packageNames]);
    return buildUsageReport({ period, nowMs, events, buckets, labelsByPackage, ownPackageName });
  }

  return { query };
}
