import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../theme/theme';
import { RADII } from '../../../theme/tokens';
import { ConcentricCircles, SvgCard, SvgLabel } from './primitives';

const BASELINE_Y = 196;
const COLUMN_WIDTH = 33;
const BARS = [
  { label: 'F', height: 66 },
  { label: 'S', height: 84 },
  { label: 'S', height: 72 },
  { label: 'M', height: 50 },
  { label: 'T', height: 55 },
  { label: 'W', height: 47 },
  { label: 'T', height: 31, isToday: true },
];

export function UsageIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <ConcentricCircles />
      <SvgCard x={40} y={36} width={284} height={196} />
      <SvgLabel x={58} y={63} colorRole="secondaryText">
        Example
      </SvgLabel>
      <SvgLabel x={58} y={92} variant="title">
        2 h 46 min
      </SvgLabel>
      <Path d="M58 138H280" stroke={colors.outline} strokeDasharray="3 3" />
      <SvgLabel x={287} y={142} colorRole="secondaryText">
        avg
      </SvgLabel>
      {BARS.map(({ label, height, isToday }, index) => (
        <G key={index} transform={`translate(${58 + index * COLUMN_WIDTH} ${BASELINE_Y})`}>
          <Rect
            y={-height}
            width={22}
            height={height}
            rx={RADII.bar}
            fill={colors.accent}
            opacity={isToday ? 1 : 0.36}
          />
          <SvgLabel x={11} y={19} textAnchor="middle" colorRole="secondaryText">
            {label}
          </SvgLabel>
        </G>
      ))}
    </>
  );
}
