import type { StaticWallpaperId } from '../../../domain/wallpapers/wallpaperSettings';

export const STATIC_WALLPAPER_NAMES: Record<StaticWallpaperId, string> = {
  lake: 'Lake',
  dunes: 'Dunes',
  pines: 'Pines',
  coast: 'Coast',
  ginkgo: 'Ginkgo',
  contours: 'Contours',
  silk: 'Silk',
  plain: 'Plain',
};
