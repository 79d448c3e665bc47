import { colord } from 'colord';
import fc from 'fast-check';
import { THEME_IDS } from '../domain/appearance/appearanceSettings';
import { getHomeAccent, getHomePalette } from './homePalette';
import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';

const anyColor = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

describe('getHomePalette', () => {
  it('is dark on a dark wallpaper in a light theme', () => {
    expect(getHomePalette('light', '#07111F').isDark).toBe(true);
  });

  it('is light on a light wallpaper in a dark theme', () => {
    expect(getHomePalette('oled', '#F0E8DC').isDark).toBe(false);
  });
});

describe('getHomeAccent', () => {
  it('keeps a legible accent exactly', () => {
    expect(getHomeAccent('#1A2B3C', LIGHT_PALETTE, '#F8F4EE')).toBe('#1A2B3C');
  });

  it('moves only the lightness of an illegible accent', () => {
    const accent = getHomeAccent('#0000FF', DARK_PALETTE, '#07111F');

    expect(colord(accent).toHsl()).toMatchObject({ h: 240, s: 100, l: 75 });
  });

  it('makes any accent legible on the cards and on any wallpaper', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...THEME_IDS),
        anyColor,
        anyColor,
        (themeId, pickedColor, wallpaperColor) => {
          const palette = getHomePalette(themeId, wallpaperColor);

          const accent = colord(getHomeAccent(pickedColor, palette, wallpaperColor));

          expect(accent.contrast(palette.colors.card)).toBeGreaterThanOrEqual(4.5);
          expect(accent.contrast(wallpaperColor)).toBeGreaterThanOrEqual(3);
        },
      ),
      { numRuns: 2000, seed: 1 },
    );
  });
});
