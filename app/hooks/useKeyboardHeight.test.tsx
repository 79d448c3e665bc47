import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useKeyboardHeight } from './useKeyboardHeight';

function emitKeyboardEvent(eventName, height) {
  act(() => DeviceEventEmitter.emit(eventName, { height }));
}

describe('useKeyboardHeight', () => {
  // The library's Jest mock discards its listeners.
  beforeEach(() => {
    KeyboardEvents.addListener.mockImplementation((eventName, listener) =>
      DeviceEventEmitter.addListener(eventName, listener),
    );
  });

  it('returns the full height as soon as the keyboard starts to open', () => {
    const { result } = renderHook(useKeyboardHeight);

    emitKeyboardEvent('keyboardWillShow', 280);

    expect(result.current).toBe(280);
  });

  it.each(['keyboardWillHide', 'keyboardDidHide'])('returns 0 after %s', (eventName) => {
    const { result } = renderHook(useKeyboardHeight);
    emitKeyboardEvent('keyboardWillShow', 280);

    emitKeyboardEvent(eventName, 0);

    expect(result.current).toBe(0);
  });
});
