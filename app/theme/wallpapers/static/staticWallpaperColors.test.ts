import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import * as curatedPalettes from '../../curatedPalettes';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../palettes';
import { COAST_COLORS, DUNES_COLORS, LAKE_COLORS, PINES_COLORS } from './landscapeColors';
import { CONTOURS_COLORS, GINKGO_COLORS, SILK_COLORS } from './patternColors';
import { getStaticWallpaperColors } from './staticWallpaperColors';

extend([a11yPlugin]);

describe.each([
  ['lake', LAKE_COLORS],
  ['dunes', DUNES_COLORS],
  ['pines', PINES_COLORS],
  ['coast', COAST_COLORS],
  ['ginkgo', GINKGO_COLORS],
  ['contours', CONTOURS_COLORS],
  ['silk', SILK_COLORS],
])('the %s scene', (_id, colorsByVariant) => {
  it.each(Object.entries({ LIGHT_PALETTE, DARK_PALETTE, ...curatedPalettes }))(
    'has no color below 3:1 against the text of %s',
    (_name, { isDark, colors }) => {
      const sceneColors = Object.values(colorsByVariant[isDark ? 'dark' : 'light']).flat(2);

      const lowContrastColors = sceneColors.filter(
        (color) => colord(color).contrast(colors.text) < 3,
      );

      expect(lowContrastColors).toEqual([]);
    },
  );
});

describe('getStaticWallpaperColors', () => {
  it.each([
    ['light', LIGHT_PALETTE, { dominantColor: '#2F6B55', backgroundColor: '#E6EDE3' }],
    ['dark', DARK_PALETTE, { dominantColor: '#7CCBB5', backgroundColor: '#0D2022' }],
  ])('returns the variant for a %s palette', (_variant, palette, expected) => {
    expect(getStaticWallpaperColors('pines', palette)).toEqual(expected);
  });

  it("gives plain the palette's background and no dominant color", () => {
    expect(getStaticWallpaperColors('plain', DARK_PALETTE)).toEqual({
      dominantColor: null,
      backgroundColor: '#09090B',
    });
  });
});
