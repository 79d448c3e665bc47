import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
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
  /** Rendered below the content and above the keyboard. */
  footer?: ReactNode;
  /** Keeps the snackbar off a column of buttons, where a repeated tap would press its action. */
  snackbarRightInset?: number;
  /** False for a screen without inputs that must keep its size under another screen's keyboard. */
  shouldAvoidKeyboard?: boolean;
  /** False for a screen that positions `FailureBanner` itself. */
  hasFailureBanner?: boolean;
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
  hasFailureBanner = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const keyboardHeight = useKeyboardHeight();
  const insetPadding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: shouldAvoidKeyboard && isFocused ? Math.max(bottom, keyboardHeight) : bottom,
    paddingLeft: left,
  };

  return (
    <View style={styles.screen}>
      {isFocused && <ThemedSystemBars />}
      {background}
      <View style={[styles.column, insetPadding]}>
        {header}
        {hasFailureBanner && <FailureBanner style={styles.banner} />}
        <View style={styles.content}>
          {children}
          <View style={styles.overlay}>
            <View style={{ marginRight: snackbarRightInset }}>{isFocused && <SnackbarHost />}</View>
            {toolbar}
          </View>
        </View>
        {footer}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
  banner: { paddingHorizontal: SIZES.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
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
