import type { WallpaperPhoto } from '../domain/wallpapers/wallpaperPhoto';

/** Tarn's own copies of the photos that the user picked as a wallpaper. */
export interface WallpaperPhotos {
  /** Opens the system photo picker and copies the choice. Resolves to null if the user cancels. */
  pickPhoto(): Promise<WallpaperPhoto | null>;
  /** Returns null if the copy does not exist. It is synchronous so that Home's first frame is right. */
  getPhotoUri(fileName: string): string | null;
  deletePhotosExcept(fileName: string): Promise<void>;
  deleteAllPhotos(): Promise<void>;
}
