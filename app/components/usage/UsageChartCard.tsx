import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSelectedSummary } from '../../domain/usage/usageSelection';
import {
  formatSelectionTitle,
  formatTotalDetail,
  formatUsageDuration,
} from '../../domain/usage/usageText';
import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SegmentButtons } from './SegmentButtons';
import { UsageChart, type UsageChartProps } from './UsageChart';
import { usageLayout } from './usageLayout';

const MAX_TOTAL_FONT_SCALE = 1.2;

export function UsageChartCard({ selection, onSelectSegment }: UsageChartProps): ReactElement {
  const locale = useLocale();
  return (
    <Card style={usageLayout.chartCard}>
      <View aria-live="polite">
        <View style={usageLayout.titleRow}>
          <AppText variant="smallStrong" colorRole="secondaryText" style={styles.title}>
            {formatSelectionTitle(selection, locale)}
          </AppText>
          {selection.segment && (
            <SegmentButtons selection={selection} onSelectSegment={onSelectSegment} />
          )}
        </View>
        <AppText
          adjustsFontSizeToFit
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TOTAL_FONT_SCALE}
          role="heading"
          variant="figure"
        >
          {formatUsageDuration(getSelectedSummary(selection).totalMs)}
        </AppText>
        <AppText variant="small" colorRole="secondaryText">
          {formatTotalDetail(selection, locale)}
        </AppText>
      </View>
      <UsageChart selection={selection} onSelectSegment={onSelectSegment} />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
