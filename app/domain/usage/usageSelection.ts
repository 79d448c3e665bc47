import type { UsageReport, UsageSegment, UsageSummary } from './usageReport';

export interface UsageSelection {
  report: UsageReport;
  /** One of `report.segments`, or undefined for the whole period. */
  segment: UsageSegment | undefined;
}

export function hasUsageData({ source }: UsageSegment): boolean {
  return source === 'events' || source === 'bucket';
}

export function getSelectedSummary({ report, segment }: UsageSelection): UsageSummary {
  return segment ?? report;
}

export function includesSource(
  { report, segment }: UsageSelection,
  source: UsageSegment['source'],
): boolean {
  const selectedSegments = segment ? [segment] : report.segments;
  return selectedSegments.some((candidate) => candidate.source === source);
}

/** Returns the segment with data that is `offset` positions from the selected one, if any. */
export function getAdjacentSegment(
  { report, segment }: UsageSelection,
  offset: -1 | 1,
): UsageSegment | undefined {
  const segments = report.segments.filter(hasUsageData);
  return segment && segments[segments.indexOf(segment) + offset];
}
