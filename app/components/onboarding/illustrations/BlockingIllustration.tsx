import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../../theme/theme';
import { ConcentricCircles, SvgCard, SvgLabel } from './primitives';

const SHIELD_PATH =
  'M0-88C22-73 44-68 68-66V0C68 44 38 74 0 90C-38 74-68 44-68 0V-66C-44-68-22-73 0-88Z';
const APP_TILES = [
  { transform: 'translate(62 76) rotate(-12)', glyphPath: 'M-6-10L10 0L-6 10Z' },
  { transform: 'translate(300 84) rotate(10)', glyphPath: 'M0 10C-18-2-8-16 0-5C8-16 18-2 0 10Z' },
  { transform: 'translate(68 190) rotate(8)', glyphPath: 'M-11-9H11V6H0L-6 11V6H-11Z' },
  { transform: 'translate(294 196) rotate(-9)', glyphPath: 'M-10-8H10M-10 0H10M-10 8H2' },
];

export function BlockingIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <ConcentricCircles />
      {APP_TILES.map(({ transform, glyphPath }) => (
        <G key={transform} transform={transform}>
          <SvgCard x={-25} y={-25} width={50} height={50} />
          <Path d={glyphPath} fill="none" stroke={colors.outline} strokeWidth={2.2} />
          <Circle cx={22} cy={-22} r={9} fill={colors.primary} />
          <Path d="M18-22h8" stroke={colors.onPrimary} strokeWidth={2.2} />
        </G>
      ))}
      <G transform="translate(182 136)">
        <Path d={SHIELD_PATH} fill={colors.card} stroke={colors.primary} strokeWidth={5} />
        <G fill="none" stroke={colors.accent} strokeWidth={7}>
          <Circle cy={-2} r={45} opacity={0.2} />
          <Path d="M0-47a45 45 0 1 1-42.8 58.9" />
        </G>
        <SvgLabel y={2} variant="section" textAnchor="middle">
          17:32
        </SvgLabel>
        <SvgLabel y={19} colorRole="secondaryText" textAnchor="middle">
          Work
        </SvgLabel>
      </G>
    </G>
  );
}
