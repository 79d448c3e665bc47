import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { getColors } from 'react-native-image-colors';
import type { WallpaperPhoto } from '../../domain/wallpapers/wallpaperPhoto';
import type { WallpaperPhotos } from '../WallpaperPhotos';

type PhotoColors = Omit<WallpaperPhoto, 'fileName'>;

const UNKNOWN_COLORS: PhotoColors = { dominantColor: null, averageColor: null };
/** `getColors` decodes the full bitmap, at 4 bytes a pixel, and does not catch OutOfMemoryError. */
const MAX_DECODED_PIXEL_COUNT = 52_000_000;
/** `getColors` sums each channel in an Int, which its default spacing overflows at 42 megapixels. */
const PIXEL_SPACING = 101;
/** Android's Palette never reports black, so black marks a photo that has no dominant color. */
const NO_DOMINANT_COLOR = '#000000';

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'wallpapers');
}

async function readColors(uri: string, pixelCount: number): Promise<PhotoColors> {
  if (pixelCount > MAX_DECODED_PIXEL_COUNT) {
    return UNKNOWN_COLORS;
  }
  const options = { fallback: NO_DOMINANT_COLOR, pixelSpacing: PIXEL_SPACING };
  // The photo is usable without its colors: the Auto accent then falls back to the chosen one.
  const colors = await getColors(uri, options).catch(() => null);
  if (colors?.platform !== 'android') {
    return UNKNOWN_COLORS;
  }
  return {
    dominantColor: colors.dominant === NO_DOMINANT_COLOR ? null : colors.dominant,
    averageColor: colors.average,
  };
}

async function pickPhoto(): Promise<WallpaperPhoto | null> {
  // At quality 1 the picker copies the file to the cache without decoding it.
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  const { uri, width, height } = asset;
  if (width <= 0 || height <= 0) {
    throw new Error(`The file at ${uri} is not a decodable image: its size is ${width}x${height}`);
  }
  const directory = getPhotoDirectory();
  directory.create({ idempotent: true });
  const cachedFile = new File(uri);
  const photoFile = new File(directory, cachedFile.name);
  await cachedFile.move(photoFile);
  return { fileName: photoFile.name, ...(await readColors(photoFile.uri, width * height)) };
}

function listPhotoFiles(): (Directory | File)[] {
  const directory = getPhotoDirectory();
  return directory.exists ? directory.list() : [];
}

export const androidWallpaperPhotos: WallpaperPhotos = {
  pickPhoto,
  getPhotoUri(fileName) {
    const file = new File(getPhotoDirectory(), fileName);
    return file.exists ? file.uri : null;
  },
  async deletePhotosExcept(fileName) {
    listPhotoFiles()
      .filter((file) => file.name !== fileName)
      .forEach((file) => file.delete());
  },
  async deleteAllPhotos() {
    listPhotoFiles().forEach((file) => file.delete());
  },
};
