import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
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
  onDragOver(toIndex: number): void;
  onDrop(toIndex: number): void;
}

interface RowDrag {
  dragGesture: PanGesture;
  positionStyle: AnimatedStyle<ViewStyle>;
}

/** Positions a row at `displayedIndex`, or under the pointer while it is dragged. */
export function useRowDrag(options: RowDragOptions): RowDrag {
  const { index, displayedIndex, rowCount, rowHeight, onDragOver, onDrop } = options;
  const draggedY = useSharedValue<number | null>(null);
  const targetIndex = useSharedValue(index);

  const dragGesture = Gesture.Pan()
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => targetIndex.set(index))
    .onUpdate(({ translationY }) => {
      const y = Math.max(0, Math.min((rowCount - 1) * rowHeight, index * rowHeight + translationY));
      const toIndex = Math.round(y / rowHeight);
      draggedY.set(y);
      if (toIndex !== targetIndex.get()) {
        targetIndex.set(toIndex);
        scheduleOnRN(onDragOver, toIndex);
      }
    })
    .onEnd((_event, didComplete) => {
      draggedY.set(null);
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
