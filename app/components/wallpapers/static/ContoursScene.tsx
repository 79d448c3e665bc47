import { type ReactElement, useId } from 'react';
import { Path } from 'react-native-svg';
import { createContourPaths } from '../../../domain/wallpapers/static/contourPaths';
import { CONTOURS_COLORS } from '../../../theme/wallpapers/static/patternColors';
import { GradientDefinition } from './GradientPath';
import { SceneCanvas, type SceneProps } from './SceneCanvas';

/** As on a survey map, every fifth line is heavier. */
const HEAVY_LINE_INTERVAL = 5;
/** The map fades toward the clock. */
const FADE_AXIS = { gradientUnits: 'userSpaceOnUse', y1: 220, y2: 860 } as const;

export function ContoursScene({ variant }: SceneProps): ReactElement {
  const colors = CONTOURS_COLORS[variant];
  const tintId = useId();
  const lineId = useId();
  return (
    <SceneCanvas skyColors={colors.sky}>
      <GradientDefinition id={tintId} colors={colors.tint} axis={FADE_AXIS} />
      <GradientDefinition id={lineId} colors={colors.line} axis={FADE_AXIS} />
      {createContourPaths().map((path, index) => (
        <Path
          key={index}
          d={path}
          fill={`url(#${tintId})`}
          fillOpacity={0.05}
          stroke={`url(#${lineId})`}
          strokeOpacity={0.7}
          strokeWidth={index % HEAVY_LINE_INTERVAL === 0 ? 1.9 : 0.8}
        />
      ))}
    </SceneCanvas>
  );
}
