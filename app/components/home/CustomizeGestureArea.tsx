import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useOpenCustomize } from '../../hooks/home/useOpenCustomize';

/** Wraps controls that have no long-press of their own, since they take the touch from Home's. */
export function CustomizeGestureArea({ children }: PropsWithChildren): ReactElement {
  const openCustomize = useOpenCustomize();
  return (
    <GestureDetector gesture={Gesture.LongPress().runOnJS(true).onStart(openCustomize)}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
