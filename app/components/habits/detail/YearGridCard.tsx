import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectPlural } from '../../../domain/common/text';
import type { Habit } from '../../../domain/habits/habit';
import type { HabitYear } from '../../../domain/habits/habitDetail';
import { useHabitYear } from '../../../hooks/habits/detail/useHabitYear';
import { useLocale } from '../../../hooks/useLocale';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { IconButton } from '../../common/IconButton';
import { YearGrid } from './YearGrid';

interface YearGridCardProps {
  habit: Habit;
  pastYear: HabitYear;
  color: string;
}

export function YearGridCard({ habit, pastYear, color }: YearGridCardProps): ReactElement {
  const { formatNumber } = useLocale();
  const { title, weeks, doneDayCount, ...paging } = useHabitYear(habit, pastYear);
  const summary = `${formatNumber(doneDayCount)} ${selectPlural(doneDayCount, 'day')} on target`;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" accessibilityLiveRegion="polite" variant="section">
            {title}
          </AppText>
          <AppText variant="small" colorRole="secondaryText">
            {summary}
          </AppText>
        </View>
        {(paging.hasPreviousYear || paging.hasNextYear) && (
          <>
            <IconButton
              icon="chevron-back"
              accessibilityLabel="Previous year"
              isDisabled={!paging.hasPreviousYear}
              onPress={paging.showPreviousYear}
            />
            <IconButton
              icon="chevron-forward"
              accessibilityLabel="Next year"
              isDisabled={!paging.hasNextYear}
              onPress={paging.showNextYear}
            />
          </>
        )}
      </View>
      <YearGrid weeks={weeks} color={color} accessibilityLabel={`${title}, ${summary}`} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.lg },
  titles: { flex: 1 },
});
