import type { WallpaperPhotos } from '../WallpaperPhotos';

export const androidWallpaperPhotos: WallpaperPhotos = {};
