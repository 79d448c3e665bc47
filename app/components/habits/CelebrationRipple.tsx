import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { RADII } from '../../theme/tokens';

const START_OPACITY = 0.45;
const SCALE_INCREASE = 0.7;

interface CelebrationRippleProps {
  progress: SharedValue<number>;
  color: string;
}

/** A circle that grows out of its parent and has faded once `progress` is 1. */
export function CelebrationRipple({ progress, color }: CelebrationRippleProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: START_OPACITY * (1 - progress.get()),
    transform: [{ scale: 1 + SCALE_INCREASE * progress.get() }],
  }));
  return <Animated.View style={[styles.ripple, { backgroundColor: color }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  ripple: { position: 'absolute', inset: 0, borderRadius: RADII.full, pointerEvents: 'none' },
});
