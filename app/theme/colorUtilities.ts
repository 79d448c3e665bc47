import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';

extend([a11yPlugin]);

const TINT_ALPHA = 0.15;
const TRACK_ALPHA = 0.12;
const MIN_TEXT_CONTRAST = 4.5;
const MAX_LIGHTNESS = 100;

export function applyAlpha(color: string, alpha: number): string {
  return colord(color).alpha(alpha).toRgbString();
}

/** Returns the translucent fill behind an icon or a label drawn in `color`. */
export function getTintColor(color: string): string {
  return applyAlpha(color, TINT_ALPHA);
}

/** Returns the unfilled part of a progress bar or ring beside text in `textColor`. */
export function getTrackColor(textColor: string): string {
  return applyAlpha(textColor, TRACK_ALPHA);
}

/** Returns true if white has more contrast on `color` than near-black does. */
export function isDarkColor(color: string): boolean {
  const background = colord(color);
  return (
    background.contrast(LIGHT_PALETTE.colors.onPrimary) >=
    background.contrast(DARK_PALETTE.colors.onPrimary)
  );
}

/** Returns white or near-black, whichever has more contrast on `backgroundColor`. */
export function getForegroundColor(backgroundColor: string): string {
  return (isDarkColor(backgroundColor) ? LIGHT_PALETTE : DARK_PALETTE).colors.onPrimary;
}

/** Returns `color`, with its lightness moved no more than `minContrast` on `backgroundColor` needs. */
export function ensureContrast(
  color: string,
  backgroundColor: string,
  minContrast: number,
): string {
  const background = colord(backgroundColor);
  if (background.contrast(color) >= minContrast) {
    return color;
  }
  const hsl = colord(color).toHsl();
  const step = isDarkColor(backgroundColor) ? 1 : -1;
  for (let lightness = hsl.l; lightness >= 0 && lightness <= MAX_LIGHTNESS; lightness += step) {
    const candidate = colord({ ...hsl, l: lightness }).toHex();
    if (background.contrast(candidate) >= minContrast) {
      return candidate.toUpperCase();
    }
  }
  return getForegroundColor(backgroundColor);
}

/** Makes `color` legible as text in `palette`, where `surface` is the fill with the least contrast. */
export function getLegibleColor(color: string, palette: Palette): string {
  return ensureContrast(color, palette.colors.surface, MIN_TEXT_CONTRAST);
}
