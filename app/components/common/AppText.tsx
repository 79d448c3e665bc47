import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorRole } from '../../theme/palettes';
import { useTheme } from '../../theme/theme';
import { getTextStyle, type TextVariant } from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  colorRole?: ColorRole;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  colorRole = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, fonts } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        getTextStyle(variant, fonts),
        { color: colors[colorRole], textAlign: isCentered ? 'center' : 'left' },
        style,
      ]}
    />
  );
}
