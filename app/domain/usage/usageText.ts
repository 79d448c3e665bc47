import type { Formatters } from '../common/formatters';
import { selectPlural } from '../common/text';
import { type DateKey, getLocalDate } from '../time/calendar';
import { getLocalTime, MINUTES_PER_HOUR, MS_PER_MINUTE } from '../time/timeOfDay';
import type { UsageRecord, UsageReport, UsageSegment, UsageSummary } from './usageReport';
import { getSelectedSummary, includesSource, type UsageSelection } from './usageSelection';

const AXIS_TIMES = ['06:00', '12:00', '18:00'];
/** Matches in "6:00 AM", which is too wide for the axis, but not in "06:00". */
const TWELVE_HOUR_ZERO_MINUTES = /:00(?=\s)/;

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

function formatLaunchCount(launchCount: number, formatters: Formatters): string {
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

export function formatSelectionTitle(
  { report, segment }: UsageSelection,
  formatters: Formatters,
): string {
  if (segment) {
    return formatSegmentTitle(report, segment, formatters);
  }
  return report.period === 'day'
    ? 'Today'
    : formatDateRange(report.firstDate, report.today, formatters);
}

export function formatAxisLabel(
  { period }: UsageReport,
  { startMs }: UsageSegment,
  formatters: Formatters,
): string | undefined {
  if (period === 'day') {
    const time = getLocalTime(startMs);
    return AXIS_TIMES.includes(time)
      ? formatters.formatTime(time).replace(TWELVE_HOUR_ZERO_MINUTES, '')
      : undefined;
  }
  const dateStyle = period === 'week' ? 'weekdayNarrow' : 'monthDayShort';
  return formatters.formatDate(getLocalDate(startMs), dateStyle);
}

function countLaunches({ records }: UsageSummary): number {
  return records.reduce((count, record) => count + record.launches, 0);
}

/** Returns the line under the total. */
export function formatTotalDetail(
  { report, segment }: UsageSelection,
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

/** Returns the share of `record` and its launch count, with a date if that covers less time. */
export function listRecordDetails(
  record: UsageRecord,
  selection: UsageSelection,
  formatters: Formatters,
): string[] {
  const { totalMs } = getSelectedSummary(selection);
  const shareText = formatShare(record.foregroundMs, totalMs, formatters);
  const { firstEventMs } = selection.report;
  // With no launch on record, the app was opened earlier or the system has dropped the event.
  if (record.launches === 0 || firstEventMs === null) {
    return [shareText];
  }
  const launchText = formatLaunchCount(record.launches, formatters);
  if (!includesSource(selection, 'bucket')) {
    return [shareText, launchText];
  }
  const dateText = formatters.formatDate(getLocalDate(firstEventMs), 'monthDayShort');
  return [shareText, `${launchText} since ${dateText}`];
}

/** Explains which figures of `selection` are incomplete; null if none is. */
export function formatCoverageNote(
  selection: UsageSelection,
  formatters: Formatters,
): string | null {
  if (includesSource(selection, 'noData')) {
    const dateText = formatters.formatDate(selection.report.firstDate, 'monthDay');
    return `Android has no daily detail before ${dateText}, so earlier days are not counted.`;
  }
  return includesSource(selection, 'bucket')
    ? 'Android keeps only total times for older weeks, so their opens are not counted.'
    : null;
}
