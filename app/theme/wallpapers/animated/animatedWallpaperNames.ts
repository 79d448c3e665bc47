import type { AnimatedWallpaperId } from '../../../domain/wallpapers/wallpaperSettings';

export const ANIMATED_WALLPAPER_NAMES: Record<AnimatedWallpaperId, string> = {
  aurora: 'Aurora',
  snowfall: 'Snowfall',
  fireflies: 'Fireflies',
  dayAndNight: 'Day and night',
  solarSystem: 'Solar system',
  galaxy: 'Galaxy',
};
