import { colord } from 'colord';
import { THEME_IDS } from '../domain/appearance/appearanceSettings';
import { HABIT_COLOR_IDS } from '../domain/habits/habit';
import { ACCENT_SWATCHES } from './accentSwatches';
import { getForegroundColor } from './colorUtilities';
import { getHabitColor } from './habitColors';
import { getThemePalette } from './themeCatalog';

describe.each(THEME_IDS.filter((themeId) => themeId !== 'system'))('the %s theme', (themeId) => {
  const palette = getThemePalette(themeId, false);
  const { colors, isDark } = palette;

  function getLowestContrast(color) {
    const fills = [colors.background, colors.card, colors.surface];
    return Math.min(...fills.map((fill) => colord(fill).contrast(color)));
  }

  it.each(['text', 'secondaryText', 'accent', 'success', 'error'])('has %s at 4.5:1', (role) => {
    expect(getLowestContrast(colors[role])).toBeGreaterThanOrEqual(4.5);
  });

  it('has control outlines at 3:1', () => {
    expect(getLowestContrast(colors.outline)).toBeGreaterThanOrEqual(3);
  });

  it('has the label of a primary control at 4.5:1', () => {
    expect(colord(colors.primary).contrast(colors.onPrimary)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(HABIT_COLOR_IDS)('has the habit color %s at 4.5:1', (colorId) => {
    expect(getLowestContrast(getHabitColor(colorId, palette))).toBeGreaterThanOrEqual(4.5);
  });

  it.each(HABIT_COLOR_IDS)('has a label on the habit color %s at 4.5:1', (colorId) => {
    const fill = getHabitColor(colorId, palette);

    expect(colord(fill).contrast(getForegroundColor(fill))).toBeGreaterThanOrEqual(4.5);
  });

  it.each(ACCENT_SWATCHES)('has the swatch $name at 4.5:1', ({ light, dark }) => {
    expect(getLowestContrast(isDark ? dark : light)).toBeGreaterThanOrEqual(4.5);
  });
});

describe('getThemePalette', () => {
  it.each([
    ['system', false, '#F9FAFB'],
    ['system', true, '#09090B'],
    ['light', true, '#F9FAFB'],
    ['oled', false, '#000000'],
  ])('gives %s with isSystemDark %s the background %s', (themeId, isSystemDark, expectedColor) => {
    expect(getThemePalette(themeId, isSystemDark).colors.background).toBe(expectedColor);
  });
});
