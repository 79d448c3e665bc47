import { useCallback, useEffect } from 'react';
import {
  type FrameInfo,
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { advanceLoopProgress, isFrameDue } from '../../../domain/wallpapers/animated/frameTiming';

/**
 * Returns the position in the wallpapers' animation loop, from 0 to 1. It advances on the UI thread
 * at most 30 times a second, and Skia redraws only when it does. While `isRunning` is false no frame
 * callback runs, and afterward the loop continues from where it stopped.
 */
export function useFrameClock(isRunning: boolean): SharedValue<number> {
  const loopProgress = useSharedValue(0);
  const msSinceLastFrame = useSharedValue(0);

  const handleVsync = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const elapsedMs = msSinceLastFrame.get() + (timeSincePreviousFrame ?? 0);
      if (!isFrameDue(elapsedMs)) {
        msSinceLastFrame.set(elapsedMs);
        return;
      }
      msSinceLastFrame.set(0);
      loopProgress.set(advanceLoopProgress(loopProgress.get(), elapsedMs));
    },
    [loopProgress, msSinceLastFrame],
  );
  const frameCallback = useFrameCallback(handleVsync, false);

  useEffect(() => frameCallback.setActive(isRunning), [frameCallback, isRunning]);

  return loopProgress;
}
