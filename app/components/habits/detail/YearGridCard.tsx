import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { HabitDetail } from '../../../domain/habits/habitDetail';
import { listWeekdays } from '../../../domain/time/calendar';
import { useLocale } from '../../../hooks/useLocale';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { SectionTitle } from '../../common/SectionTitle';
import { YearGrid } from './YearGrid';
import { CELL_PITCH } from './yearGridGeometry';

interface YearGridCardProps {
  detail: HabitDetail;
  color: string;
}

export function YearGridCard({ detail, color }: YearGridCardProps): ReactElement {
  const { firstWeekday, formatNumber, formatWeekday } = useLocale();
  const scrollViewRef = useRef<ScrollView>(null);
  const { doneDayCount } = detail.yearTotals;
  const summary = `${formatNumber(doneDayCount)} ${doneDayCount === 1 ? 'day' : 'days'} on target`;
  return (
    <Card style={styles.card}>
      <SectionTitle isInCard title="Past year" detail={summary} />
      <View style={styles.row}>
        <View aria-hidden>
          {listWeekdays(firstWeekday).map((weekday) => (
            <AppText
              key={weekday}
              isCentered
              variant="caption"
              colorRole="secondaryText"
              allowFontScaling={false}
              style={styles.weekdayLabel}
            >
              {formatWeekday(weekday, 'weekdayNarrow')}
            </AppText>
          ))}
        </View>
        <ScrollView
          ref={scrollViewRef}
          horizontal
          role="img"
          aria-label={`Past year, ${summary}`}
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        >
          <YearGrid weeks={detail.yearWeeks} color={color} />
        </ScrollView>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.sm },
  weekdayLabel: { height: CELL_PITCH },
});
