import { type ReactElement, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import {
  desaturateColors,
  getSceneColors,
  type SceneColors,
} from '../../../theme/illustrationColors';
import { useTheme } from '../../../theme/theme';

const FAR_RIDGE_PATH =
  'M0 206L38 180L62 192L134 116L166 152L184 142L250 208L288 190L322 204L366 168L400 190V270H0Z';
const SNOW_PATH = 'M134 116L166 152L150 146L143 160L131 143L118 153L116 145L100 152Z';
const MIDDLE_RIDGE_PATH =
  'M0 196C30 190 56 200 88 216S150 232 190 244C230 236 262 222 296 216S362 196 400 204V270H0Z';
const NEAR_RIDGE_PATH = 'M0 232C50 226 100 250 176 270H0ZM400 236C350 234 300 258 226 270H400Z';
const SHORE_PATH = 'M0 352C60 344 130 366 196 400H0ZM400 380C360 376 316 386 286 400H400Z';
const RIPPLES_PATH =
  'M232 284H284M242 296H276M226 308H262M272 308H288M244 322H274M252 337H268M150 318H178M316 342H340';
const STARS_PATH =
  'M40 60h.1M84 112h.1M108 44h.1M156 84h.1M196 30h.1M208 104h.1M268 52h.1M318 96h.1M338 36h.1M372 122h.1M22 138h.1';
const BIRDS_PATH = 'M168 78q7-6 12 1q5-7 12-1M200 60q5-4 9 1q4-5 9-1';
const PINE_PATH = 'M0-64L10-42H5L15-24H8L20-6H2V6H-2V-6H-20L-8-24H-15L-5-42H-10Z';
const PINE_TRANSFORMS = [
  'translate(34 352) scale(0.95)',
  'translate(76 358) scale(1.2)',
  'translate(112 366) scale(0.75)',
];

function Ridges({ colors }: { colors: SceneColors }): ReactElement {
  return (
    <>
      <Path d={FAR_RIDGE_PATH} fill={colors.farRidge} />
      <Path d={SNOW_PATH} fill={colors.snow} />
      <Path d={MIDDLE_RIDGE_PATH} fill={colors.middleRidge} />
      <Path d={NEAR_RIDGE_PATH} fill={colors.nearRidge} />
    </>
  );
}

interface LakeArtworkProps {
  isGrayscale?: boolean;
  /** False omits the birds and stars, for text drawn over the sky. */
  hasSkyDetails?: boolean;
}

/** SVG elements in a 400 x 400 box, with the waterline at y = 270. */
export function LakeArtwork({
  isGrayscale = false,
  hasSkyDetails = true,
}: LakeArtworkProps): ReactElement {
  const { isDark } = useTheme();
  const skyId = useId();
  const waterId = useId();
  const sceneColors = getSceneColors(isDark);
  const colors = isGrayscale ? desaturateColors(sceneColors) : sceneColors;
  return (
    <>
      <Defs>
        <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.skyTop} />
          <Stop offset={1} stopColor={colors.skyBottom} />
        </LinearGradient>
        <LinearGradient id={waterId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.waterTop} />
          <Stop offset={1} stopColor={colors.waterBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={400} height={271} fill={`url(#${skyId})`} />
      <G fill={colors.orb}>
        <Circle cx={258} cy={160} r={78} opacity={0.08} />
        <Circle cx={258} cy={160} r={54} opacity={0.16} />
        <Circle cx={258} cy={160} r={34} />
      </G>
      <Ridges colors={colors} />
      <Rect y={270} width={400} height={130} fill={`url(#${waterId})`} />
      <G opacity={0.28} transform="translate(0 432) scale(1 -0.6)">
        <Ridges colors={colors} />
      </G>
      <G fill="none" strokeWidth={2} strokeLinecap="round">
        {hasSkyDetails && (
          <Path
            d={isDark ? STARS_PATH : BIRDS_PATH}
            stroke={isDark ? colors.orb : colors.middleRidge}
          />
        )}
        <Path d={RIPPLES_PATH} stroke={colors.orb} opacity={0.7} />
      </G>
      <G fill={colors.shore}>
        <Path d={SHORE_PATH} />
        {PINE_TRANSFORMS.map((transform) => (
          <Path key={transform} d={PINE_PATH} transform={transform} />
        ))}
      </G>
    </>
  );
}
