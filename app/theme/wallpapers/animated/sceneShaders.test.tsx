import { Skia } from '@shopify/react-native-skia';
import { colord } from 'colord';
import { toMinuteOfDay } from '../../../domain/time/timeOfDay';
import { ANIMATED_WALLPAPER_IDS } from '../../../domain/wallpapers/wallpaperSettings';
import { getForegroundColor } from '../../colorUtilities';
import { getAnimatedWallpaperColors } from './animatedWallpaperColors';
import { SCENE_SHADERS } from './sceneShaders';
import { getSceneUniforms } from './sceneUniforms';

/** A coarse grid of samples from a phone-sized scene; the ratio keeps stars and edges at that size. */
const VIEWPORT = { width: 45, height: 100, pixelRatio: 10 };
const CLOCK_ROWS = [0, 20];
const FAVORITE_ROWS = [20, 85];
const THREE_SECONDS = 3 / 3600;
const VISIBLE_CHANNEL_DIFFERENCE = 4;

function renderPixels(id, loopProgress, time = '12:00') {
  const effect = Skia.RuntimeEffect.Make(SCENE_SHADERS[id]);
  const uniforms = { ...getSceneUniforms(id, VIEWPORT, toMinuteOfDay(time)), loopProgress };
  const uniformValues = Array.from(
    { length: effect.getUniformCount() },
    (_, index) => uniforms[effect.getUniformName(index)],
  );
  const paint = Skia.Paint();
  paint.setShader(effect.makeShader(uniformValues.flat()));
  const surface = Skia.Surface.Make(VIEWPORT.width, VIEWPORT.height);
  surface.getCanvas().drawPaint(paint);

  const bytes = surface.makeImageSnapshot().readPixels();
  return Array.from({ length: bytes.length / 4 }, (_, index) => {
    const [r, g, b] = bytes.subarray(index * 4);
    return { r, g, b };
  });
}

function countChangedPixels(before, after) {
  return before.filter((pixel, index) =>
    ['r', 'g', 'b'].some(
      (channel) => Math.abs(pixel[channel] - after[index][channel]) >= VISIBLE_CHANNEL_DIFFERENCE,
    ),
  ).length;
}

/** Returns the lowest contrast of Home's text, ignoring the 2% of pixels that stars and the like take. */
function getTextContrast(id, time, [firstRow, endRow]) {
  const { backgroundColor } = getAnimatedWallpaperColors(id, toMinuteOfDay(time));
  const textColor = colord(getForegroundColor(backgroundColor));
  const contrasts = renderPixels(id, 0, time)
    .slice(firstRow * VIEWPORT.width, endRow * VIEWPORT.width)
    .map((pixel) => textColor.contrast(pixel))
    .sort((left, right) => left - right);
  return contrasts[Math.floor(contrasts.length * 0.02)];
}

describe.each(ANIMATED_WALLPAPER_IDS)('the %s shader', (id) => {
  it('compiles', () => {
    expect(Skia.RuntimeEffect.Make(SCENE_SHADERS[id])).not.toBeNull();
  });

  it('draws a different picture three seconds later', () => {
    const changedCount = countChangedPixels(renderPixels(id, 0), renderPixels(id, THREE_SECONDS));

    expect(changedCount).toBeGreaterThan(20);
  });

  it('ends its loop on the picture that it starts with', () => {
    const changedCount = countChangedPixels(renderPixels(id, 1 - 1e-7), renderPixels(id, 0));

    expect(changedCount).toBe(0);
  });
});

describe.each([
  ...ANIMATED_WALLPAPER_IDS.map((id) => [id, '12:00']),
  ...['00:45', '05:45', '06:29', '06:30', '18:15', '18:59', '19:00', '19:45'].map((time) => [
    'dayAndNight',
    time,
  ]),
])('the text on %s at %s', (id, time) => {
  it('has a contrast of 4.5 around the clock and date', () => {
    expect(getTextContrast(id, time, CLOCK_ROWS)).toBeGreaterThanOrEqual(4.5);
  });

  it('has the large-text contrast of 3 wherever favorites can be', () => {
    expect(getTextContrast(id, time, FAVORITE_ROWS)).toBeGreaterThanOrEqual(3);
  });
});
