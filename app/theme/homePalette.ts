import type { ThemeId } from '../domain/appearance/appearanceSettings';
import { ensureContrast, getLegibleColor, isDarkColor } from './colorUtilities';
import type { Palette } from './palettes';
import { THEME_CATALOG } from './themeCatalog';

const MIN_LARGE_TEXT_CONTRAST = 3;

/** Returns the theme's light or dark palette, whichever has legible text on `wallpaperColor`. */
export function getHomePalette(themeId: ThemeId, wallpaperColor: string): Palette {
  const { light, dark } = THEME_CATALOG[themeId];
  return isDarkColor(wallpaperColor) ? dark : light;
}

/** Returns the one accent that is legible both on the widgets and, as the clock, on the wallpaper. */
export function getHomeAccent(accent: string, palette: Palette, wallpaperColor: string): string {
  return ensureContrast(getLegibleColor(accent, palette), wallpaperColor, MIN_LARGE_TEXT_CONTRAST);
}
