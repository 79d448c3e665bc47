import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { getTintColor } from '../../../theme/colorUtilities';
import { useTheme } from '../../../theme/theme';
import { ConcentricCircles, SvgCard, SvgLabel } from './primitives';

const DROP_PATH = 'M70 67c5 6 8 10 8 14a8 8 0 0 1-16 0c0-4 3-8 8-14Z';
const CUP_PATH =
  'M93 192h14v7a6 6 0 0 1-6 6h-2a6 6 0 0 1-6-6ZM107 194h2a3 3 0 0 1 0 6h-2M98 185v3M103 185v3';
const BELL_PATH = 'M0-11a8 8 0 0 1 8 8v5l3 5h-22l3-5v-5a8 8 0 0 1 8-8ZM-3.5 9h7a3.5 3.5 0 0 1-7 0Z';

export function NotificationsIllustration(): ReactElement {
  const { colors } = useTheme();
  const tintColor = getTintColor(colors.accent);
  return (
    <>
      <ConcentricCircles />
      <SvgCard x={36} y={44} width={262} height={108} />
      <Circle cx={70} cy={79} r={19} fill={tintColor} />
      <Path d={DROP_PATH} fill={colors.accent} />
      <SvgLabel x={100} y={75} variant="bodyStrong">
        Water
      </SvgLabel>
      <SvgLabel x={100} y={94} variant="small" colorRole="secondaryText">
        Time for a glass.
      </SvgLabel>
      <Rect x={100} y={108} width={102} height={30} rx={15} fill={colors.primary} />
      <SvgLabel x={151} y={127} textAnchor="middle" colorRole="onPrimary">
        Log a glass
      </SvgLabel>
      <G transform="translate(294 48) rotate(14)">
        <Circle r={23} fill={colors.accent} />
        <Path d={BELL_PATH} fill={colors.card} />
      </G>
      <SvgCard x={66} y={164} width={262} height={64} />
      <Circle cx={101} cy={196} r={19} fill={tintColor} />
      <Path
        d={CUP_PATH}
        fill="none"
        stroke={colors.accent}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
      <SvgLabel x={131} y={192} variant="bodyStrong">
        Work finished
      </SvgLabel>
      <SvgLabel x={131} y={211} variant="small" colorRole="secondaryText">
        Time for a break.
      </SvgLabel>
    </>
  );
}
