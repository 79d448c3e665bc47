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

const ACTIVATION_DISTANCE = 20;
/** A drag that first travels this far up, down or right belongs to the list or the screen. */
const FAILURE_DISTANCE = 10;
const DELETE_DISTANCE = 96;
const MIN_AXIS_RATIO = 2;

interface SwipeToDelete {
  gesture: PanGesture;
  contentStyle: AnimatedStyle<ViewStyle>;
  backgroundStyle: AnimatedStyle<ViewStyle>;
}

/** The row follows a leftward drag, and `onDelete` runs if it is released far enough left. */
export function useSwipeToDelete(taskId: string, onDelete: () => void): SwipeToDelete {
  const offset = useSharedValue(0);
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.abs(offset.get()) / DELETE_DISTANCE),
  }));

  function deleteRow(): void {
    onDelete();
    // The list reuses this row's view for another task.
    offset.set(0);
  }

  const gesture = Gesture.Pan()
    .withTestId(`delete-task-${taskId}`)
    .maxPointers(1)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(FAILURE_DISTANCE)
    .failOffsetY([-FAILURE_DISTANCE, FAILURE_DISTANCE])
    .onUpdate((event) => offset.set(Math.min(0, event.translationX)))
    .onEnd(({ translationX, translationY }, didComplete) => {
      const minDistance = Math.max(DELETE_DISTANCE, Math.abs(translationY) * MIN_AXIS_RATIO);
      if (didComplete && -translationX >= minDistance) {
        scheduleOnRN(deleteRow);
      } else {
        offset.set(withTiming(0, { duration: DURATIONS_MS.entrance }));
      }
    });

  return { gesture, contentStyle, backgroundStyle };
}
