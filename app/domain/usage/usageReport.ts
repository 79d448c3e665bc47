import { type DateKey, getLocalDate } from '../time/calendar';
import {
  type AppTotal,
  listBucketTotals,
  listIntervalTotals,
  listLaunchTotals,
  mergeTotals,
  sumForegroundMs,
} from './appTotals';
import { derivePackageLabel } from './packageLabel';
import type { UsageBucket, UsageEvent } from './usageEvent';
import {
  countDates,
  getPeriodStartDate,
  listAdjacentRanges,
  listDayRanges,
  listHourRanges,
  type UsagePeriod,
} from './usagePeriod';
import { buildUsageTimeline, type TimeRange, type UsageTimeline } from './usageTimeline';

export interface UsageRecord extends AppTotal {
  label: string;
  periodStart: DateKey;
}

export interface UsageSummary {
  /** The longest first. Their durations add up to `totalMs`. */
  records: UsageRecord[];
  totalMs: number;
}

/** `bucket` has durations from the system's weekly total, and launches only where events remain. */
type SegmentSource = 'events' | 'bucket' | 'noData' | 'future';

/** One bar of the chart: an hour, a day or a weekly bucket. */
export interface UsageSegment extends TimeRange, UsageSummary {
  source: SegmentSource;
}

export interface UsageReport extends UsageSummary {
  period: UsagePeriod;
  segments: UsageSegment[];
  /** The first date of the period for which the system holds data. */
  firstDate: DateKey;
  today: DateKey;
  /** The average over the dates from `firstDate` to `today`. */
  dailyAverageMs: number;
  /** Launches are unknown before this time, and altogether if it is null. */
  firstEventMs: number | null;
}

export interface UsageInput {
  period: UsagePeriod;
  nowMs: number;
  events: readonly UsageEvent[];
  buckets: readonly UsageBucket[];
  labelsByPackage: Readonly<Record<string, string>>;
  ownPackageName: string;
}

function listRanges({ period, nowMs, buckets }: UsageInput, timeline: UsageTimeline): TimeRange[] {
  const today = getLocalDate(nowMs);
  if (period === 'day') {
    return listHourRanges(today);
  }
  if (period === 'week') {
    return listDayRanges(getPeriodStartDate(period, today), today);
  }
  const startTimesMs =
    buckets.length > 0 ? buckets.map(({ startMs }) => startMs) : [timeline.firstEventMs ?? nowMs];
  return listAdjacentRanges(startTimesMs, nowMs);
}

function getSegmentSource(
  { period, nowMs }: UsageInput,
  { firstEventMs }: UsageTimeline,
  { startMs }: TimeRange,
): SegmentSource {
  const coverageStartMs = firstEventMs ?? nowMs;
  if (startMs > nowMs) {
    return 'future';
  }
  // Events replace a bucket that they cover whole, so that Month agrees with Day and Week.
  if (period === 'month') {
    return startMs >= coverageStartMs ? 'events' : 'bucket';
  }
  return getLocalDate(startMs) >= getLocalDate(coverageStartMs) ? 'events' : 'noData';
}

function summarizeTotals(
  input: UsageInput,
  totals: AppTotal[],
  periodStart: DateKey,
): UsageSummary {
  const records = mergeTotals(totals)
    .filter(({ packageName }) => packageName !== input.ownPackageName)
    .map((total) => ({
      ...total,
      label: input.labelsByPackage[total.packageName] ?? derivePackageLabel(total.packageName),
      periodStart,
    }));
  return { records, totalMs: sumForegroundMs(records) };
}

function buildSegment(input: UsageInput, timeline: UsageTimeline, range: TimeRange): UsageSegment {
  const source = getSegmentSource(input, timeline, range);
  const durationTotals =
    source === 'bucket'
      ? listBucketTotals(input.buckets, range)
      : listIntervalTotals(timeline, range);
  const totals = durationTotals.concat(listLaunchTotals(timeline, range));
  return { ...range, source, ...summarizeTotals(input, totals, getLocalDate(range.startMs)) };
}

/** Turns the system's raw events and buckets into the totals of `input.period`, without Tarn's. */
export function buildUsageReport(input: UsageInput): UsageReport {
  const today = getLocalDate(input.nowMs);
  const timeline = buildUsageTimeline(input.events, input.nowMs);
  const segments = listRanges(input, timeline).map((range) => buildSegment(input, timeline, range));
  const firstSegment = segments.find(({ source }) => source !== 'noData');
  const firstDate = getLocalDate(firstSegment?.startMs ?? input.nowMs);
  const segmentRecords = segments.flatMap(({ records }) => records);
  const summary = summarizeTotals(input, segmentRecords, firstDate);
  return {
    ...summary,
    period: input.period,
    segments,
    firstDate,
    today,
    dailyAverageMs: Math.floor(summary.totalMs / countDates(firstDate, today)),
    firstEventMs: timeline.firstEventMs,
  };
}
