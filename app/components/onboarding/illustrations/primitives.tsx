import type { ReactElement } from 'react';
import { Circle, G, Rect, Text, type TextProps } from 'react-native-svg';
import type { ColorRole } from '../../../theme/palettes';
import { useTheme } from '../../../theme/theme';
import { RADII } from '../../../theme/tokens';
import { getTextStyle, type TextVariant } from '../../../theme/typography';

const SHADOW_OFFSET = 5;

interface SvgCardProps {
  x: number;
  y: number;
  width: number;
  height: number;
  radius?: number;
}

export function SvgCard({ radius = RADII.card, ...bounds }: SvgCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Rect
        {...bounds}
        y={bounds.y + SHADOW_OFFSET}
        rx={radius}
        fill={colors.accent}
        opacity={0.12}
      />
      <Rect {...bounds} rx={radius} fill={colors.card} stroke={colors.border} />
    </>
  );
}

interface SvgLabelProps extends TextProps {
  variant?: TextVariant;
  colorRole?: ColorRole;
}

export function SvgLabel({
  variant = 'captionStrong',
  colorRole = 'text',
  ...textProps
}: SvgLabelProps): ReactElement {
  const { colors, fonts } = useTheme();
  const { fontFamily, fontSize } = getTextStyle(variant, fonts);
  return (
    <Text fontFamily={fontFamily} fontSize={fontSize} fill={colors[colorRole]} {...textProps} />
  );
}

/** Translucent discs around the center of the frame. */
export function ConcentricCircles(): ReactElement {
  const { colors } = useTheme();
  return (
    <G fill={colors.accent} fillOpacity={0.06}>
      <Circle cx={182} cy={134} r={124} />
      <Circle cx={182} cy={134} r={98} />
    </G>
  );
}
