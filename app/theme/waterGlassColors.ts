import type { HabitColorId } from '../domain/habits/habit';
import { applyAlpha } from './colorUtilities';
import { getHabitColor } from './habitColors';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';

interface WaterGlassColors {
  glassFill: string;
  glassOutline: string;
  waterTop: string;
  waterBottom: string;
  backWave: string;
  highlight: string;
}

/** In every theme the water runs from the habit color's bright variant down to its deep one. */
export function getWaterGlassColors(colorId: HabitColorId, palette: Palette): WaterGlassColors {
  const habitColor = getHabitColor(colorId, palette);
  const waterTop = getHabitColor(colorId, DARK_PALETTE);
  return {
    glassFill: applyAlpha(habitColor, 0.05),
    glassOutline: applyAlpha(habitColor, 0.5),
    waterTop,
    waterBottom: getHabitColor(colorId, LIGHT_PALETTE),
    backWave: applyAlpha(waterTop, 0.4),
    highlight: applyAlpha(LIGHT_PALETTE.colors.card, palette.isDark ? 0.28 : 0.45),
  };
}
