import { type DayPhase, getDayPhase } from '../../../domain/wallpapers/animated/dayCycle';
import type { WallpaperColors } from '../../../domain/wallpapers/wallpaperColors';
import type { AnimatedWallpaperId } from '../../../domain/wallpapers/wallpaperSettings';

const FIXED_COLORS: Record<Exclude<AnimatedWallpaperId, 'dayAndNight'>, WallpaperColors> = {
  aurora: { dominantColor: '#7CEBC2', backgroundColor: '#0B1626' },
  snowfall: { dominantColor: '#BBD7FF', backgroundColor: '#141F38' },
  fireflies: { dominantColor: '#E3EC7A', backgroundColor: '#07181C' },
  solarSystem: { dominantColor: '#FFC56B', backgroundColor: '#070914' },
  galaxy: { dominantColor: '#BFB2FF', backgroundColor: '#0A0A1A' },
};

const COLORS_BY_DAY_PHASE: Record<DayPhase, WallpaperColors> = {
  night: { dominantColor: '#F5DDA6', backgroundColor: '#0A1026' },
  twilight: { dominantColor: '#FFBE9A', backgroundColor: '#2C2C5E' },
  goldenHour: { dominantColor: '#6B2A4E', backgroundColor: '#ADA8DA' },
  day: { dominantColor: '#143F75', backgroundColor: '#84BDF0' },
};

/** Returns the same object for as long as the colors stay the same. */
export function getAnimatedWallpaperColors(
  id: AnimatedWallpaperId,
  minuteOfDay: number,
): WallpaperColors {
  return id === 'dayAndNight' ? COLORS_BY_DAY_PHASE[getDayPhase(minuteOfDay)] : FIXED_COLORS[id];
}
