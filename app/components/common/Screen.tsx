import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/theme';
import { SIZES, SPACING } from '../../theme/tokens';
import { FailureBanner } from './FailureBanner';
import { SnackbarHost } from './SnackbarHost';
import { ThemedSystemBars } from './ThemedSystemBars';

interface ScreenProps {
  /** Drawn edge to edge behind everything else. */
  background?: ReactNode;
  header?: ReactNode;
  /** Floats over the bottom of the content. */
  toolbar?: ReactNode;
  /** Sits below the content and above the keyboard. */
  footer?: ReactNode;
  /** Keeps the snackbar off a column of buttons, where a repeated tap would press its action. */
  snackbarRightInset?: number;
  /** False for a screen without inputs that must keep its size under another screen's keyboard. */
  shouldAvoidKeyboard?: boolean;
  children: ReactNode;
}

/** The frame of every screen: insets, keyboard avoidance, the failure banner and the snackbar. */
export function Screen({
  background,
  header,
  toolbar,
  footer,
  snackbarRightInset = 0,
  shouldAvoidKeyboard = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const insetPadding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };

  return (
    // The keyboard covers the bottom inset, so the offset takes that padding back.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={shouldAvoidKeyboard && isFocused}
      keyboardVerticalOffset={-bottom}
      style={styles.screen}
    >
      {isFocused && <ThemedSystemBars />}
      {background}
      <View style={[styles.column, insetPadding]}>
        {header}
        <FailureBanner />
        <View style={styles.content}>
          {children}
          <View style={styles.overlay}>
            <View style={{ marginRight: snackbarRightInset }}>{isFocused && <SnackbarHost />}</View>
            {toolbar}
          </View>
        </View>
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
  content: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: SIZES.gutter,
    right: SIZES.gutter,
    bottom: SPACING.md,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
}));
