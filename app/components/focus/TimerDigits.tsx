import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';

/** Proportions of the dial's diameter. */
const FONT_SIZE_RATIO = 0.25;
const LONG_TEXT_FONT_SIZE_RATIO = 0.21;
const LINE_HEIGHT_RATIO = 0.28;

const LONG_TEXT_LENGTH = '120:00'.length;
/** Its width is between the average and that of "00", so both look centered. */
const PLACEHOLDER_SECONDS = '50';

interface TimerDigitsProps {
  /** Minutes and seconds, such as "17:32". */
  text: string;
  dialSize: number;
}

/**
 * Most selectable fonts have no tabular digits, so a centered text would shift on every tick.
 * Instead `text` is left-aligned in a cell that an invisible text with constant seconds sizes.
 */
export function TimerDigits({ text, dialSize }: TimerDigitsProps): ReactElement {
  const { sizeScale } = useTheme().fonts.display;
  const sizeRatio = text.length < LONG_TEXT_LENGTH ? FONT_SIZE_RATIO : LONG_TEXT_FONT_SIZE_RATIO;
  const textStyle = {
    fontSize: Math.round(dialSize * sizeRatio * sizeScale),
    lineHeight: Math.round(dialSize * LINE_HEIGHT_RATIO),
    // Android clips a slanted glyph at the edge of its text box.
    paddingHorizontal: SPACING.xs,
  };

  return (
    <View accessible role="timer" aria-label={`${text} left`}>
      <AppText
        aria-hidden
        variant="clock"
        allowFontScaling={false}
        style={[textStyle, styles.placeholder]}
      >
        {text.replace(/\d\d$/, PLACEHOLDER_SECONDS)}
      </AppText>
      <AppText variant="clock" allowFontScaling={false} style={[textStyle, styles.digits]}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { opacity: 0 },
  // The overhang holds seconds that are wider than the placeholder's.
  digits: { position: 'absolute', left: 0, right: -SPACING.xxl },
});
