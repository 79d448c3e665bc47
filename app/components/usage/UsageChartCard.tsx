import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatPeriodTitle,
  formatSegmentTitle,
  formatTotalDetail,
  formatUsageDuration,
} from '../../domain/usage/usageText';
import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { UsageChart, type UsageChartProps } from './UsageChart';
import { usageLayout } from './usageLayout';

interface UsageChartCardProps extends UsageChartProps {
  onClearSelection(): void;
}

export function UsageChartCard({
  onClearSelection,
  ...chartProps
}: UsageChartCardProps): ReactElement {
  const { report, selectedSegment } = chartProps;
  const locale = useLocale();
  return (
    <Card style={usageLayout.chartCard}>
      <View aria-live="polite">
        <View style={usageLayout.titleRow}>
          <AppText variant="smallStrong" colorRole="secondaryText" style={styles.title}>
            {selectedSegment
              ? formatSegmentTitle(report, selectedSegment, locale)
              : formatPeriodTitle(report, locale)}
          </AppText>
          {selectedSegment && (
            <Chip
              icon="arrow-undo-outline"
              label={`Whole ${report.period}`}
              accessibilityLabel={`Show whole ${report.period}`}
              onPress={onClearSelection}
            />
          )}
        </View>
        <AppText adjustsFontSizeToFit numberOfLines={1} role="heading" variant="figure">
          {formatUsageDuration((selectedSegment ?? report).totalMs)}
        </AppText>
        <AppText variant="small" colorRole="secondaryText">
          {formatTotalDetail(report, selectedSegment, locale)}
        </AppText>
      </View>
      <UsageChart {...chartProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
