import { useEffect, useRef } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { DURATIONS_MS } from '../../../theme/tokens';

const PEAK_SCALE = 1.07;

/** Returns a style that scales up and back once, when `isDone` changes to true. */
export function useCompletionAnimation(isDone: boolean): AnimatedStyle<ViewStyle> {
  const scale = useSharedValue(1);
  const wasDone = useRef(isDone);

  useEffect(() => {
    if (isDone && !wasDone.current) {
      scale.set(
        withSequence(withTiming(PEAK_SCALE, { duration: DURATIONS_MS.progress }), withSpring(1)),
      );
    }
    wasDone.current = isDone;
  }, [isDone, scale]);

  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}
