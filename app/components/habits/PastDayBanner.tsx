import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { HabitsSummary } from '../../domain/habits/habitsOverview';
import { countDaysBetween, type DateKey, getYear } from '../../domain/time/calendar';
import { useIsDayUnavailable } from '../../hooks/habits/useLogFailure';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useSystemState';
import { getTintColor } from '../../theme/colorUtilities';
import { createThemedStyles } from '../../theme/theme';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SUMMARY_HEIGHT, SUMMARY_TEXT_PROPS } from './HabitsSummaryCard';

interface PastDayBannerProps {
  date: DateKey;
  summary: HabitsSummary;
  onShowToday(): void;
}

/** Stays above the list for as long as its buttons change an earlier day. */
export function PastDayBanner({ date, summary, onShowToday }: PastDayBannerProps): ReactElement {
  const styles = useStyles();
  const { formatDate, formatNumber } = useLocale();
  const today = useToday();
  const hasProgress = !useIsDayUnavailable(date) && summary.dueCount > 0;
  const dateText = formatDate(
    date,
    getYear(date) === getYear(today) ? 'monthDayShort' : 'monthDayYear',
  );
  const dayCount = countDaysBetween(date, today);
  const ageText = dayCount === 1 ? 'Yesterday' : `${formatNumber(dayCount)} days ago`;
  const progressText = `${formatNumber(summary.doneCount)} of ${formatNumber(summary.dueCount)} done`;

  return (
    <Card style={styles.banner}>
      <View accessible aria-live="polite" style={styles.text}>
        <AppText {...SUMMARY_TEXT_PROPS} variant="section">
          {`${formatDate(date, 'weekdayShort')}, ${dateText}`}
        </AppText>
        <AppText {...SUMMARY_TEXT_PROPS} variant="captionStrong">
          {hasProgress ? `${ageText} · ${progressText}` : ageText}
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
