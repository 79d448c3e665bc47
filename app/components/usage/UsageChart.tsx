import type { ReactElement } from 'react';
import { MS_PER_HOUR } from '../../domain/time/timeOfDay';
import type { UsageReport, UsageSegment } from '../../domain/usage/usageReport';
import {
  formatAxisLabel,
  formatSegmentTitle,
  formatUsageDuration,
} from '../../domain/usage/usageText';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../theme/theme';
import { BarChart, type ChartBar } from '../common/BarChart';

const MISSING_VALUE_TEXTS: Partial<Record<UsageSegment['source'], string>> = {
  noData: 'No data',
  future: 'Still to come',
};

export interface UsageChartProps {
  report: UsageReport;
  selectedSegment: UsageSegment | undefined;
  onPressSegment(index: number): void;
}

/** Week marks its average. The other charts mark a round duration, which gives them a scale. */
function getReferenceLine(report: UsageReport): { value: number; label: string } {
  if (report.period === 'week') {
    return { value: report.dailyAverageMs, label: 'avg' };
  }
  const maxMs = Math.max(...report.segments.map(({ totalMs }) => totalMs));
  const value = Math.max(MS_PER_HOUR / 2, maxMs - (maxMs % MS_PER_HOUR));
  return { value, label: formatUsageDuration(value) };
}

export function UsageChart({
  report,
  selectedSegment,
  onPressSegment,
}: UsageChartProps): ReactElement {
  const { colors } = useTheme();
  const locale = useLocale();
  const currentSegment = report.period === 'day' ? undefined : report.segments.at(-1);
  const highlightedSegment = selectedSegment ?? currentSegment;

  function createBar(segment: UsageSegment): ChartBar {
    const missingValueText = MISSING_VALUE_TEXTS[segment.source];
    const valueText = missingValueText ?? formatUsageDuration(segment.totalMs);
    return {
      key: String(segment.startMs),
      value: missingValueText === undefined ? segment.totalMs : null,
      label: formatAxisLabel(report, segment, locale),
      placeholder: segment.source === 'noData' ? missingValueText : undefined,
      accessibilityLabel: `${formatSegmentTitle(report, segment, locale)}, ${valueText}`,
      isMuted: highlightedSegment !== undefined && segment !== highlightedSegment,
      isSelected: segment === selectedSegment,
    };
  }

  return (
    <BarChart
      bars={report.segments.map(createBar)}
      color={colors.accent}
      referenceLine={getReferenceLine(report)}
      onPressBar={onPressSegment}
    />
  );
}
