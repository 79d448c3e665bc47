import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectPlural } from '../../domain/common/text';
import type { HabitsSummary } from '../../domain/habits/habitsOverview';
import { useLocale } from '../../hooks/useLocale';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

/** `PastDayBanner` has the same height, so that selecting a day moves no row. */
export const SUMMARY_HEIGHT = 64;
const MAX_FONT_SCALE = 1.2;

function SummaryCell({ title, caption }: { title: string; caption: string }): ReactElement {
  const textProps = { isCentered: true, numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <View accessible style={styles.cell}>
      <AppText {...textProps} adjustsFontSizeToFit variant="section">
        {title}
      </AppText>
      <AppText {...textProps} variant="captionStrong" colorRole="secondaryText">
        {caption}
      </AppText>
    </View>
  );
}

export function HabitsSummaryCard({ summary }: { summary: HabitsSummary }): ReactElement {
  const { formatNumber, formatPercent } = useLocale();
  const { doneCount, dueCount, last7DayRate, topStreak } = summary;
  const hasRecentProgress = topStreak > 0 || (last7DayRate ?? 0) > 0;

  if (!hasRecentProgress) {
    return (
      <Card variant="surface" style={styles.card}>
        <SummaryCell title="A fresh start" caption="Reach a target today to begin a streak." />
      </Card>
    );
  }
  return (
    <Card variant="surface" style={styles.card}>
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
