import { Fragment, type PropsWithChildren, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useOpenCustomize } from '../../hooks/home/useOpenCustomize';

/** Wraps controls that have no long-press of their own, since they take the touch from Home's. */
export function CustomizeGestureArea({ children }: PropsWithChildren): ReactElement {
  const openCustomize = useOpenCustomize();
  // A new key discards the press that a control has begun, so the release triggers nothing.
  const [controlsKey, setControlsKey] = useState(0);

  function handleLongPress(): void {
    setControlsKey(controlsKey + 1);
    openCustomize();
  }

  return (
    <GestureDetector gesture={Gesture.LongPress().runOnJS(true).onStart(handleLongPress)}>
      <View collapsable={false}>
        <Fragment key={controlsKey}>{children}</Fragment>
      </View>
    </GestureDetector>
  );
}
