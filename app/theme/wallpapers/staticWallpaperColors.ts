import type { WallpaperColors } from '../../domain/wallpapers/wallpaperColors';
import type { StaticWallpaperId } from '../../domain/wallpapers/wallpaperSettings';
import type { Palette } from '../palettes';
import { LAKE_COLORS } from './lakeColors';

export function getStaticWallpaperColors(id: StaticWallpaperId, palette: Palette): WallpaperColors {
  if (id === 'plain') {
    return { dominantColor: null, backgroundColor: palette.colors.background };
  }
  const { sky } = palette.isDark ? LAKE_COLORS.night : LAKE_COLORS.day;
  return { dominantColor: sky[2], backgroundColor: sky[0] };
}
