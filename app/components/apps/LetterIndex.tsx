import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useLetterSelection } from '../../hooks/apps/useLetterSelection';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';

const MAX_LETTER_HEIGHT = 26;
const LABEL_HEIGHT = 16;
const BUBBLE_SIZE = 56;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LetterIndexProps {
  letters: string[];
  onSelect(letter: string): void;
}

/** The column of section letters at the Drawer's edge. */
export function LetterIndex({ letters, onSelect }: LetterIndexProps): ReactElement {
  const styles = useStyles();
  const [size, handleLayout] = useMeasuredSize();
  const letterHeight = Math.min(MAX_LETTER_HEIGHT, (size?.height ?? Infinity) / letters.length);
  // Above the keyboard only every second or third label may fit; a drag still reaches each letter.
  const labelInterval = Math.ceil(LABEL_HEIGHT / letterHeight);
  const { selectedIndex, isScrubbing, scrubGesture, handleAccessibilityAction } =
    useLetterSelection(letters, letterHeight, onSelect);

  function getCenteredTop(letterIndex: number, height: number): number {
    return letterIndex * letterHeight + (letterHeight - height) / 2;
  }

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <GestureDetector gesture={scrubGesture}>
        <View
          accessible
          role="slider"
          aria-label="Jump to letter"
          aria-valuemin={0}
          aria-valuemax={letters.length - 1}
          aria-valuenow={selectedIndex}
          aria-valuetext={letters[selectedIndex]}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          style={{ height: letters.length * letterHeight }}
        >
          {letters.map(
            (letter, index) =>
              index % labelInterval === 0 && (
                <AppText
                  key={letter}
                  isCentered
                  variant="captionStrong"
                  colorRole={isScrubbing && index === selectedIndex ? 'accent' : 'secondaryText'}
                  allowFontScaling={false}
                  style={[styles.label, { top: getCenteredTop(index, LABEL_HEIGHT) }]}
                >
                  {letter}
                </AppText>
              ),
          )}
          {isScrubbing && (
            <View style={[styles.bubble, { top: getCenteredTop(selectedIndex, BUBBLE_SIZE) }]}>
              <AppText variant="title" colorRole="onPrimary" allowFontScaling={false}>
                {letters[selectedIndex]}
              </AppText>
            </View>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    top: SPACING.sm,
    right: 0,
    bottom: SPACING.sm,
    width: SIZES.touchTarget,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  label: { position: 'absolute', left: SPACING.md, right: 0 },
  bubble: {
    position: 'absolute',
    right: SIZES.touchTarget + SPACING.lg,
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.primary,
  },
}));
