import type { ReactElement, ReactNode } from 'react';
import { useTheme } from '../../theme/theme';
import { AppText } from '../common/AppText';

interface ClockLineProps {
  /** Before the font's `sizeScale`. */
  fontSize: number;
  /** The height in the layout, which is the same in every font. Defaults to `fontSize`. */
  height?: number;
  weight?: 'regular' | 'strong';
  isCentered?: boolean;
  children: ReactNode;
}

/**
 * One line of a clock face. Android cuts a glyph at its text box, so the box has the height that
 * the font needs, and its margins bring it to `height`.
 */
export function ClockLine({
  fontSize,
  height = fontSize,
  weight = 'regular',
  isCentered,
  children,
}: ClockLineProps): ReactElement {
  const font = useTheme().fonts.display;
  const scaledSize = fontSize * font.sizeScale;
  const lineHeight = Math.ceil(scaledSize * font.minLineHeight);
  return (
    <AppText
      variant="clock"
      colorRole="accent"
      isCentered={isCentered}
      allowFontScaling={false}
      numberOfLines={1}
      style={{
        fontFamily: font[weight],
        fontSize: scaledSize,
        lineHeight,
        height: lineHeight,
        marginVertical: (height - lineHeight) / 2,
      }}
    >
      {children}
    </AppText>
  );
}
