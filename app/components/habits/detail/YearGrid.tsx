import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { HabitWeek } from '../../../domain/habits/habitDetail';
import { listWeekdays } from '../../../domain/time/calendar';
import { useColumnScroll } from '../../../hooks/habits/detail/useColumnScroll';
import { useLocale } from '../../../hooks/useLocale';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { YearGridCells } from './YearGridCells';
import { CELL_PITCH, listMonthLabels } from './yearGridGeometry';

/** The labels line up with cells of a fixed size. */
const LABEL_PROPS = {
  variant: 'caption',
  colorRole: 'secondaryText',
  allowFontScaling: false,
} as const;

interface YearGridProps {
  weeks: HabitWeek[];
  color: string;
  accessibilityLabel: string;
}

export function YearGrid({ weeks, color, accessibilityLabel }: YearGridProps): ReactElement {
  const { firstWeekday, formatDate, formatWeekday } = useLocale();
  const { scrollViewRef, scrollViewProps, visibleColumnRange, handleContainerLayout } =
    useColumnScroll(weeks.length, CELL_PITCH);

  return (
    <View style={styles.row}>
      <View aria-hidden>
        {listWeekdays(firstWeekday).map((weekday) => (
          <AppText key={weekday} {...LABEL_PROPS} isCentered style={styles.weekdayLabel}>
            {formatWeekday(weekday, 'weekdayNarrow')}
          </AppText>
        ))}
      </View>
      <View onLayout={handleContainerLayout} style={styles.container}>
        <ScrollView
          {...scrollViewProps}
          ref={scrollViewRef}
          role="img"
          aria-label={accessibilityLabel}
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
        >
          <View aria-hidden style={styles.grid}>
            <YearGridCells weeks={weeks} color={color} />
            {listMonthLabels(weeks, visibleColumnRange).map(({ date, columnIndex }) => (
              <AppText
                key={date}
                {...LABEL_PROPS}
                numberOfLines={1}
                style={[styles.monthLabel, { left: columnIndex * CELL_PITCH }]}
              >
                {formatDate(date, 'monthShort')}
              </AppText>
            ))}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  weekdayLabel: { height: CELL_PITCH },
  container: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  grid: { paddingBottom: SPACING.xl },
  monthLabel: { position: 'absolute', bottom: 0 },
});
