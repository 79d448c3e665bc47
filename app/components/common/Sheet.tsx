import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnLaunchRequest } from '../../hooks/useOnLaunchRequest';
import { SCRIM_COLOR } from '../../theme/palettes';
import { SIZES, SPACING } from '../../theme/tokens';
import { SheetPanel, type SheetProps } from './SheetPanel';
import { SlideInView } from './SlideInView';
import { SnackbarHost } from './SnackbarHost';

const ENTRANCE_DISTANCE = 160;

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet(props: SheetProps): ReactElement {
  const { title, onClose } = props;
  const insets = useSafeAreaInsets();
  useOnLaunchRequest(onClose);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* A modal is a separate window on Android, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.window}>
        <Pressable role="button" aria-label="Close sheet" onPress={onClose} style={styles.scrim} />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.column, { paddingTop: insets.top + SPACING.lg }]}
        >
          <View style={styles.snackbar}>
            <SnackbarHost />
          </View>
          <SlideInView distance={ENTRANCE_DISTANCE} style={styles.panel}>
            <SheetPanel {...props} />
          </SlideInView>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: SCRIM_COLOR },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  snackbar: {
    paddingHorizontal: SIZES.gutter,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  panel: { flexShrink: 1 },
});
