import type { ThemeId } from '../domain/appearance/appearanceSettings';
import {
  BLUSH_PALETTE,
  EMBER_PALETTE,
  FJORD_PALETTE,
  MIST_PALETTE,
  OLED_PALETTE,
  PINE_PALETTE,
  PLUM_PALETTE,
  SAGE_PALETTE,
  SAND_PALETTE,
} from './curatedPalettes';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';

/** Every theme has both palettes, because Home takes the one that suits its wallpaper. */
interface ThemeDefinition {
  name: string;
  /** The palette of every other screen. */
  mode: 'light' | 'dark' | 'system';
  light: Palette;
  dark: Palette;
}

export const THEME_CATALOG: Record<ThemeId, ThemeDefinition> = {
  system: { name: 'System', mode: 'system', light: LIGHT_PALETTE, dark: DARK_PALETTE },
  light: { name: 'Paper', mode: 'light', light: LIGHT_PALETTE, dark: DARK_PALETTE },
  dark: { name: 'Ink', mode: 'dark', light: LIGHT_PALETTE, dark: DARK_PALETTE },
  oled: { name: 'Black', mode: 'dark', light: LIGHT_PALETTE, dark: OLED_PALETTE },
  sand: { name: 'Sand', mode: 'light', light: SAND_PALETTE, dark: EMBER_PALETTE },
  sage: { name: 'Sage', mode: 'light', light: SAGE_PALETTE, dark: PINE_PALETTE },
  mist: { name: 'Mist', mode: 'light', light: MIST_PALETTE, dark: FJORD_PALETTE },
  blush: { name: 'Blush', mode: 'light', light: BLUSH_PALETTE, dark: PLUM_PALETTE },
  ember: { name: 'Ember', mode: 'dark', light: SAND_PALETTE, dark: EMBER_PALETTE },
  pine: { name: 'Pine', mode: 'dark', light: SAGE_PALETTE, dark: PINE_PALETTE },
  fjord: { name: 'Fjord', mode: 'dark', light: MIST_PALETTE, dark: FJORD_PALETTE },
  plum: { name: 'Plum', mode: 'dark', light: BLUSH_PALETTE, dark: PLUM_PALETTE },
};

export function getThemePalette(themeId: ThemeId, isSystemDark: boolean): Palette {
  const { mode, light, dark } = THEME_CATALOG[themeId];
  const isDark = mode === 'system' ? isSystemDark : mode === 'dark';
  return isDark ? dark : light;
}
