import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';

extend([a11yPlugin]);

const TINT_ALPHA = 0.15;
const TRACK_ALPHA = 0.12;

export function applyAlpha(color: string, alpha: number): string {
  return colord(color).alpha(alpha).toRgbString();
}

/** Returns the translucent fill that sits behind an icon or a label drawn in `color`. */
export function getTintColor(color: string): string {
  return applyAlpha(color, TINT_ALPHA);
}

/** Returns the unfilled part of a progress bar or ring that sits beside text in `textColor`. */
export function getTrackColor(textColor: string): string {
  return applyAlpha(textColor, TRACK_ALPHA);
}

/** Returns white or near-black, whichever has more contrast on `backgroundColor`. */
export function getForegroundColor(backgroundColor: string): string {
  const lightColor = LIGHT_PALETTE.colors.onPrimary;
  const darkColor = DARK_PALETTE.colors.onPrimary;
  const background = colord(backgroundColor);
  return background.contrast(lightColor) >= background.contrast(darkColor) ? lightColor : darkColor;
}
