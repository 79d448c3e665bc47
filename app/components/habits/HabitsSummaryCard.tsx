import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectPlural } from '../../domain/common/text';
import type { HabitsSummary } from '../../domain/habits/habitsOverview';
import { useHasHistoryFailed } from '../../hooks/habits/useLogFailure';
import { useLocale } from '../../hooks/useLocale';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

/** `PastDayBanner` has the same height, so that selecting a day moves no row. */
export const SUMMARY_HEIGHT = 64;
/** Keeps two texts within `SUMMARY_HEIGHT`. */
export const SUMMARY_TEXT_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.2,
  adjustsFontSizeToFit: true,
};

function SummaryCell({ title, caption }: { title: string; caption: string }): ReactElement {
  return (
    <View accessible style={styles.cell}>
      <AppText {...SUMMARY_TEXT_PROPS} isCentered variant="section">
        {title}
      </AppText>
      <AppText {...SUMMARY_TEXT_PROPS} isCentered variant="captionStrong" colorRole="secondaryText">
        {caption}
      </AppText>
    </View>
  );
}

function SummaryCells({ summary }: { summary: HabitsSummary }): ReactElement {
  const { formatNumber, formatPercent } = useLocale();
  const hasHistoryFailed = useHasHistoryFailed();
  const { doneCount, dueCount, last7DayRate, topStreak } = summary;
  const hasRecentProgress = topStreak > 0 || (last7DayRate ?? 0) > 0;

  if (hasHistoryFailed) {
    return (
      <SummaryCell
        title="Your history didn’t load"
        caption="Tap Retry above to see your streaks."
      />
    );
  }
  if (!hasRecentProgress) {
    return <SummaryCell title="A fresh start" caption="Reach a target today to begin a streak." />;
  }
  return (
    <>
      {dueCount === 0 ? (
        <SummaryCell title="Rest" caption="nothing due" />
      ) : (
        <SummaryCell
          title={`${formatNumber(doneCount)} of ${formatNumber(dueCount)}`}
          caption="done today"
        />
      )}
      {last7DayRate !== null && (
        <SummaryCell title={formatPercent(last7DayRate)} caption="last 7 days" />
      )}
      <SummaryCell
        title={`${formatNumber(topStreak)} ${selectPlural(topStreak, 'day')}`}
        caption="top streak"
      />
    </>
  );
}

export function HabitsSummaryCard({ summary }: { summary: HabitsSummary }): ReactElement {
  return (
    <Card variant="surface" style={styles.card}>
      <SummaryCells summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: SUMMARY_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.md,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  cell: { flex: 1 },
});
