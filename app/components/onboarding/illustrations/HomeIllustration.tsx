import { type ReactElement, useId } from 'react';
import { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { useLocale } from '../../../hooks/useLocale';
import { useTheme } from '../../../theme/theme';
import { LakeArtwork } from './LakeArtwork';
import { ConcentricCircles, SvgCard, SvgLabel } from './primitives';

const PHONE_BOUNDS = { x: 122, y: 18, width: 120, height: 232, rx: 20 };

export function HomeIllustration(): ReactElement {
  const { colors, isDark } = useTheme();
  const { formatTime } = useLocale();
  const clipId = useId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect {...PHONE_BOUNDS} />
        </ClipPath>
      </Defs>
      <ConcentricCircles />
      <G clipPath={`url(#${clipId})`}>
        <G transform="translate(34 18) scale(0.68)">
          <LakeArtwork hasSkyDetails={false} />
        </G>
      </G>
      <Rect
        {...PHONE_BOUNDS}
        fill="none"
        stroke={isDark ? colors.outline : colors.primary}
        strokeWidth={4}
      />
      <SvgLabel x={136} y={62} variant="section">
        {formatTime('07:30')}
      </SvgLabel>
      <Rect x={136} y={70} width={44} height={4} rx={2} fill={colors.text} opacity={0.35} />
      <SvgCard x={38} y={112} width={104} height={42} />
      <SvgCard x={218} y={178} width={112} height={42} />
      <G fill="none" stroke={colors.accent} strokeWidth={3.5} strokeLinecap="round">
        <Circle cx={61} cy={133} r={10} opacity={0.2} />
        <Path d="M61 123a10 10 0 1 1-8.7 15" />
      </G>
      <SvgLabel x={81} y={138} variant="smallStrong">
        Water
      </SvgLabel>
      <Circle cx={241} cy={199} r={11} fill={colors.accent} />
      <Path
        d="M236 199l3.5 3.5 6.5-7"
        fill="none"
        stroke={colors.card}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <SvgLabel x={260} y={204} variant="smallStrong">
        Laundry
      </SvgLabel>
    </>
  );
}
