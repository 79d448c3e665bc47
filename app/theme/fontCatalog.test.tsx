import fs from 'node:fs';
import { FONT_CATALOG } from './fontCatalog';
import { getTextStyle, getThemeFonts } from './typography';

const UNITS_PER_EM = 200;

/** Measures, in the bundled file, the lowest line height in em that cuts no glyph of `text`. */
function measureLineHeight(font, weight, text) {
  const { CanvasKit } = globalThis;
  const family = font[weight];
  const packageName = font.name.toLowerCase().replaceAll(' ', '-');
  const filePath = require.resolve(
    `@expo-google-fonts/${packageName}/${family.split('_')[1]}/${family}.ttf`,
  );
  const typeface = CanvasKit.Typeface.MakeTypefaceFromData(fs.readFileSync(filePath));
  const skiaFont = new CanvasKit.Font(typeface, UNITS_PER_EM);
  const { ascent, descent } = skiaFont.getMetrics();
  const lineCenter = (ascent + descent) / 2;
  // The bounds are left, top, right and bottom of each glyph in turn.
  const verticalEdges = skiaFont
    .getGlyphBounds(skiaFont.getGlyphIDs(text))
    .filter((_, index) => index % 2 === 1);
  return (2 * Math.max(...verticalEdges.map((edge) => Math.abs(edge - lineCenter)))) / UNITS_PER_EM;
}

describe('FONT_CATALOG', () => {
  it('has 16 fonts', () => {
    expect(Object.keys(FONT_CATALOG)).toHaveLength(16);
  });
});

describe.each(Object.values(FONT_CATALOG))('$name', (font) => {
  it.each(['regular', 'strong'])(
    'fits its %s accents and descenders in minLineHeight',
    (weight) => {
      expect(measureLineHeight(font, weight, 'ÉÅfhgjpqy0123456789')).toBeLessThanOrEqual(
        font.minLineHeight,
      );
    },
  );

  it('fits its digits in the line of a hero figure', () => {
    const { fontSize, lineHeight } = getTextStyle('hero', getThemeFonts(font));

    expect(measureLineHeight(font, 'strong', '0123456789') * fontSize).toBeLessThanOrEqual(
      lineHeight,
    );
  });
});
