import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useAnimatedProgress } from '../../hooks/useAnimatedProgress';
import { getTrackColor } from '../../theme/colorUtilities';
import { useTheme } from '../../theme/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1, drawn clockwise from the top. */
  fraction: number;
  size: number;
  strokeWidth: number;
  color: string;
  trackColor?: string;
  /** Centered inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  color,
  trackColor,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const progress = useAnimatedProgress(fraction);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
    // A round cap would draw a dot for an empty arc.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={trackColor ?? getTrackColor(colors.text)} />
          <AnimatedCircle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
