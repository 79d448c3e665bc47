import { colord } from 'colord';
import type { FakeDevice } from '../test/fakes/fakeDevice';
import type { GalleryPhoto } from '../test/fakes/fakeWallpaperPhotos';

const PHOTOS_KEY = 'tarn-preview-photos';
/** Small enough for the quota of `sessionStorage`. */
const PHOTO_HEIGHT = 1200;

function pickImageFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function drawImage(file: File, resizeHeight: number): Promise<HTMLCanvasElement> {
  const bitmap = await createImageBitmap(file, { resizeHeight, resizeQuality: 'high' });
  const { width, height } = bitmap;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return canvas;
}

async function pickBrowserPhoto(): Promise<GalleryPhoto | null> {
  const file = await pickImageFile();
  if (!file) {
    return null;
  }
  const pixel = (await drawImage(file, 1)).getContext('2d')?.getImageData(0, 0, 1, 1);
  const [r = 0, g = 0, b = 0] = pixel?.data ?? [];
  const averageColor = colord({ r, g, b }).toHex();
  const uri = (await drawImage(file, PHOTO_HEIGHT)).toDataURL('image/jpeg');
  return { uri, averageColor, dominantColor: averageColor };
}

export async function connectBrowserPhotos(
  { wallpaperPhotos }: FakeDevice,
  isNewScenario: boolean,
): Promise<void> {
  const { urisByFileName } = wallpaperPhotos;
  const storedPhotos = isNewScenario ? null : sessionStorage.getItem(PHOTOS_KEY);
  const entries = JSON.parse(storedPhotos ?? '[]') as [string, string][];
  entries.forEach(([fileName, uri]) => urisByFileName.set(fileName, uri));
  wallpaperPhotos.showSystemPicker = pickBrowserPhoto;
  addEventListener('pagehide', () =>
    sessionStorage.setItem(PHOTOS_KEY, JSON.stringify([...urisByFileName])),
  );
}
