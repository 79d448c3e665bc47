import type { ReactElement } from 'react';
import type { UsageReport } from '../../domain/usage/usageReport';
import { formatCoverageNote } from '../../domain/usage/usageText';
import { useSegmentSelection } from '../../hooks/usage/useSegmentSelection';
import { useLocale } from '../../hooks/useLocale';
import { useAppNavigation } from '../../navigation/routes';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { AppUsageList } from './AppUsageList';
import { UsageChartCard } from './UsageChartCard';
import { usageLayout } from './usageLayout';

export function UsageReportCards({ report }: { report: UsageReport }): ReactElement {
  const navigation = useAppNavigation();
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
      {report.period === 'month' && (
        <Button
          isCompact
          variant="plain"
          icon="book-outline"
          label="Why Month is by weeks"
          onPress={() => navigation.navigate('GuideTopic', { topicId: 'screenTime' })}
        />
      )}
    </>
  );
}
