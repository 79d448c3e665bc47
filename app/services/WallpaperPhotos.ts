export type WallpaperPhotos = object;
