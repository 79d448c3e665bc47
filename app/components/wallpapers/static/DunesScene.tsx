import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { mapRange } from '../../../domain/wallpapers/static/svgPaths';
import { DUNES_COLORS } from '../../../theme/wallpapers/static/landscapeColors';
import { Glow } from './Glow';
import { GradientPath } from './GradientPath';
import { SceneCanvas, type SceneProps } from './SceneCanvas';
import { Stars } from './Stars';

/** Each shaded face starts at the peak, winds down the crest and returns along the right slope. */
const DUNES = [
  {
    layerIndex: 0,
    outline: 'M0 668C50 666 96 646 138 640C190 648 230 672 400 660V900H0Z',
    shadedFace: 'M138 640C130 652 160 658 150 670S110 690 100 710H400V660C230 672 190 648 138 640Z',
  },
  {
    layerIndex: 1,
    outline: 'M0 712C130 716 226 650 304 618C338 626 368 650 400 660V900H0Z',
    shadedFace: 'M304 618C280 642 330 658 316 686S236 730 220 790H400V660C368 650 338 626 304 618Z',
  },
  {
    layerIndex: 2,
    outline: 'M0 726C36 718 66 698 98 690C180 702 250 776 400 780V900H0Z',
    shadedFace: 'M98 690C84 712 146 728 128 760S44 806 30 870H400V780C250 776 180 702 98 690Z',
  },
  {
    layerIndex: 3,
    outline: 'M0 836C130 832 240 768 330 744C356 748 380 762 400 768V900H0Z',
    shadedFace: 'M330 744C304 770 366 790 346 826S262 872 244 900H400V768C380 762 356 748 330 744Z',
  },
] as const;
const CRESCENT = 'M356 578a24 24 0 1 0 27 33a22 22 0 0 1 -27 -33Z';
const SHADE_AXIS = { x1: 0.2, x2: 0.6 };
/** Tapered lines that follow the lit slope of the nearest dune. */
const SAND_RIPPLES = mapRange(9, (index) => {
  const startY = 843 + index * 9;
  const endX = 296 + 26 * Math.sin(index * 0.55 - 1.2);
  const endY = 764 + index * 11.5;
  return `M0 ${startY}C120 ${startY} 210 ${endY + 26} ${endX} ${endY}C210 ${endY + 27.5} 120 ${startY + 1.5} 0 ${startY}Z`;
}).join('');

export function DunesScene({ variant }: SceneProps): ReactElement {
  const colors = DUNES_COLORS[variant];
  return (
    <SceneCanvas skyColors={colors.sky}>
      {variant === 'dark' && <Stars seed={2} />}
      <Glow x={356} y={612} radius={170} color={colors.glow} />
      {variant === 'dark' ? (
        <Path d={CRESCENT} fill={colors.orb} />
      ) : (
        <Circle cx={360} cy={622} r={28} fill={colors.orb} />
      )}
      {DUNES.map(({ layerIndex, outline, shadedFace }) => (
        <G key={layerIndex}>
          <GradientPath d={outline} colors={colors.litFaces[layerIndex]} />
          <GradientPath d={shadedFace} colors={colors.shadedFaces[layerIndex]} axis={SHADE_AXIS} />
        </G>
      ))}
      <Path d={SAND_RIPPLES} fill={colors.ripple} fillOpacity={0.45} />
    </SceneCanvas>
  );
}
