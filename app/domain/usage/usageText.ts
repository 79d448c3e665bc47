import type { Formatters } from '../common/formatters';
import { selectPlural } from '../common/text';
import { type DateKey, getLocalDate } from '../time/calendar';
import { getLocalTime, MINUTES_PER_HOUR, MS_PER_MINUTE } from '../time/timeOfDay';
import type { UsageReport, UsageSegment, UsageSummary } from './usageReport';

const AXIS_TIMES = ['06:00', '12:00', '18:00'];

/** Rounds down to whole minutes: "2 h 46 min". */
export function formatUsageDuration(durationMs: number): string {
  const totalMinutes = Math.floor(durationMs / MS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours > 0) {
    return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  }
  return minutes === 0 && durationMs > 0 ? '<1 min' : `${minutes} min`;
}

export function formatLaunchCount(launchCount: number, formatters: Formatters): string {
  return `${formatters.formatNumber(launchCount)} ${selectPlural(launchCount, 'open')}`;
}

export function formatShare(partMs: number, totalMs: number, formatters: Formatters): string {
  const share = totalMs > 0 ? partMs / totalMs : 0;
  return share > 0 && share < 0.01 ? '<1%' : formatters.formatPercent(share);
}

function formatDateRange(firstDate: DateKey, lastDate: DateKey, formatters: Formatters): string {
  return [...new Set([firstDate, lastDate])]
    .map((date) => formatters.formatDate(date, 'monthDayShort'))
    .join(' to ');
}

export function formatPeriodTitle(report: UsageReport, formatters: Formatters): string {
  return report.period === 'day'
    ? 'Today'
    : formatDateRange(report.firstDate, report.today, formatters);
}

export function formatSegmentTitle(
  { period, today }: UsageReport,
  { startMs, endMs }: UsageSegment,
  formatters: Formatters,
): string {
  switch (period) {
    case 'day':
      return [startMs, endMs].map(getLocalTime).map(formatters.formatTime).join(' to ');
    case 'week':
      return formatters.formatRelativeDate(getLocalDate(startMs), today, 'weekdayMonthDay');
    case 'month':
      return formatDateRange(getLocalDate(startMs), getLocalDate(endMs - 1), formatters);
  }
}

export function formatAxisLabel(
  { period }: UsageReport,
  { startMs }: UsageSegment,
  formatters: Formatters,
): string | undefined {
  if (period === 'day') {
    const time = getLocalTime(startMs);
    return AXIS_TIMES.includes(time) ? formatters.formatTime(time) : undefined;
  }
  const dateStyle = period === 'week' ? 'weekdayNarrow' : 'monthDayShort';
  return formatters.formatDate(getLocalDate(startMs), dateStyle);
}

function countLaunches({ records }: UsageSummary): number {
  return records.reduce((count, record) => count + record.launches, 0);
}

/** Returns the line under the total of `segment`, or of the whole report if it is undefined. */
export function formatTotalDetail(
  report: UsageReport,
  segment: UsageSegment | undefined,
  formatters: Formatters,
): string {
  if (segment) {
    return `${formatShare(segment.totalMs, report.totalMs, formatters)} of the ${report.period}’s screen time`;
  }
  if (report.period === 'day') {
    const appCount = report.records.length;
    const launchText = formatLaunchCount(countLaunches(report), formatters);
    return `${formatters.formatNumber(appCount)} ${selectPlural(appCount, 'app')}, ${launchText}`;
  }
  return `${formatUsageDuration(report.dailyAverageMs)} a day on average`;
}

/** Explains which figures of `segment`, or of the whole report, are incomplete; null if none is. */
export function formatCoverageNote(
  report: UsageReport,
  segment: UsageSegment | undefined,
  formatters: Formatters,
): string | null {
  const sources = (segment ? [segment] : report.segments).map(({ source }) => source);
  if (sources.includes('noData')) {
    const dateText = formatters.formatDate(report.firstDate, 'monthDay');
    return `Android has no daily detail before ${dateText}, so earlier days are not in the total or the average.`;
  }
  if (!sources.includes('bucket')) {
    return null;
  }
  const bucketNote = 'Older weeks use Android’s totals, which can differ from Week.';
  if (report.firstEventMs === null || (segment && segment.endMs <= report.firstEventMs)) {
    return `Opens are no longer known. ${bucketNote}`;
  }
  const dateText = formatters.formatDate(getLocalDate(report.firstEventMs), 'monthDayShort');
  return `Opens are counted from ${dateText}. ${bucketNote}`;
}
