import { colord } from 'colord';
import { ACCENT_SWATCHES, resolveSwatchShade } from './accentSwatches';

describe('ACCENT_SWATCHES', () => {
  it.each(ACCENT_SWATCHES)('varies only the lightness of $name', ({ light, dark }) => {
    const { h, s } = colord(light).toHsl();

    expect(colord(dark).toHsl()).toMatchObject({ h, s });
  });
});

describe('resolveSwatchShade', () => {
  it.each([
    ['#181818', true, '#FAFAFA'],
    ['#FAFAFA', false, '#181818'],
    ['#FAFAFA', true, '#FAFAFA'],
    ['#1A2B3C', true, '#1A2B3C'],
  ])('resolves %s with isDark %s to %s', (color, isDark, expectedColor) => {
    expect(resolveSwatchShade(color, isDark)).toBe(expectedColor);
  });
});
