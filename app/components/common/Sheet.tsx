import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnLaunchRequest } from '../../hooks/useOnLaunchRequest';
import { SCRIM_COLOR } from '../../theme/palettes';
import { SIZES, SPACING } from '../../theme/tokens';
import { SheetPanel, type SheetProps } from './SheetPanel';
import { SlideInView } from './SlideInView';
import { SNACKBAR_CLEARANCE, SnackbarHost } from './SnackbarHost';

const ENTRANCE_DISTANCE = 160;

/**
 * A bottom sheet, open for as long as it is mounted. Its window is not focusable until it is shown,
 * so `autoFocus` opens the keyboard only for an input that mounts later.
 */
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
        <View style={[styles.column, { paddingTop: insets.top }]}>
          <View style={styles.snackbarArea}>
            <View style={styles.snackbar}>
              <SnackbarHost />
            </View>
          </View>
          <SlideInView distance={ENTRANCE_DISTANCE} style={styles.panel}>
            <SheetPanel {...props} />
          </SlideInView>
        </View>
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
    pointerEvents: 'box-none',
  },
  // Its height ignores the snackbar, so a message never moves the rows of a full-height sheet.
  snackbarArea: { flex: 1, minHeight: SNACKBAR_CLEARANCE, zIndex: 1, pointerEvents: 'box-none' },
  snackbar: {
    // Unlike `flex-end`, an auto margin lets a tall message overflow downward, onto the panel.
    marginTop: 'auto',
    paddingHorizontal: SIZES.gutter,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  panel: { flexShrink: 1 },
});
