import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { DURATIONS_MS } from '../theme/tokens';

/** Returns a shared value that starts at `fraction`, clamped to 0-1, and animates to each change. */
export function useAnimatedProgress(fraction: number): SharedValue<number> {
  const clampedFraction = Math.min(1, Math.max(0, fraction));
  const progress = useSharedValue(clampedFraction);

  useEffect(() => {
    progress.set(withTiming(clampedFraction, { duration: DURATIONS_MS.progress }));
  }, [progress, clampedFraction]);

  return progress;
}
