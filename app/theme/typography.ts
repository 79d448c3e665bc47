import type { FontFamilies } from './fonts';

const TEXT_VARIANTS = {
  clock: { family: 'display', fontSize: 84, lineHeight: 88 },
  hero: { family: 'displayStrong', fontSize: 56, lineHeight: 62 },
  figure: { family: 'displayStrong', fontSize: 40, lineHeight: 48 },
  headline: { family: 'displayStrong', fontSize: 32, lineHeight: 38 },
  title: { family: 'displayStrong', fontSize: 26, lineHeight: 32 },
  appName: { family: 'display', fontSize: 24, lineHeight: 32 },
  section: { family: 'displayStrong', fontSize: 20, lineHeight: 26 },
  large: { family: 'body', fontSize: 18, lineHeight: 24 },
  body: { family: 'body', fontSize: 16, lineHeight: 24 },
  bodyStrong: { family: 'bodyStrong', fontSize: 16, lineHeight: 24 },
  small: { family: 'body', fontSize: 14, lineHeight: 20 },
  smallStrong: { family: 'bodyStrong', fontSize: 14, lineHeight: 20 },
  caption: { family: 'body', fontSize: 12, lineHeight: 16 },
  captionStrong: { family: 'bodyStrong', fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

interface TextMetrics {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

export function getTextStyle(variant: TextVariant, fonts: FontFamilies): TextMetrics {
  const { family, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return { fontFamily: fonts[family], fontSize, lineHeight };
}
