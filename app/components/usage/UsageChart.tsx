import type { ReactElement } from 'react';
import { MS_PER_HOUR } from '../../domain/time/timeOfDay';
import type { UsageReport, UsageSegment } from '../../domain/usage/usageReport';
import { hasUsageData, type UsageSelection } from '../../domain/usage/usageSelection';
import {
  formatAxisLabel,
  formatSegmentTitle,
  formatUsageDuration,
} from '../../domain/usage/usageText';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../theme/theme';
import { BarChart, type ChartBar } from '../common/BarChart';

const DAY_REFERENCE_MS = MS_PER_HOUR / 2;
const MISSING_VALUE_TEXTS: Partial<Record<UsageSegment['source'], string>> = {
  noData: 'No data',
  future: 'Still to come',
};

export interface UsageChartProps {
  selection: UsageSelection;
  /** Undefined selects the whole period. */
  onSelectSegment(segment: UsageSegment | undefined): void;
}

/** Week and Month mark their average bar. Day marks a fixed duration, which gives it a scale. */
function getReferenceLine(report: UsageReport): { value: number; label: string } {
  if (report.period === 'day') {
    return { value: DAY_REFERENCE_MS, label: formatUsageDuration(DAY_REFERENCE_MS) };
  }
  return { value: report.totalMs / report.segments.filter(hasUsageData).length, label: 'avg' };
}

export function UsageChart({ selection, onSelectSegment }: UsageChartProps): ReactElement {
  const { report, segment: selectedSegment } = selection;
  const { colors } = useTheme();
  const locale = useLocale();
  const currentSegment = report.period === 'day' ? undefined : report.segments.at(-1);
  const highlightedSegment = selectedSegment ?? currentSegment;

  function createBar(segment: UsageSegment): ChartBar {
    const valueText = MISSING_VALUE_TEXTS[segment.source] ?? formatUsageDuration(segment.totalMs);
    return {
      key: String(segment.startMs),
      value: hasUsageData(segment) ? segment.totalMs : null,
      label: formatAxisLabel(report, segment, locale),
      placeholder: segment.source === 'noData' ? valueText : undefined,
      accessibilityLabel: `${formatSegmentTitle(report, segment, locale)}, ${valueText}`,
      isMuted: highlightedSegment !== undefined && segment !== highlightedSegment,
      isSelected: segment === selectedSegment,
    };
  }

  function toggleSegment(index: number): void {
    const segment = report.segments[index];
    onSelectSegment(segment === selectedSegment ? undefined : segment);
  }

  return (
    <BarChart
      bars={report.segments.map(createBar)}
      color={colors.accent}
      referenceLine={getReferenceLine(report)}
      onPressBar={toggleSegment}
    />
  );
}
