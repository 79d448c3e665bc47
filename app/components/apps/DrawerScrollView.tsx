import { type ReactElement, type Ref, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  type ScrollViewProps,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useCloseDrawerGesture } from '../../hooks/apps/useCloseDrawerGesture';

interface DrawerScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** The list's scroll view. A swipe down closes the Drawer if it starts while the list is at the top. */
export function DrawerScrollView({
  onScroll,
  ...scrollViewProps
}: DrawerScrollViewProps): ReactElement {
  const [isAtTop, setIsAtTop] = useState(true);
  const closeGesture = useCloseDrawerGesture().enabled(isAtTop);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsAtTop(event.nativeEvent.contentOffset.y < 1);
    onScroll?.(event);
  }

  return (
    // Android's scroll view takes every vertical drag, and cancels gestures that are not simultaneous.
    <GestureDetector
      gesture={Gesture.Simultaneous(Gesture.Native(), closeGesture)}
      touchAction={isAtTop ? 'pan-down' : 'pan-y'}
    >
      <ScrollView {...scrollViewProps} onScroll={handleScroll} />
    </GestureDetector>
  );
}
