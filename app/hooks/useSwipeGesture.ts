import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { getSwipeDirection, type SwipeDirection } from '../domain/common/swipe';
import { useRuntime } from '../runtime/runtimeContext';

const ACTIVATION_DISTANCE = 16;

type SwipeHandlers = Partial<Record<SwipeDirection, () => void>>;

/** Returns a gesture that activates only in the directions of `handlers`, so lists still scroll. */
export function useSwipeGesture(handlers: SwipeHandlers): PanGesture {
  const { haptics } = useRuntime().services;

  function getActivationDistance(direction: SwipeDirection): number {
    return handlers[direction] ? ACTIVATION_DISTANCE : Number.MAX_SAFE_INTEGER;
  }

  return Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-getActivationDistance('left'), getActivationDistance('right')])
    .activeOffsetY([-getActivationDistance('up'), getActivationDistance('down')])
    .onEnd((event, didComplete) => {
      const direction = didComplete ? getSwipeDirection(event) : null;
      const handleSwipe = direction && handlers[direction];
      if (handleSwipe) {
        haptics.playLight();
        handleSwipe();
      }
    });
}
