import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../../theme/palettes';
import { useTheme } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { ProgressRing } from '../common/ProgressRing';

/** Proportions of the dial's diameter. */
export const DIAL_STROKE_RATIO = 0.034;
const FONT_SIZE_RATIO = 0.225;
/** Proportions of the font size. */
const DIGIT_WIDTH_RATIO = 0.63;
const COLON_WIDTH_RATIO = 0.26;
const LINE_HEIGHT_RATIO = 1.15;

/** Keeps a text inside the ring. */
export const DIAL_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 } as const;

export interface DialAppearance {
  /** The diameter. The digits scale with it, and not with the system font size. */
  size: number;
  /** Shown above the digits, in the ring's color. */
  title?: string;
  /** Shown below the digits. */
  caption?: string;
  colorRole?: ColorRole;
}

interface TimerDialProps extends DialAppearance {
  text: string;
  fraction: number;
}

/** A ring around a time. Each digit has a cell of fixed width, so that none shifts as time passes. */
export function TimerDial({
  size,
  title,
  caption,
  colorRole = 'accent',
  text,
  fraction,
}: TimerDialProps): ReactElement {
  const color = useTheme().colors[colorRole];
  const fontSize = Math.round(size * FONT_SIZE_RATIO);
  // Android clips a glyph to its text box, so the box is wider than the cell that centers it.
  const glyphStyle = { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO, width: fontSize };

  function getCellWidth(character: string): number {
    return fontSize * (character === ':' ? COLON_WIDTH_RATIO : DIGIT_WIDTH_RATIO);
  }

  return (
    <ProgressRing
      fraction={fraction}
      size={size}
      strokeWidth={size * DIAL_STROKE_RATIO}
      color={color}
    >
      {title !== undefined && (
        <AppText {...DIAL_TEXT_PROPS} aria-live="polite" variant="bodyStrong" colorRole={colorRole}>
          {title}
        </AppText>
      )}
      <View accessible role="timer" aria-label={`${text} left`} style={styles.digits}>
        {[...text].map((character, index) => (
          <View key={index} style={[styles.cell, { width: getCellWidth(character) }]}>
            <AppText isCentered variant="clock" allowFontScaling={false} style={glyphStyle}>
              {character}
            </AppText>
          </View>
        ))}
      </View>
      {caption !== undefined && (
        <AppText {...DIAL_TEXT_PROPS} variant="small" colorRole="secondaryText">
          {caption}
        </AppText>
      )}
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  digits: { flexDirection: 'row' },
  cell: { alignItems: 'center' },
});
