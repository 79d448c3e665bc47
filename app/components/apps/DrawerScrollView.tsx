import { type ReactElement, type Ref, useMemo, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useCloseDrawerGesture } from '../../hooks/apps/useCloseDrawerGesture';

interface DrawerScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** The list's scroll view. A swipe down closes the Drawer if it starts while the list is at the top. */
export function DrawerScrollView({
  children,
  contentContainerStyle,
  onScroll,
  ...scrollViewProps
}: DrawerScrollViewProps): ReactElement {
  const [isAtTop, setIsAtTop] = useState(true);
  // By default a drag that leaves the list's bounds would stop scrolling, without a fling.
  const scrollGesture = useMemo(() => Gesture.Native().shouldCancelWhenOutside(false), []);
  // Android's scroll view takes every vertical drag, and cancels gestures that are not simultaneous.
  const closeGesture = useCloseDrawerGesture()
    .enabled(isAtTop)
    .simultaneousWithExternalGesture(scrollGesture);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsAtTop(event.nativeEvent.contentOffset.y < 1);
    onScroll?.(event);
  }

  return (
    <GestureDetector gesture={scrollGesture}>
      <ScrollView
        {...scrollViewProps}
        onScroll={handleScroll}
        contentContainerStyle={styles.content}
      >
        <GestureDetector gesture={closeGesture} touchAction="pan-down">
          <View collapsable={false} style={[styles.content, contentContainerStyle]}>
            {children}
          </View>
        </GestureDetector>
      </ScrollView>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
