import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { createForestPath, createPinePath } from '../../../domain/wallpapers/static/pinePaths';
import { PINES_COLORS } from '../../../theme/wallpapers/static/landscapeColors';
import { Glow } from './Glow';
import { GradientPath } from './GradientPath';
import { SceneCanvas, type SceneProps } from './SceneCanvas';
import { Stars } from './Stars';

/** A ridge has its own color above `clearY`, and has faded into the mist at `mistY`. */
const RIDGES = [
  { layerIndex: 0, leftY: 590, rightY: 500, treeHeight: 24, seed: 3, clearY: 490, mistY: 640 },
  { layerIndex: 1, leftY: 600, rightY: 660, treeHeight: 34, seed: 11, clearY: 580, mistY: 730 },
  { layerIndex: 2, leftY: 740, rightY: 670, treeHeight: 48, seed: 19, clearY: 650, mistY: 810 },
  { layerIndex: 3, leftY: 770, rightY: 820, treeHeight: 66, seed: 30, clearY: 730, mistY: 910 },
  { layerIndex: 4, leftY: 880, rightY: 872, treeHeight: 88, seed: 44, clearY: 820, mistY: 1150 },
] as const;
const BIRDS =
  'M236 462q6 -4 10 3q5 -6 12 -4q-8 0 -12 7q-4 -7 -10 -6ZM268 444q5 -3 8 2q3 -5 9 -4q-6 1 -9 6q-3 -5 -8 -4ZM218 438q4 -2 6 2q3 -4 7 -3q-5 1 -7 5q-2 -4 -6 -4Z';

export function PinesScene({ variant }: SceneProps): ReactElement {
  const colors = PINES_COLORS[variant];
  const foregroundPath =
    createPinePath([378, 920], 300, 5) +
    createPinePath([330, 920], 185, 8) +
    createPinePath([16, 920], 140, 13);
  return (
    <SceneCanvas skyColors={colors.sky}>
      {variant === 'dark' && <Stars seed={3} />}
      <Glow x={140} y={540} radius={240} color={colors.glow} />
      {variant === 'light' && <Path d={BIRDS} fill={colors.ridges[3]} />}
      {RIDGES.map(({ layerIndex, clearY, mistY, ...ridge }) => (
        <GradientPath
          key={layerIndex}
          d={createForestPath(ridge)}
          colors={[colors.ridges[layerIndex], colors.mist]}
          axis={{ gradientUnits: 'userSpaceOnUse', y1: clearY, y2: mistY }}
        />
      ))}
      <GradientPath d={foregroundPath} colors={colors.foreground} />
    </SceneCanvas>
  );
}
