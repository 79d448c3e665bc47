import type { WallpaperPhotos } from '../../app/services/WallpaperPhotos';

export type FakeWallpaperPhotos = WallpaperPhotos;

export function createFakeWallpaperPhotos(): FakeWallpaperPhotos {
  return {};
}
