import { type ReactElement, type ReactNode, useRef } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { DISABLED_OPACITY, DURATIONS_MS } from '../../theme/tokens';

const DEFAULT_PRESSED_SCALE = 0.97;
/** A touch that travels farther than this is a swipe, even if it ends on the same control. */
const MAX_TAP_DISTANCE = 20;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressableScaleProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  pressedScale?: number;
  onPress(): void;
}

/** The base of every control: a button, unless `role` says otherwise, that shrinks while pressed. */
export function PressableScale({
  style,
  pressedScale = DEFAULT_PRESSED_SCALE,
  onPress,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const scale = useSharedValue(1);
  const touchOrigin = useRef<{ pageX: number; pageY: number } | null>(null);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePressIn({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    touchOrigin.current = { pageX, pageY };
    scale.set(withTiming(pressedScale, { duration: DURATIONS_MS.press }));
  }

  function handlePress({ nativeEvent }: GestureResponderEvent): void {
    const origin = touchOrigin.current ?? nativeEvent;
    touchOrigin.current = null;
    const distance = Math.hypot(nativeEvent.pageX - origin.pageX, nativeEvent.pageY - origin.pageY);
    // Keyboard and screen reader presses have no coordinates; their NaN distance passes.
    if (distance > MAX_TAP_DISTANCE) {
      return;
    }
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      onPressIn={handlePressIn}
      onPressOut={() => scale.set(withSpring(1))}
      style={[pressableProps.disabled && styles.disabled, style, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
});
