import { nanoid } from 'nanoid/non-secure';
import type { WallpaperPhoto } from '../../app/domain/wallpapers/wallpaperPhoto';
import type { WallpaperPhotos } from '../../app/services/WallpaperPhotos';

export interface GalleryPhoto extends Omit<WallpaperPhoto, 'fileName'> {
  uri: string;
}

export interface FakeWallpaperPhotos extends WallpaperPhotos {
  /** The copies in app storage. */
  urisByFileName: Map<string, string>;
  /** The user's answer to the system photo picker. The default cancels; replace it to choose. */
  showSystemPicker(): Promise<GalleryPhoto | null>;
}

export function createFakeWallpaperPhotos(): FakeWallpaperPhotos {
  const urisByFileName = new Map<string, string>();
  const wallpaperPhotos: FakeWallpaperPhotos = {
    urisByFileName,
    showSystemPicker: async () => null,
    async pickPhoto() {
      const galleryPhoto = await wallpaperPhotos.showSystemPicker();
      if (galleryPhoto === null) {
        return null;
      }
      const { uri, ...colors } = galleryPhoto;
      const fileName = `${nanoid()}.jpeg`;
      urisByFileName.set(fileName, uri);
      return { fileName, ...colors };
    },
    getPhotoUri: (fileName) => urisByFileName.get(fileName) ?? null,
    async deletePhotosExcept(keptFileName) {
      [...urisByFileName.keys()]
        .filter((fileName) => fileName !== keptFileName)
        .forEach((fileName) => urisByFileName.delete(fileName));
    },
    deleteAllPhotos: async () => urisByFileName.clear(),
  };
  return wallpaperPhotos;
}
