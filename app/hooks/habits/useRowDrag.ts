import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATIONS_MS } from '../../theme/tokens';

/** Below Android's touch slop, so the drag activates before the scroll view does. */
const ACTIVATION_DISTANCE = 4;
const DRAGGED_SCALE = 1.03;
const TIMING = { duration: DURATIONS_MS.entrance };

interface RowDragOptions {
  /** The stored index, which does not change during a drag. */
  index: number;
  displayedIndex: number;
  rowCount: number;
  rowHeight: number;
  scrollOffset: SharedValue<number>;
  onDragOver(toIndex: number): void;
  onDrop(toIndex: number): void;
}

interface RowDrag {
  dragGesture: PanGesture;
  positionStyle: AnimatedStyle<ViewStyle>;
}

/** Positions a row at `displayedIndex`, or under the pointer while it is dragged. */
export function useRowDrag(options: RowDragOptions): RowDrag {
  const { index, displayedIndex, rowCount, rowHeight, scrollOffset, onDragOver, onDrop } = options;
  // Both are relative to the viewport, so the row stays under the pointer while the list scrolls.
  const startViewportY = useSharedValue(0);
  const viewportY = useSharedValue<number | null>(null);
  const targetIndex = useSharedValue(index);
  const maxY = (rowCount - 1) * rowHeight;
  const draggedY = useDerivedValue(() => {
    const y = viewportY.get();
    return y === null ? null : Math.max(0, Math.min(maxY, y + scrollOffset.get()));
  });

  useAnimatedReaction(
    () => {
      const y = draggedY.get();
      return y === null ? null : Math.round(y / rowHeight);
    },
    (toIndex) => {
      if (toIndex !== null && toIndex !== targetIndex.get()) {
        targetIndex.set(toIndex);
        scheduleOnRN(onDragOver, toIndex);
      }
    },
  );

  const dragGesture = Gesture.Pan()
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      targetIndex.set(index);
      startViewportY.set(index * rowHeight - scrollOffset.get());
    })
    .onUpdate(({ translationY }) => viewportY.set(startViewportY.get() + translationY))
    .onEnd((_event, didComplete) => {
      viewportY.set(null);
      scheduleOnRN(onDrop, didComplete ? targetIndex.get() : index);
    });

  const positionStyle = useAnimatedStyle<ViewStyle>(() => {
    const y = draggedY.get();
    return {
      zIndex: y === null ? 0 : 1,
      transform: [
        { translateY: y ?? withTiming(displayedIndex * rowHeight, TIMING) },
        { scale: withTiming(y === null ? 1 : DRAGGED_SCALE, TIMING) },
      ],
    };
  });

  return { dragGesture, positionStyle };
}
