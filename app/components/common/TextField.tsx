import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<AppTextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  leading?: ReactNode;
  trailing?: ReactNode;
  error?: string;
  frameStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  leading,
  trailing,
  error,
  frameStyle,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          error !== undefined && styles.invalidFrame,
          frameStyle,
        ]}
      >
        {leading}
        <AppTextInput
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: colors.error },
  input: { flex: 1, paddingVertical: SPACING.md },
}));
