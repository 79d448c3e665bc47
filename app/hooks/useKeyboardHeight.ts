import { useEffect, useState } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** A modal that opens or closes over the keyboard emits only `keyboardDidHide`. */
const HEIGHT_EVENTS = ['keyboardWillShow', 'keyboardWillHide', 'keyboardDidHide'] as const;

/**
 * Returns the keyboard's target height, which includes the bottom inset; 0 while it is closed.
 *
 * The value is not animated. Android's scroll view follows its focused input through a resize only
 * if the input was visible before it, so it can lose the input when it shrinks on every frame.
 */
export function useKeyboardHeight(): number {
  const [keyboardHeight, setKeyboardHeight] = useState(0);

  useEffect(() => {
    const subscriptions = HEIGHT_EVENTS.map((eventName) =>
      KeyboardEvents.addListener(eventName, ({ height }) => setKeyboardHeight(height)),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return keyboardHeight;
}
