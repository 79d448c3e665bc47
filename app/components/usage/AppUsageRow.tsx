import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MS_PER_MINUTE } from '../../domain/time/timeOfDay';
import type { UsageRecord } from '../../domain/usage/usageReport';
import { getSelectedSummary, type UsageSelection } from '../../domain/usage/usageSelection';
import { formatUsageDuration, listRecordDetails } from '../../domain/usage/usageText';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { usageLayout } from './usageLayout';

interface AppUsageRowProps {
  name: string;
  record: UsageRecord;
  /** The selection that holds `record`. Its longest record fills the bar. */
  selection: UsageSelection;
}

export function AppUsageRow({ name, record, selection }: AppUsageRowProps): ReactElement {
  const { colors } = useTheme();
  const locale = useLocale();
  const durationText = formatUsageDuration(record.foregroundMs);
  const detailTexts = listRecordDetails(record, selection, locale);
  const [longestRecord] = getSelectedSummary(selection).records;
  const fullBarMs = Math.max(MS_PER_MINUTE, longestRecord?.foregroundMs ?? 0);
  // Month dates its launch counts, so its details need a line of their own.
  const isInline = selection.report.period !== 'month';

  return (
    <View
      accessible
      role="group"
      aria-label={[name, durationText, ...detailTexts].join(', ')}
      style={usageLayout.appRow}
    >
      <View style={styles.textRow}>
        <View style={[styles.description, isInline && styles.inlineDescription]}>
          <AppText numberOfLines={1} variant="bodyStrong">
            {name}
          </AppText>
          <AppText variant="small" colorRole="secondaryText">
            {detailTexts.join(' · ')}
          </AppText>
        </View>
        <AppText variant="bodyStrong">{durationText}</AppText>
      </View>
      <ProgressBar value={record.foregroundMs} max={fullBarMs} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  textRow: { flexDirection: 'row', gap: SPACING.sm },
  description: { flex: 1 },
  inlineDescription: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
