import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { createRipplesPath } from '../../../domain/wallpapers/static/scatterPaths';
import { COAST_COLORS } from '../../../theme/wallpapers/static/landscapeColors';
import { Glow } from './Glow';
import { GradientPath } from './GradientPath';
import { SceneCanvas, type SceneProps } from './SceneCanvas';
import { Stars } from './Stars';

const CLOUDS = [
  'M170 660a26 26 0 0 1 30 -34a30 30 0 0 1 40 -30a34 34 0 0 1 34 -40a44 44 0 0 1 82 -14a30 30 0 0 1 44 16V660Z',
  'M0 640a24 24 0 0 1 34 -6a28 28 0 0 1 52 16a19 19 0 0 1 28 18a17 17 0 0 1 26 14a14 14 0 0 1 20 18H0Z',
];
const SEA = 'M0 716H400V870H0Z';
const DISTANT_LAND = 'M0 702C18 698 30 704 48 707S84 712 104 716H0Z';
const HEADLAND =
  'M252 748L266 739L276 738L286 720L298 713L304 701C326 692 356 694 374 688S392 685 400 684V754C350 757 296 753 252 748ZM228 748l7 -7l6 2l4 6Z';
const CLIFF_FACES =
  'M304 701L316 706L308 724L296 732L290 747L270 746L280 739L288 722L299 714ZM336 708L344 722L334 736L332 749L318 749L326 730ZM372 706L376 726L364 749L358 749L366 726Z';
const SHALLOWS = 'M0 796C50 790 80 812 140 812S220 806 270 826S360 836 400 846V900H0Z';
const FOAM = 'M0 818C30 812 52 830 88 830S136 826 168 840S228 840 262 852S350 856 400 868V900H0Z';
const SAND = 'M0 825C34 823 50 839 90 836S134 837 168 846S226 850 262 857S350 866 400 872V900H0Z';
const SAILS = 'M174 706V735H158Q169 722 174 706ZM176 711Q186 723 187 735H176Z';
const HULL = 'M157 737H189L184 742H161Z';
const RIPPLE_AREA = { centerX: 200, topY: 718, bottomY: 812, topWidth: 400, bottomWidth: 400 };
const RIGHT_TO_LEFT = { x1: 1, y2: 0 };

function Lighthouse({ variant }: SceneProps): ReactElement {
  const { cliff, lamp, tower, trim } = COAST_COLORS[variant];
  return (
    <G transform="translate(342 697)">
      {variant === 'dark' && (
        <>
          <GradientPath
            d="M0 -55L-300 -96V-30L0 -52Z"
            colors={[lamp, lamp]}
            endOpacity={0}
            axis={RIGHT_TO_LEFT}
            fillOpacity={0.55}
          />
          <Glow x={0} y={-53} radius={34} color={lamp} />
        </>
      )}
      <Path d="M-9 0L-5.5 -47H5.5L8.2 -11H28V0Z" fill={tower} />
      <Path d="M2 0L1.5 -47H5.5L8.2 -11H13V0Z" fill={cliff} fillOpacity={0.6} />
      <Path d="M-4 -58H4V-49H-4Z" fill={lamp} />
      <Path
        d="M-8 -13L-7.3 -22H7.3L8 -13ZM-6.7 -31L-6 -40H6L6.7 -31ZM-8 -49.5H8L6 -46H-6ZM-6 -58L0 -65L6 -58ZM8 -10L11 -17H26L30 -10Z"
        fill={trim}
      />
    </G>
  );
}

export function CoastScene({ variant }: SceneProps): ReactElement {
  const colors = COAST_COLORS[variant];
  return (
    <SceneCanvas skyColors={colors.sky}>
      {variant === 'dark' ? (
        <Stars seed={4} />
      ) : (
        CLOUDS.map((cloud) => (
          <GradientPath key={cloud} d={cloud} colors={[colors.foam, colors.foam]} endOpacity={0} />
        ))
      )}
      <Path d={DISTANT_LAND} fill={colors.distantLand} />
      <GradientPath d={SEA} colors={colors.sea} />
      <Path d={createRipplesPath(64, RIPPLE_AREA)} fill={colors.ripple} fillOpacity={0.5} />
      <Path d={SHALLOWS} fill={colors.shallows} fillOpacity={0.7} />
      <Path d={FOAM} fill={colors.foam} />
      <GradientPath d={SAND} colors={colors.sand} />
      <Lighthouse variant={variant} />
      <GradientPath d={HEADLAND} colors={colors.headland} />
      <GradientPath d={CLIFF_FACES} colors={[colors.cliff, colors.cliff]} endOpacity={0.1} />
      <Path d={SAILS} fill={colors.tower} />
      <Path d={HULL} fill={colors.trim} />
    </SceneCanvas>
  );
}
