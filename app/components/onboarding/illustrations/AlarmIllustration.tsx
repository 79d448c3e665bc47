import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useLocale } from '../../../hooks/useLocale';
import { useTheme } from '../../../theme/theme';
import { ConcentricCircles, SvgCard, SvgLabel } from './primitives';

const HOUR_ANGLES = Array.from({ length: 12 }, (_, hour) => hour * 30);
const BELL_ANGLES = [-36, 36];

export function AlarmIllustration(): ReactElement {
  const { colors } = useTheme();
  const { formatTime } = useLocale();
  return (
    <>
      <ConcentricCircles />
      <G transform="translate(182 140)" fill="none" strokeLinecap="round" strokeLinejoin="round">
        {BELL_ANGLES.map((angle) => (
          <G key={angle} transform={`rotate(${angle})`}>
            <Path d="M0-80V86" stroke={colors.primary} strokeWidth={7} />
            <Path d="M-27-77a27 22 0 0 1 54 0Z" fill={colors.accent} />
            <Path
              d="M-18-107q18-9 36 0M-11-119q11-4 22 0"
              stroke={colors.accent}
              strokeWidth={3}
              opacity={0.5}
            />
          </G>
        ))}
        <Circle r={67} fill={colors.card} stroke={colors.primary} strokeWidth={7} />
        {HOUR_ANGLES.map((angle) => (
          <Path
            key={angle}
            d="M0-55v5"
            transform={`rotate(${angle})`}
            stroke={colors.outline}
            strokeWidth={2}
          />
        ))}
        <Path d="M-29 0H0V-42" stroke={colors.text} strokeWidth={5} />
        <Path d="M-5 9L22-39" stroke={colors.accent} strokeWidth={2} />
        <Circle r={6} fill={colors.accent} />
      </G>
      <SvgCard x={226} y={148} width={112} height={38} radius={19} />
      <Path
        d="M242 167l4 4 8-9"
        fill="none"
        stroke={colors.success}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <SvgLabel x={291} y={172} variant="smallStrong" textAnchor="middle">
        {formatTime('09:00')}
      </SvgLabel>
    </>
  );
}
