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
/** A touch that travels farther than this is a swipe, even if it returns to its origin. */
const MAX_TAP_DISTANCE = 20;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressableScaleProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPress' | 'onPressIn' | 'onPressMove' | 'onPressOut'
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
  const touchOrigin = useRef({ pageX: 0, pageY: 0 });
  const isSwipe = useRef(false);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePressIn({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    touchOrigin.current = { pageX, pageY };
    isSwipe.current = false;
    scale.set(withTiming(pressedScale, { duration: DURATIONS_MS.press }));
  }

  function handlePressMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const origin = touchOrigin.current;
    if (Math.hypot(pageX - origin.pageX, pageY - origin.pageY) > MAX_TAP_DISTANCE) {
      isSwipe.current = true;
    }
  }

  function handlePress({ nativeEvent }: GestureResponderEvent): void {
    // A keyboard or screen reader press has no coordinates, and no press-in that resets `isSwipe`.
    const isTouch = nativeEvent.pageX !== undefined;
    if (isTouch && isSwipe.current) {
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
      onPressMove={handlePressMove}
      onPressOut={() => scale.set(withSpring(1))}
      style={[pressableProps.disabled && styles.disabled, style, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
});
