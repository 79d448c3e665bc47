import { MS_PER_HOUR, MS_PER_SECOND } from '../../time/timeOfDay';

const MAX_FRAMES_PER_SECOND = 30;
/** Rounded down, so that jitter in a vsync timestamp does not postpone a frame to the next vsync. */
const MIN_FRAME_INTERVAL_MS = Math.floor(MS_PER_SECOND / MAX_FRAMES_PER_SECOND);

/**
 * Every motion repeats seamlessly after this duration. A shader receives only the position within
 * the loop, so its 32-bit floats are as precise after a week as in the first minute.
 */
export const LOOP_DURATION_MS = MS_PER_HOUR;

export function isFrameDue(msSinceLastFrame: number): boolean {
  'worklet';
  return msSinceLastFrame >= MIN_FRAME_INTERVAL_MS;
}

/** Returns `loopProgress`, in [0, 1), after a further `elapsedMs`. */
export function advanceLoopProgress(loopProgress: number, elapsedMs: number): number {
  'worklet';
  return (loopProgress + elapsedMs / LOOP_DURATION_MS) % 1;
}
