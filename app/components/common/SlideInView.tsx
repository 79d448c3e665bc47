import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DURATIONS_MS } from '../../theme/tokens';

interface SlideInViewProps extends ViewProps {
  distance: number;
}

/** Fades in and slides up by `distance` when it mounts. It accepts input from the first frame. */
export function SlideInView({ distance, style, ...viewProps }: SlideInViewProps): ReactElement {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));

  useEffect(() => {
    progress.set(
      withTiming(1, { duration: DURATIONS_MS.entrance, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress]);

  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
