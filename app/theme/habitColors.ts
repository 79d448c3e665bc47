import type { HabitColorId } from '../domain/habits/habit';
import { getLegibleColor } from './colorUtilities';
import type { Palette } from './palettes';

const HABIT_COLORS: Record<HabitColorId, { light: string; dark: string }> = {
  amber: { light: '#B45309', dark: '#F0A03C' },
  pink: { light: '#BE2468', dark: '#F47DB4' },
  violet: { light: '#7C3AD6', dark: '#B78AF7' },
  blue: { light: '#2563EB', dark: '#6EA8FA' },
  cyan: { light: '#0E7490', dark: '#38BDDB' },
  green: { light: '#047857', dark: '#3FCB92' },
  red: { light: '#C2342C', dark: '#F8827A' },
  fuchsia: { light: '#A21CAF', dark: '#E382F0' },
  indigo: { light: '#4338CA', dark: '#9A9CF9' },
  teal: { light: '#0F766E', dark: '#3CCFBE' },
  olive: { light: '#4D7C0F', dark: '#A6CE4E' },
  slate: { light: '#52607A', dark: '#A3B1C8' },
};

export function getHabitColor(colorId: HabitColorId, palette: Palette): string {
  const { light, dark } = HABIT_COLORS[colorId];
  return getLegibleColor(palette.isDark ? dark : light, palette);
}
