import type { ReactElement } from 'react';
import { Circle, G, Rect, Text, type TextProps } from 'react-native-svg';
import { getSceneColors } from '../../../theme/illustrationColors';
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
  const { colors, isDark } = useTheme();
  return (
    <>
      <Rect
        {...bounds}
        y={bounds.y + SHADOW_OFFSET}
        rx={radius}
        fill={getSceneColors(isDark).shore}
        opacity={0.08}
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
  const { isDark } = useTheme();
  return (
    <G fill={getSceneColors(isDark).orb} fillOpacity={isDark ? 0.06 : 0.45}>
      <Circle cx={182} cy={134} r={124} />
      <Circle cx={182} cy={134} r={98} />
    </G>
  );
}
