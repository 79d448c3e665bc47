import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { HabitsSummary } from '../../domain/habits/habitsOverview';
import { type DateKey, toDayIndex } from '../../domain/time/calendar';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useSystemState';
import { getTintColor } from '../../theme/colorUtilities';
import { createThemedStyles } from '../../theme/theme';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SUMMARY_HEIGHT } from './HabitsSummaryCard';

interface PastDayBannerProps {
  date: DateKey;
  summary: HabitsSummary;
  onShowToday(): void;
}

/** Stays above the list for as long as its buttons change an earlier day. */
export function PastDayBanner({ date, summary, onShowToday }: PastDayBannerProps): ReactElement {
  const styles = useStyles();
  const { formatDate, formatNumber } = useLocale();
  const dayCount = toDayIndex(useToday()) - toDayIndex(date);
  const ageText = dayCount === 1 ? 'Yesterday' : `${formatNumber(dayCount)} days ago`;
  const progressText = `${formatNumber(summary.doneCount)} of ${formatNumber(summary.dueCount)} done`;

  return (
    <Card style={styles.banner}>
      <View accessible aria-live="polite" style={styles.text}>
        <AppText variant="section" numberOfLines={1}>
          {formatDate(date, 'monthDayYear')}
        </AppText>
        <AppText variant="captionStrong" numberOfLines={1}>
          {summary.dueCount > 0 ? `${ageText} · ${progressText}` : ageText}
        </AppText>
      </View>
      <Button
        isCompact
        label="Today"
        accessibilityLabel="Back to today"
        icon="return-up-forward"
        onPress={onShowToday}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    minHeight: SUMMARY_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SIZES.gutter,
    marginBottom: SPACING.md,
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.md,
    borderColor: colors.accent,
    backgroundColor: getTintColor(colors.accent),
  },
  text: { flex: 1 },
}));
