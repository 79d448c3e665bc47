import { fireEvent, render, screen } from '@testing-library/react-native';
import { PressableScale } from './PressableScale';

const ORIGIN_EVENT = { nativeEvent: { pageX: 100, pageY: 100 } };

/** Renders a button, starts a touch on it and moves that by `distance`. Returns its `onPress`. */
function renderDraggedButton(distance) {
  const handlePress = jest.fn();
  render(<PressableScale onPress={handlePress} />);
  const button = screen.getByRole('button');
  fireEvent(button, 'pressIn', ORIGIN_EVENT);
  fireEvent(button, 'pressMove', { nativeEvent: { pageX: 100 + distance, pageY: 100 } });
  return handlePress;
}

describe('PressableScale', () => {
  it.each([
    { distance: 20, expectedCount: 1 },
    { distance: 21, expectedCount: 0 },
  ])(
    'calls onPress $expectedCount times for a touch that travels $distance dp and returns',
    ({ distance, expectedCount }) => {
      const handlePress = renderDraggedButton(distance);

      fireEvent.press(screen.getByRole('button'), ORIGIN_EVENT);

      expect(handlePress).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('accepts a screen reader press after a canceled swipe', () => {
    const handlePress = renderDraggedButton(80);

    fireEvent.press(screen.getByRole('button'), { nativeEvent: {} });

    expect(handlePress).toHaveBeenCalledTimes(1);
  });
});
