import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MS_PER_MINUTE } from '../../domain/time/timeOfDay';
import type { UsageRecord, UsageSummary } from '../../domain/usage/usageReport';
import { formatLaunchCount, formatShare, formatUsageDuration } from '../../domain/usage/usageText';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { usageLayout } from './usageLayout';

interface AppUsageRowProps {
  name: string;
  record: UsageRecord;
  /** The summary that holds `record`. Its longest record fills the bar. */
  summary: UsageSummary;
}

export function AppUsageRow({ name, record, summary }: AppUsageRowProps): ReactElement {
  const { colors } = useTheme();
  const locale = useLocale();
  const durationText = formatUsageDuration(record.foregroundMs);
  const shareText = formatShare(record.foregroundMs, summary.totalMs, locale);
  // With no launch on record, the app was opened earlier or the system has dropped the event.
  const detailTexts =
    record.launches > 0 ? [formatLaunchCount(record.launches, locale), shareText] : [shareText];
  const fullBarMs = Math.max(MS_PER_MINUTE, summary.records[0]?.foregroundMs ?? 0);

  return (
    <View
      accessible
      role="group"
      aria-label={[name, durationText, ...detailTexts].join(', ')}
      style={usageLayout.appRow}
    >
      <View style={styles.textRow}>
        <View style={styles.description}>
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
  description: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
