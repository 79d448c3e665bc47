import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { createGinkgoLeafPaths } from '../../../domain/wallpapers/static/ginkgoPaths';
import { GINKGO_COLORS } from '../../../theme/wallpapers/static/patternColors';
import { GradientPath } from './GradientPath';
import { SceneCanvas, type SceneProps } from './SceneCanvas';

/** The long stems bend to one side and leave the scene; a falling leaf has the short one. */
const STEMS = { left: 'M0 0Q0 150 -70 380', right: 'M0 0Q0 150 70 380', short: 'M0 0Q0 40 14 68' };

const LEAVES = [
  { x: 388, y: 132, rotation: -118, scale: 0.56, tone: 'pale', stem: 'left' },
  { x: 384, y: 520, rotation: -22, scale: 0.7, tone: 'pale', stem: 'left' },
  { x: 214, y: 770, rotation: -24, scale: 0.86, tone: 'pale', stem: 'left' },
  { x: 28, y: 800, rotation: 14, scale: 0.66, tone: 'pale', stem: 'right' },
  { x: 346, y: 664, rotation: -12, scale: 0.74, tone: 'gold', stem: 'left' },
  { x: 376, y: 790, rotation: 14, scale: 0.82, tone: 'green', stem: 'right' },
  { x: 136, y: 836, rotation: -36, scale: 0.74, tone: 'green', stem: 'left' },
  { x: 274, y: 826, rotation: -6, scale: 0.92, tone: 'gold', stem: 'right' },
  { x: 34, y: 892, rotation: -14, scale: 0.56, tone: 'gold', stem: 'left' },
  { x: 268, y: 420, rotation: -56, scale: 0.3, tone: 'green', stem: 'short' },
  { x: 352, y: 356, rotation: 142, scale: 0.24, tone: 'gold', stem: 'short' },
] as const;

export function GinkgoScene({ variant }: SceneProps): ReactElement {
  const colors = GINKGO_COLORS[variant];
  return (
    <SceneCanvas skyColors={colors.sky}>
      {LEAVES.map(({ x, y, rotation, scale, tone, stem }, index) => {
        const { blade, veins } = createGinkgoLeafPaths(index);
        return (
          <G key={index} transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scale})`}>
            <GradientPath
              d={blade}
              colors={colors[tone]}
              stroke={colors.sky[2]}
              strokeWidth={1.2}
            />
            <Path
              d={veins}
              fill="none"
              stroke={colors.vein}
              strokeWidth={0.7}
              strokeOpacity={0.45}
            />
            <Path
              d={STEMS[stem]}
              fill="none"
              stroke={colors[tone][1]}
              strokeWidth={3}
              strokeLinecap="round"
            />
          </G>
        );
      })}
    </SceneCanvas>
  );
}
