import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { mapRange } from '../../../domain/wallpapers/static/svgPaths';
import { SILK_COLORS } from '../../../theme/wallpapers/static/patternColors';
import { Glow } from './Glow';
import { GradientPath } from './GradientPath';
import { SceneCanvas, type SceneProps } from './SceneCanvas';

/** The y coordinates of a cubic Bézier curve that crosses the scene from left to right. */
type Curve = readonly [number, number, number, number];

const FOLDS = [
  { layerIndex: 0, curve: [620, 630, 300, 230] },
  { layerIndex: 1, curve: [664, 790, 520, 470] },
  { layerIndex: 2, curve: [830, 670, 810, 620] },
  { layerIndex: 3, curve: [910, 890, 730, 764] },
] as const;
const FOLD_AXIS = { x1: 0.8, y1: 0.05, x2: 0.35, y2: 0.95 };
const THREAD_COUNT = 12;

/** A larger `spread` lowers the right of the curve more than its left, so that threads fan out. */
function createCurvePath([startY, firstY, secondY, endY]: Curve, spread = 0): string {
  return `M0 ${startY + spread * 0.3}C150 ${firstY} 240 ${secondY + spread * 1.6} 400 ${endY + spread}`;
}

export function SilkScene({ variant }: SceneProps): ReactElement {
  const colors = SILK_COLORS[variant];
  return (
    <SceneCanvas skyColors={colors.sky}>
      <Glow x={400} y={90} radius={340} color={colors.glows[0]} />
      <Glow x={0} y={540} radius={320} color={colors.glows[1]} />
      {FOLDS.map(({ layerIndex, curve }) => (
        <G key={layerIndex}>
          <GradientPath
            d={`${createCurvePath(curve)}V910H0Z`}
            colors={colors.folds[layerIndex]}
            axis={FOLD_AXIS}
          />
          {mapRange(THREAD_COUNT, (index) => (
            <Path
              key={index}
              d={createCurvePath(curve, 3 * index ** 1.4)}
              fill="none"
              stroke={colors.thread}
              strokeWidth={0.6}
              strokeOpacity={0.55 * (1 - index / THREAD_COUNT)}
            />
          ))}
        </G>
      ))}
    </SceneCanvas>
  );
}
