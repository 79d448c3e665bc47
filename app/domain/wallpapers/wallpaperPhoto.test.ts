import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { getPhotoColors, wallpaperPhotoSchema } from './wallpaperPhoto';
import { DEFAULT_WALLPAPER_SETTINGS } from './wallpaperSettings';

extend([a11yPlugin]);

const WHITE_PHOTO = { fileName: 'snow.jpeg', dominantColor: '#336699', averageColor: '#FFFFFF' };

describe('getPhotoColors', () => {
  it.each([
    ['off', '#FFFFFF'],
    ['light', '#B3B3B3'],
    ['medium', '#666666'],
    ['strong', '#333333'],
  ])('darkens only the background when dimming is %s', (dimming, backgroundColor) => {
    expect(getPhotoColors(WHITE_PHOTO, dimming)).toEqual({
      dominantColor: '#336699',
      backgroundColor,
    });
  });

  it('keeps light text at 4.5:1 on a white photo by default', () => {
    const { backgroundColor } = getPhotoColors(
      WHITE_PHOTO,
      DEFAULT_WALLPAPER_SETTINGS.photoDimming,
    );

    expect(colord(backgroundColor).contrast('#FAFAFA')).toBeGreaterThanOrEqual(4.5);
  });

  it('assumes a gray photo when the colors could not be read', () => {
    const photo = { ...WHITE_PHOTO, dominantColor: null, averageColor: null };

    expect(getPhotoColors(photo, 'off')).toEqual({
      dominantColor: null,
      backgroundColor: '#666666',
    });
  });
});

describe('wallpaperPhotoSchema', () => {
  it.each([
    ['3f2b8c1e-7d4a-4e0b-9a51-6c2d8e7f1a90.jpeg', true],
    ['../snapshot.json', false],
    ['..', false],
    ['', false],
  ])('reports the validity of fileName "%s" as %s', (fileName, expected) => {
    expect(wallpaperPhotoSchema.safeParse({ ...WHITE_PHOTO, fileName }).success).toBe(expected);
  });
});
