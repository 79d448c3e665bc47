import { colord } from 'colord';
import type { AppearanceSettings } from './appearanceSettings';

const HEX_COLOR_PATTERN = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i;

/** Returns `text` as `#RRGGBB`, or null unless it is 3 or 6 hex digits after an optional `#`. */
export function parseHexColor(text: string): string | null {
  const digits = HEX_COLOR_PATTERN.exec(text.trim())?.[1];
  return digits === undefined ? null : colord(`#${digits}`).toHex().toUpperCase();
}

/** Returns the accent before any contrast adjustment; null stands for the theme's own. */
export function getRequestedAccent(
  { autoTheme, accentColor }: Pick<AppearanceSettings, 'autoTheme' | 'accentColor'>,
  dominantColor: string | null,
): string | null {
  return autoTheme ? (dominantColor ?? accentColor) : accentColor;
}
