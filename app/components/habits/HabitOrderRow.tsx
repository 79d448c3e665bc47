import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue } from 'react-native-reanimated';
import type { Habit } from '../../domain/habits/habit';
import type { MoveHabit } from '../../hooks/habits/useHabitOrder';
import { useRowDrag } from '../../hooks/habits/useRowDrag';
import { useLocale } from '../../hooks/useLocale';
import { getHabitColor } from '../../theme/habitColors';
import { useTheme } from '../../theme/theme';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';

/** A card and the gap below it. */
export const HABIT_ORDER_ROW_HEIGHT = SIZES.row + SPACING.sm;

const MOVE_UP_ACTION = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN_ACTION = { name: 'moveDown', label: 'Move down' };

interface HabitOrderRowProps {
  habit: Habit;
  index: number;
  displayedIndex: number;
  rowCount: number;
  scrollOffset: SharedValue<number>;
  onPress(habit: Habit): void;
  onDragOver: MoveHabit;
  onMove: MoveHabit;
}

export const HabitOrderRow = memo(function HabitOrderRow({
  habit,
  onPress,
  onDragOver,
  onMove,
  ...position
}: HabitOrderRowProps): ReactElement {
  const color = getHabitColor(habit.colorId, useTheme());
  const { formatNumber } = useLocale();
  const { index, displayedIndex, rowCount } = position;
  const positionText = formatNumber(displayedIndex + 1);
  const { dragGesture, positionStyle } = useRowDrag({
    ...position,
    rowHeight: HABIT_ORDER_ROW_HEIGHT,
    onDragOver: (toIndex) => onDragOver(habit, toIndex),
    onDrop: (toIndex) => onMove(habit, toIndex),
  });

  return (
    <Animated.View style={[styles.row, positionStyle]}>
      <Card style={styles.card}>
        <PressableScale
          aria-label={`Move ${habit.name}, ${positionText} of ${formatNumber(rowCount)}`}
          accessibilityActions={[
            ...(index > 0 ? [MOVE_UP_ACTION] : []),
            ...(index < rowCount - 1 ? [MOVE_DOWN_ACTION] : []),
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(habit, nativeEvent.actionName === MOVE_UP_ACTION.name ? index - 1 : index + 1)
          }
          onPress={() => onPress(habit)}
          style={styles.button}
        >
          <AppText variant="small" colorRole="secondaryText" style={styles.position}>
            {positionText}
          </AppText>
          <Icon name={`${habit.iconId}-outline`} color={color} />
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {habit.name}
          </AppText>
        </PressableScale>
        <GestureDetector gesture={dragGesture}>
          <View aria-hidden collapsable={false} style={styles.handle}>
            <Icon name="reorder-two-outline" colorRole="secondaryText" />
          </View>
        </GestureDetector>
      </Card>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, right: 0 },
  card: { height: SIZES.row, flexDirection: 'row', paddingVertical: 0, paddingRight: 0 },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  position: { minWidth: 26 },
  name: { flex: 1 },
  handle: { width: SIZES.row, alignItems: 'center', justifyContent: 'center' },
});
