import { getRequestedAccent } from '../../domain/appearance/accentColor';
import type { Palette } from '../../theme/palettes';
import { useSettings } from '../useSettings';
import { useWallpaperColors } from '../wallpapers/useWallpaperColors';

/** Returns the picked accent, or the wallpaper's under Auto; null stands for the theme's own. */
export function useRequestedAccent(palette: Palette): string | null {
  const { dominantColor } = useWallpaperColors(palette);
  return useSettings((settings) => getRequestedAccent(settings, dominantColor));
}
