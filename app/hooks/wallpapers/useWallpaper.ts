import { useMemo } from 'react';
import type { PhotoDimming, WallpaperPhoto } from '../../domain/wallpapers/wallpaperPhoto';
import {
  type AnimatedWallpaperId,
  DEFAULT_WALLPAPER,
  type StaticWallpaperId,
} from '../../domain/wallpapers/wallpaperSettings';
import { useRuntime } from '../../runtime/runtimeContext';
import { useSettings } from '../useSettings';

export interface StoredPhoto extends WallpaperPhoto {
  kind: 'photo';
  uri: string;
  dimming: PhotoDimming;
}

type ResolvedWallpaper =
  | { kind: 'static'; id: StaticWallpaperId }
  | { kind: 'animated'; id: AnimatedWallpaperId }
  | StoredPhoto;

/** Returns the user's photo, selected or not; null if there is none or its file is missing. */
export function useStoredPhoto(): StoredPhoto | null {
  const { wallpaperPhotos } = useRuntime().services;
  const photo = useSettings((settings) => settings.wallpaperPhoto);
  const dimming = useSettings((settings) => settings.photoDimming);
  return useMemo(() => {
    const uri = photo && wallpaperPhotos.getPhotoUri(photo.fileName);
    return photo && uri ? { ...photo, kind: 'photo', uri, dimming } : null;
  }, [dimming, photo, wallpaperPhotos]);
}

/** Returns the wallpaper to draw. A backup holds no photo, so a missing one gives the default. */
export function useWallpaper(): ResolvedWallpaper {
  const wallpaper = useSettings((settings) => settings.wallpaper);
  const photo = useStoredPhoto();
  return wallpaper.kind === 'photo' ? (photo ?? DEFAULT_WALLPAPER) : wallpaper;
}
