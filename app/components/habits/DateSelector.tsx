import { type ReactElement, type Ref, useMemo } from 'react';
import {
  FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
  View,
} from 'react-native';
import { useStore } from 'zustand';
import { countSelectableDays } from '../../domain/habits/habitsOverview';
import {
  addDays,
  type DateKey,
  DAYS_PER_WEEK,
  getMonthKey,
  type MonthKey,
} from '../../domain/time/calendar';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useToday } from '../../hooks/useSystemState';
import { useRuntime } from '../../runtime/runtimeContext';
import { SIZES, SPACING } from '../../theme/tokens';
import { DateSelectorCell } from './DateSelectorCell';

const RENDERED_WEEK_COUNT = 5;

/** Each item is a number of days before today. */
export type DateSelectorList = FlatList<number>;

interface DateSelectorProps {
  ref: Ref<DateSelectorList>;
  selectedDate: DateKey;
  onSelect(date: DateKey): void;
  /** Reports the month of the latest visible date, or null while `selectedDate` is visible. */
  onScrollToMonth(month: MonthKey | null): void;
}

/** Today and the days before it. It is a `FlatList`, because FlashList 2.0 cannot be inverted. */
export function DateSelector({
  ref,
  selectedDate,
  onSelect,
  onScrollToMonth,
}: DateSelectorProps): ReactElement {
  const today = useToday();
  const [size, handleLayout] = useMeasuredSize();
  const cellWidth = size ? size.width / DAYS_PER_WEEK : SIZES.touchTarget;
  const dayCount = useStore(useRuntime().stores.habits, (state) =>
    countSelectableDays(state.data, today),
  );
  const dayOffsets = useMemo(
    () => Array.from({ length: dayCount }, (_, index) => index),
    [dayCount],
  );

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const lastDate = addDays(today, -Math.round(nativeEvent.contentOffset.x / cellWidth));
    const isSelectionVisible =
      selectedDate <= lastDate && selectedDate > addDays(lastDate, -DAYS_PER_WEEK);
    onScrollToMonth(isSelectionVisible ? null : getMonthKey(lastDate));
  }

  function renderCell({ item: dayOffset }: { item: number }): ReactElement {
    const date = addDays(today, -dayOffset);
    return (
      <DateSelectorCell
        date={date}
        width={cellWidth}
        isSelected={date === selectedDate}
        onSelect={onSelect}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label="Day" onLayout={handleLayout} style={styles.selector}>
      <FlatList
        ref={ref}
        horizontal
        inverted
        data={dayOffsets}
        keyExtractor={String}
        renderItem={renderCell}
        getItemLayout={(_, index) => ({ index, length: cellWidth, offset: index * cellWidth })}
        snapToInterval={cellWidth}
        windowSize={RENDERED_WEEK_COUNT}
        showsHorizontalScrollIndicator={false}
        onScroll={handleScroll}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { marginHorizontal: SIZES.gutter, marginBottom: SPACING.md },
});
