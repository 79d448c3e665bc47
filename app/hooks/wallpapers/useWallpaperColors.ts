import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { WallpaperColors } from '../../domain/wallpapers/wallpaperColors';
import { getPhotoColors } from '../../domain/wallpapers/wallpaperPhoto';
import { useRuntime } from '../../runtime/runtimeContext';
import type { Palette } from '../../theme/palettes';
import { getStaticWallpaperColors } from '../../theme/wallpapers/staticWallpaperColors';
import { useWallpaper } from './useWallpaper';

/** Returns the same object, and does not re-render the caller, until one of the colors changes. */
export function useWallpaperColors(palette: Palette): WallpaperColors {
  const wallpaper = useWallpaper();

  function selectColors(): WallpaperColors {
    if (wallpaper.kind === 'photo') {
      return getPhotoColors(wallpaper, wallpaper.dimming);
    }
    return getStaticWallpaperColors(wallpaper.kind === 'static' ? wallpaper.id : 'lake', palette);
  }

  return useStore(useRuntime().stores.system, useShallow(selectColors));
}
