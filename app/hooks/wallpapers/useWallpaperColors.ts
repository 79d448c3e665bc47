import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getLocalTime, toMinuteOfDay } from '../../domain/time/timeOfDay';
import type { WallpaperColors } from '../../domain/wallpapers/wallpaperColors';
import { getPhotoColors } from '../../domain/wallpapers/wallpaperPhoto';
import { useRuntime } from '../../runtime/runtimeContext';
import type { SystemState } from '../../stores/systemStore';
import type { Palette } from '../../theme/palettes';
import { getAnimatedWallpaperColors } from '../../theme/wallpapers/animated/animatedWallpaperColors';
import { getStaticWallpaperColors } from '../../theme/wallpapers/static/staticWallpaperColors';
import { useWallpaper } from './useWallpaper';

/** Returns the same object until a color changes. A new minute alone re-renders nothing. */
export function useWallpaperColors(palette: Palette): WallpaperColors {
  const wallpaper = useWallpaper();

  function selectColors({ minuteStartMs }: SystemState): WallpaperColors {
    switch (wallpaper.kind) {
      case 'static':
        return getStaticWallpaperColors(wallpaper.id, palette);
      case 'animated':
        return getAnimatedWallpaperColors(wallpaper.id, toMinuteOfDay(getLocalTime(minuteStartMs)));
      case 'photo':
        return getPhotoColors(wallpaper, wallpaper.dimming);
    }
  }

  return useStore(useRuntime().stores.system, useShallow(selectColors));
}
