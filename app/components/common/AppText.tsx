import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColorRole, WALLPAPER_TEXT_SHADOW } from '../../theme/palettes';
import { useTheme } from '../../theme/theme';
import { getTextStyle, type TextVariant } from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  colorRole?: ColorRole;
  isCentered?: boolean;
  /** Defaults to true for `appName`, the variant of Home's favorites. */
  isOnWallpaper?: boolean;
}

export function AppText({
  variant = 'body',
  colorRole = 'text',
  isCentered = false,
  isOnWallpaper = variant === 'appName',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, fonts, isDark } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        getTextStyle(variant, fonts),
        { color: colors[colorRole], textAlign: isCentered ? 'center' : 'left' },
        isOnWallpaper && isDark && WALLPAPER_TEXT_SHADOW,
        style,
      ]}
    />
  );
}
