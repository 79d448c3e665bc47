export type SwipeDirection = 'up' | 'down' | 'left' | 'right';

/** Distances are in dp and velocities in dp per second. */
interface DragMetrics {
  translationX: number;
  translationY: number;
  velocityX: number;
  velocityY: number;
}

const MIN_SWIPE_DISTANCE = 56;
/** A drag is extrapolated by this long, so a short, fast one also counts. */
const PROJECTION_SECONDS = 0.1;
const MIN_AXIS_RATIO = 1.5;

/** Returns the direction of a finished drag, or null if it is short or diagonal. */
export function getSwipeDirection(drag: DragMetrics): SwipeDirection | null {
  const distanceX = drag.translationX + drag.velocityX * PROJECTION_SECONDS;
  const distanceY = drag.translationY + drag.velocityY * PROJECTION_SECONDS;
  if (Math.abs(distanceX) >= Math.max(MIN_SWIPE_DISTANCE, Math.abs(distanceY) * MIN_AXIS_RATIO)) {
    return distanceX < 0 ? 'left' : 'right';
  }
  if (Math.abs(distanceY) >= Math.max(MIN_SWIPE_DISTANCE, Math.abs(distanceX) * MIN_AXIS_RATIO)) {
    return distanceY < 0 ? 'up' : 'down';
  }
  return null;
}
