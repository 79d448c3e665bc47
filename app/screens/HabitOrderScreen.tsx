import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Header } from '../components/common/Header';
import { Screen } from '../components/common/Screen';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { SNACKBAR_CLEARANCE } from '../components/common/SnackbarHost';
import { HABIT_ORDER_ROW_HEIGHT, HabitOrderRow } from '../components/habits/HabitOrderRow';
import { MoveHabitSheet } from '../components/habits/MoveHabitSheet';
import type { Habit } from '../domain/habits/habit';
import { useDragAutoScroll } from '../hooks/habits/useDragAutoScroll';
import { useHabitOrder } from '../hooks/habits/useHabitOrder';

export function HabitOrderScreen(): ReactElement {
  const { scrollViewRef, scrollViewProps, scrollOffset, scrollRowIntoView } =
    useDragAutoScroll(HABIT_ORDER_ROW_HEIGHT);
  const { habits, displayedHabits, previewMove, moveHabit } = useHabitOrder(scrollRowIntoView);
  const [selectedHabit, setSelectedHabit] = useState<Habit | null>(null);

  return (
    <Screen header={<Header title="Reorder habits" />}>
      <ScreenScrollView {...scrollViewProps} ref={scrollViewRef}>
        <AppText variant="small" colorRole="secondaryText">
          Drag a habit by its handle, or tap it to choose a position. Home follows this order.
        </AppText>
        {/* Rows animate between positions and overlap, which recycled list cells cannot do. */}
        <View style={{ height: habits.length * HABIT_ORDER_ROW_HEIGHT + SNACKBAR_CLEARANCE }}>
          {habits.map((habit, index) => (
            <HabitOrderRow
              key={habit.id}
              habit={habit}
              index={index}
              displayedIndex={displayedHabits.findIndex(({ id }) => id === habit.id)}
              rowCount={habits.length}
              scrollOffset={scrollOffset}
              onPress={setSelectedHabit}
              onDragOver={previewMove}
              onMove={moveHabit}
            />
          ))}
        </View>
      </ScreenScrollView>
      {selectedHabit && (
        <MoveHabitSheet
          habit={selectedHabit}
          index={habits.indexOf(selectedHabit)}
          habitCount={habits.length}
          onMove={moveHabit}
          onClose={() => setSelectedHabit(null)}
        />
      )}
    </Screen>
  );
}
