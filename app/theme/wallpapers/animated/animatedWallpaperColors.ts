import { isDaytime } from '../../../domain/wallpapers/animated/dayCycle';
import type { WallpaperColors } from '../../../domain/wallpapers/wallpaperColors';
import type { AnimatedWallpaperId } from '../../../domain/wallpapers/wallpaperSettings';

const DAYTIME_COLORS: WallpaperColors = { dominantColor: '#1D4E89', backgroundColor: '#A9CFF0' };

const NIGHT_COLORS: Record<AnimatedWallpaperId, WallpaperColors> = {
  aurora: { dominantColor: '#7CEBC2', backgroundColor: '#0B1626' },
  snowfall: { dominantColor: '#BBD7FF', backgroundColor: '#141F38' },
  fireflies: { dominantColor: '#E3EC7A', backgroundColor: '#07181C' },
  dayAndNight: { dominantColor: '#F5DDA6', backgroundColor: '#232A55' },
  solarSystem: { dominantColor: '#FFC56B', backgroundColor: '#070914' },
  galaxy: { dominantColor: '#BFB2FF', backgroundColor: '#0A0A1A' },
};

/** Returns the same object for as long as the colors stay the same. */
export function getAnimatedWallpaperColors(
  id: AnimatedWallpaperId,
  minuteOfDay: number,
): WallpaperColors {
  return id === 'dayAndNight' && isDaytime(minuteOfDay) ? DAYTIME_COLORS : NIGHT_COLORS[id];
}
