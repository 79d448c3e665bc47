import type { ReactElement } from 'react';
import type { UsageReport } from '../../domain/usage/usageReport';
import { formatCoverageNote } from '../../domain/usage/usageText';
import { useSegmentSelection } from '../../hooks/usage/useSegmentSelection';
import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../common/AppText';
import { AppUsageList } from './AppUsageList';
import { UsageChartCard } from './UsageChartCard';
import { usageLayout } from './usageLayout';

export function UsageReportCards({ report }: { report: UsageReport }): ReactElement {
  const { selectedSegment, toggleSegment, clearSelection } = useSegmentSelection(report);
  const coverageNote = formatCoverageNote(report, selectedSegment, useLocale());
  return (
    <>
      <UsageChartCard
        report={report}
        selectedSegment={selectedSegment}
        onPressSegment={toggleSegment}
        onClearSelection={clearSelection}
      />
      <AppUsageList summary={selectedSegment ?? report} />
      {coverageNote !== null && (
        <AppText variant="caption" colorRole="secondaryText" style={usageLayout.note}>
          {coverageNote}
        </AppText>
      )}
    </>
  );
}
