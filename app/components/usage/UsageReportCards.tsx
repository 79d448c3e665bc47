import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UsageReport } from '../../domain/usage/usageReport';
import { formatCoverageNote } from '../../domain/usage/usageText';
import { useSegmentSelection } from '../../hooks/usage/useSegmentSelection';
import { useLocale } from '../../hooks/useLocale';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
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
        <View style={[usageLayout.note, styles.noteRow]}>
          <AppText variant="caption" colorRole="secondaryText" style={styles.noteText}>
            {coverageNote}
          </AppText>
          <IconButton
            icon="help-circle-outline"
            accessibilityLabel="Open the screen time guide"
            size={SPACING.xxl}
            onPress={() => navigation.navigate('GuideTopic', { topicId: 'screenTime' })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  noteRow: { flexDirection: 'row', alignItems: 'center' },
  noteText: { flex: 1 },
});
