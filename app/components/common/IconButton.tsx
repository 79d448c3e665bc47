import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { getForegroundColor, getTintColor } from '../../theme/colorUtilities';
import { useTheme } from '../../theme/theme';
import { RADII, SIZES, SMALL_CONTROL_PRESSED_SCALE } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

type IconButtonVariant = 'plain' | 'outlined' | 'tinted' | 'filled';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  variant?: IconButtonVariant;
  /** The fill of a `filled` button, and otherwise the icon's color. */
  color?: string;
  /** The visible diameter. Hit slop keeps the touch target at 48. */
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
  onLongPress?(): void;
}

function getVariantStyle(
  variant: IconButtonVariant,
  color: string,
  borderColor: string,
): ViewStyle {
  switch (variant) {
    case 'plain':
      return {};
    case 'outlined':
      return { borderWidth: 1, borderColor };
    case 'tinted':
      return { backgroundColor: getTintColor(color) };
    case 'filled':
      return { backgroundColor: color };
  }
}

export function IconButton({
  icon,
  accessibilityLabel,
  variant = 'plain',
  color,
  size = SIZES.touchTarget,
  isDisabled = false,
  style,
  onPress,
  onLongPress,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const baseColor = color ?? (variant === 'filled' ? colors.primary : colors.text);
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      hitSlop={Math.max(0, (SIZES.touchTarget - size) / 2)}
      pressedScale={SMALL_CONTROL_PRESSED_SCALE}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[
        styles.button,
        { width: size, height: size },
        getVariantStyle(variant, baseColor, colors.border),
        style,
      ]}
    >
      <Icon name={icon} color={variant === 'filled' ? getForegroundColor(baseColor) : baseColor} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
