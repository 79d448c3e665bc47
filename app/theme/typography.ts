import { BODY_FONT, type Font } from './fontCatalog';

/** `digits` and `display` use the selected font. Digits have no accents, so their lines stay tight. */
const TEXT_VARIANTS = {
  clock: { kind: 'digits', weight: 'regular', fontSize: 84, lineHeight: 94 },
  hero: { kind: 'digits', weight: 'strong', fontSize: 56, lineHeight: 62 },
  figure: { kind: 'display', weight: 'strong', fontSize: 40, lineHeight: 48 },
  headline: { kind: 'display', weight: 'strong', fontSize: 32, lineHeight: 38 },
  title: { kind: 'display', weight: 'strong', fontSize: 26, lineHeight: 32 },
  appName: { kind: 'display', weight: 'regular', fontSize: 24, lineHeight: 32 },
  section: { kind: 'display', weight: 'strong', fontSize: 20, lineHeight: 26 },
  fontSample: { kind: 'display', weight: 'strong', fontSize: 16, lineHeight: 26 },
  large: { kind: 'body', weight: 'regular', fontSize: 18, lineHeight: 24 },
  body: { kind: 'body', weight: 'regular', fontSize: 16, lineHeight: 24 },
  bodyStrong: { kind: 'body', weight: 'strong', fontSize: 16, lineHeight: 24 },
  small: { kind: 'body', weight: 'regular', fontSize: 14, lineHeight: 20 },
  smallStrong: { kind: 'body', weight: 'strong', fontSize: 14, lineHeight: 20 },
  caption: { kind: 'body', weight: 'regular', fontSize: 12, lineHeight: 16 },
  captionStrong: { kind: 'body', weight: 'strong', fontSize: 12, lineHeight: 16 },
} as const;

/** A larger headline breaks inside its words, and pushes its text off a 360x640 screen. */
export const MAX_HEADLINE_SCALE = 1.15;

export type TextVariant = keyof typeof TEXT_VARIANTS;

interface TextMetrics {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  fontVariant?: ['lining-nums'];
}

export interface ThemeFonts {
  display: Font;
  body: Font;
}

export function getThemeFonts(displayFont: Font): ThemeFonts {
  return {
    display: displayFont,
    body: displayFont.category === 'lowVision' ? displayFont : BODY_FONT,
  };
}

export function getTextStyle(variant: TextVariant, { display, body }: ThemeFonts): TextMetrics {
  const { kind, weight, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  if (kind === 'body') {
    return { fontFamily: body[weight], fontSize, lineHeight };
  }
  const scaledSize = Math.round(fontSize * display.sizeScale);
  const glyphHeight = Math.ceil(scaledSize * display.minLineHeight);
  return {
    fontFamily: display[weight],
    fontSize: scaledSize,
    lineHeight: kind === 'digits' ? lineHeight : Math.max(lineHeight, glyphHeight),
    // Some serifs default to old-style digits, which rise and fall like lowercase letters.
    fontVariant: ['lining-nums'],
  };
}
