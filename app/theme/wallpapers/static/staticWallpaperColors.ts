import type { WallpaperColors } from '../../../domain/wallpapers/wallpaperColors';
import type { StaticWallpaperId } from '../../../domain/wallpapers/wallpaperSettings';
import type { Palette } from '../../palettes';
import { COAST_COLORS, DUNES_COLORS, LAKE_COLORS, PINES_COLORS } from './landscapeColors';
import { CONTOURS_COLORS, GINKGO_COLORS, SILK_COLORS } from './patternColors';

const SCENE_COLORS = {
  lake: { ...LAKE_COLORS, dominant: { light: '#C2662D', dark: '#9BA5F0' } },
  dunes: { ...DUNES_COLORS, dominant: { light: '#B5532A', dark: '#EE9C8E' } },
  pines: { ...PINES_COLORS, dominant: { light: '#2F6B55', dark: '#7CCBB5' } },
  coast: { ...COAST_COLORS, dominant: { light: '#1F6491', dark: '#7DBCEB' } },
  ginkgo: { ...GINKGO_COLORS, dominant: { light: '#8F6A0E', dark: '#E3B94D' } },
  contours: { ...CONTOURS_COLORS, dominant: { light: '#1F6F6C', dark: '#5CCBC5' } },
  silk: { ...SILK_COLORS, dominant: { light: '#7048C4', dark: '#C3A0F7' } },
};

export function getStaticWallpaperColors(id: StaticWallpaperId, palette: Palette): WallpaperColors {
  if (id === 'plain') {
    return { dominantColor: null, backgroundColor: palette.colors.background };
  }
  const variant = palette.isDark ? 'dark' : 'light';
  const colors = SCENE_COLORS[id];
  // The clock lies between the sky's first two stops, and the second gives it less contrast.
  return { dominantColor: colors.dominant[variant], backgroundColor: colors[variant].sky[1] };
}
