import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { applyAlpha } from '../../theme/colorUtilities';
import { useTheme } from '../../theme/theme';
import { SIZES } from '../../theme/tokens';
import { getTextStyle, type TextVariant } from '../../theme/typography';

const SELECTION_ALPHA = 0.35;

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  accessibilityLabel: string;
  variant?: TextVariant;
}

/** A themed input without a frame. `TextField` adds the frame and the error. */
export function AppTextInput({
  accessibilityLabel,
  variant = 'body',
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors, fonts } = useTheme();
  // A line height misaligns the cursor in Android's text input.
  const { fontFamily, fontSize } = getTextStyle(variant, fonts);
  return (
    <TextInput
      aria-label={accessibilityLabel}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      selectionColor={applyAlpha(colors.accent, SELECTION_ALPHA)}
      selectionHandleColor={colors.accent}
      {...inputProps}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, minHeight: SIZES.touchTarget, padding: 0 },
});
