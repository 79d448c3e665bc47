import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { UsageReport } from '../../domain/usage/usageReport';
import { formatCoverageNote, hasLaunchCounts } from '../../domain/usage/usageText';
import { useSegmentSelection } from '../../hooks/usage/useSegmentSelection';
import { useLocale } from '../../hooks/useLocale';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { AppUsageList } from './AppUsageList';
import { UsageChartCard } from './UsageChartCard';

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
      <AppUsageList
        summary={selectedSegment ?? report}
        hasLaunchCounts={hasLaunchCounts(report, selectedSegment)}
      />
      {coverageNote !== null && (
        <AppText variant="caption" colorRole="secondaryText" style={styles.note}>
          {coverageNote}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.lg },
});
