import { interpolateColors, type Uniforms } from '@shopify/react-native-skia';
import { getArcProgress, isDaytime } from '../../../domain/wallpapers/animated/dayCycle';
import type { AnimatedWallpaperId } from '../../../domain/wallpapers/wallpaperSettings';
import { SKY_KEYFRAMES, type SkyPalette } from './skyKeyframes';

/** In scene units. A canvas too wide to show this much gains scenery at its sides instead. */
const MIN_SCENE_HEIGHT = 1.1;

interface SceneViewport {
  width: number;
  height: number;
  pixelRatio: number;
}

function getSkyColor(role: keyof SkyPalette, minuteOfDay: number): number[] {
  return interpolateColors(
    minuteOfDay,
    SKY_KEYFRAMES.map((keyframe) => keyframe.minuteOfDay),
    SKY_KEYFRAMES.map((keyframe) => keyframe.palette[role]),
  );
}

function getSkyUniforms(minuteOfDay: number): Uniforms {
  return {
    zenithColor: getSkyColor('zenith', minuteOfDay),
    midSkyColor: getSkyColor('midSky', minuteOfDay),
    horizonColor: getSkyColor('horizon', minuteOfDay),
    cloudColor: getSkyColor('cloud', minuteOfDay),
    landColor: getSkyColor('land', minuteOfDay),
    arcProgress: getArcProgress(minuteOfDay),
    isDaytime: Number(isDaytime(minuteOfDay)),
  };
}

/** Returns every uniform of the shader of `id` except `loopProgress`, which changes each frame. */
export function getSceneUniforms(
  id: AnimatedWallpaperId,
  { width, height, pixelRatio }: SceneViewport,
  minuteOfDay: number,
): Uniforms {
  const sceneHeight = Math.max(height / width, MIN_SCENE_HEIGHT);
  return {
    canvasSize: [width, height],
    sceneHeight,
    pixelSize: sceneHeight / (height * pixelRatio),
    ...(id === 'dayAndNight' && getSkyUniforms(minuteOfDay)),
  };
}
