import { colord } from 'colord';

const DAY_SCENE_COLORS = {
  backdropTop: '#FAF0E4',
  backdropBottom: '#F6D9BB',
  skyTop: '#FBEFE0',
  skyBottom: '#F5BE8E',
  orb: '#FFF9EE',
  farRidge: '#DDA896',
  snow: '#FCEBDD',
  middleRidge: '#A98A9B',
  nearRidge: '#66708F',
  shore: '#2F4058',
  waterTop: '#F3D2B8',
  waterBottom: '#7FA9BC',
};

export type SceneColors = typeof DAY_SCENE_COLORS;

const NIGHT_SCENE_COLORS: SceneColors = {
  backdropTop: '#161C3C',
  backdropBottom: '#403762',
  skyTop: '#0E1533',
  skyBottom: '#8A5468',
  orb: '#FBE3B4',
  farRidge: '#4A4478',
  snow: '#A99CC4',
  middleRidge: '#2F3262',
  nearRidge: '#1C2449',
  shore: '#0B1126',
  waterTop: '#584A78',
  waterBottom: '#14284D',
};

export function getSceneColors(isDark: boolean): SceneColors {
  return isDark ? NIGHT_SCENE_COLORS : DAY_SCENE_COLORS;
}

export function desaturateColors(colors: SceneColors): SceneColors {
  const entries = Object.entries(colors).map(([name, color]) => [
    name,
    colord(color).grayscale().toHex(),
  ]);
  return Object.fromEntries(entries);
}
