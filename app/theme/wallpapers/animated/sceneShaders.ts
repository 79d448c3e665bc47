import type { AnimatedWallpaperId } from '../../../domain/wallpapers/wallpaperSettings';
import { AURORA_SHADER } from './scenes/aurora';
import { DAY_AND_NIGHT_SHADER } from './scenes/dayAndNight';
import { FIREFLIES_SHADER } from './scenes/fireflies';
import { GALAXY_SHADER } from './scenes/galaxy';
import { SNOWFALL_SHADER } from './scenes/snowfall';
import { SOLAR_SYSTEM_SHADER } from './scenes/solarSystem';

/** The SkSL source of each animated wallpaper. */
export const SCENE_SHADERS: Record<AnimatedWallpaperId, string> = {
  aurora: AURORA_SHADER,
  snowfall: SNOWFALL_SHADER,
  fireflies: FIREFLIES_SHADER,
  dayAndNight: DAY_AND_NIGHT_SHADER,
  solarSystem: SOLAR_SYSTEM_SHADER,
  galaxy: GALAXY_SHADER,
};
