import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { getForegroundColor } from '../../theme/colorUtilities';
import type { ThemeColors } from '../../theme/palettes';
import { useTheme } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

export interface ButtonProps {
  label: string;
  /** Names the item when `label` alone does not. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  /** Replaces the variant's fill, for example with a habit's color. */
  color?: string;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

function getButtonColors(
  colors: ThemeColors,
  variant: ButtonVariant,
  customColor: string | undefined,
): { fill: string; border: string; content: string } {
  if (variant === 'plain') {
    return { fill: 'transparent', border: 'transparent', content: customColor ?? colors.text };
  }
  if (variant === 'secondary') {
    return { fill: colors.card, border: colors.border, content: customColor ?? colors.text };
  }
  const fill = customColor ?? (variant === 'destructive' ? colors.error : colors.primary);
  return { fill, border: fill, content: getForegroundColor(fill) };
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  color,
  icon,
  isCompact = false,
  isDisabled = false,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const { fill, border, content } = getButtonColors(useTheme().colors, variant, color);
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      hitSlop={isCompact ? SPACING.xs : 0}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
    >
      {icon && <Icon name={icon} color={content} size={isCompact ? SIZES.iconSmall : SIZES.icon} />}
      <AppText
        isCentered
        variant={isCompact ? 'smallStrong' : 'bodyStrong'}
        style={[styles.label, { color: content }]}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
    borderWidth: 1,
  },
  compact: { minHeight: 40, gap: 6, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});
