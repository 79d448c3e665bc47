import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { createRipplesPath } from '../../../domain/wallpapers/static/scatterPaths';
import { LAKE_COLORS } from '../../../theme/wallpapers/static/landscapeColors';
import { Glow } from './Glow';
import { GradientPath } from './GradientPath';
import { SceneCanvas, type SceneProps } from './SceneCanvas';
import { Stars } from './Stars';

const FAR_RIDGE =
  'M0 726C16 734 26 752 50 752S82 750 100 740S126 728 140 714S160 704 168 696S182 688 190 691S204 688 212 696S230 720 250 728S280 742 300 738S326 726 342 730S380 742 400 736V790H0Z';
const MIDDLE_RIDGE =
  'M0 750C14 748 24 742 36 734S54 726 64 725S82 728 94 738S124 750 146 756S186 752 204 747S232 748 250 754S290 762 312 752S340 740 352 730S372 716 382 720S394 728 400 730V790H0Z';
const NEAR_RIDGE =
  'M0 784C40 780 68 786 96 772S128 756 148 762S198 780 234 772S288 768 316 776S372 760 400 764V790H0Z';
const ORB = 'M274 704a38 38 0 1 1 76 0a38 38 0 1 1 -76 0Z';
const WATER = 'M0 789.5H400V900H0Z';
/** Mirrors about the shore at y = 790, and foreshortens. */
const REFLECTION_TRANSFORM = 'translate(0 790) scale(1 -0.6) translate(0 -790)';
const GLITTER_AREA = { centerX: 312, topY: 791, bottomY: 896, topWidth: 44, bottomWidth: 80 };
const RIPPLE_AREA = { centerX: 130, topY: 794, bottomY: 892, topWidth: 280, bottomWidth: 280 };

export function LakeScene({ variant }: SceneProps): ReactElement {
  const colors = LAKE_COLORS[variant];
  const ridges = (
    <>
      <GradientPath d={FAR_RIDGE} colors={colors.ridges[0]} />
      <GradientPath d={MIDDLE_RIDGE} colors={colors.ridges[1]} />
      <GradientPath d={NEAR_RIDGE} colors={colors.ridges[2]} />
    </>
  );
  return (
    <SceneCanvas skyColors={colors.sky}>
      {variant === 'dark' && <Stars seed={1} />}
      <Glow x={312} y={704} radius={140} color={colors.glow} />
      <GradientPath d={ORB} colors={colors.orb} />
      {ridges}
      <GradientPath d={WATER} colors={colors.water} />
      <G transform={REFLECTION_TRANSFORM}>{ridges}</G>
      {/* Fades the reflection. On Android, a group with `opacity` retains a screen-sized bitmap. */}
      <GradientPath d={WATER} colors={colors.water} fillOpacity={0.6} />
      <Path d={createRipplesPath(26, GLITTER_AREA)} fill={colors.orb[0]} fillOpacity={0.75} />
      <Path d={createRipplesPath(20, RIPPLE_AREA)} fill={colors.glow} fillOpacity={0.4} />
    </SceneCanvas>
  );
}
