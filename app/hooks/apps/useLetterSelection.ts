import { useState } from 'react';
import { type AccessibilityActionEvent, Keyboard } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clampToRange } from '../../domain/common/integerRange';
import { useRuntime } from '../../runtime/runtimeContext';

interface LetterSelection {
  selectedIndex: number;
  isScrubbing: boolean;
  scrubGesture: PanGesture;
  handleAccessibilityAction(event: AccessibilityActionEvent): void;
}

/** Selects from a column of `letters`, each `letterHeight` high, by tap, drag or screen reader. */
export function useLetterSelection(
  letters: string[],
  letterHeight: number,
  onSelect: (letter: string) => void,
): LetterSelection {
  const { haptics } = useRuntime().services;
  const [selectedLetter, setSelectedLetter] = useState('');
  const [isScrubbing, setIsScrubbing] = useState(false);
  const selectedIndex = Math.max(0, letters.indexOf(selectedLetter));

  function selectIndex(index: number): void {
    const letter = letters[clampToRange(index, { min: 0, max: letters.length - 1 })];
    if (letter === undefined || (isScrubbing && letter === selectedLetter)) {
      return;
    }
    haptics.playLight();
    setSelectedLetter(letter);
    onSelect(letter);
  }

  function handleTouch({ y }: { y: number }): void {
    setIsScrubbing(true);
    selectIndex(Math.floor(y / letterHeight));
  }

  // Closing the keyboard resizes the index, so it waits until the touch ends.
  function handleTouchEnd(): void {
    setIsScrubbing(false);
    Keyboard.dismiss();
  }

  return {
    selectedIndex,
    isScrubbing,
    scrubGesture: Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(handleTouch)
      .onUpdate(handleTouch)
      .onFinalize(handleTouchEnd),
    handleAccessibilityAction: ({ nativeEvent }) =>
      selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)),
  };
}
