import { type ReactElement, useEffect, useId } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/runtimeContext';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { SlideInView } from './SlideInView';
import { TextButton } from './TextButton';

const LINE_HEIGHT = 24;

/** The bottom padding that keeps a screen's controls clear of a one-line snackbar. */
export const SNACKBAR_CLEARANCE = SIZES.touchTarget + SPACING.sm;
/** The same for a snackbar of three lines, the most that it shows. */
export const MAX_SNACKBAR_CLEARANCE = SNACKBAR_CLEARANCE + 2 * LINE_HEIGHT;

/** Shows the snackbar store's message, unless a host that mounted later covers this one. */
export function SnackbarHost(): ReactElement {
  const styles = useStyles();
  const { snackbar } = useRuntime().stores;
  const hostId = useId();
  const message = useStore(snackbar, (state) =>
    state.hostIds.at(-1) === hostId ? state.message : null,
  );

  useEffect(() => snackbar.registerHost(hostId), [snackbar, hostId]);

  function handleActionPress(): void {
    snackbar.dismissMessage();
    message?.action?.onPress();
  }

  return (
    <View aria-live="polite">
      {message && (
        <SlideInView distance={SPACING.md} style={styles.snackbar}>
          <AppText colorRole="onPrimary" numberOfLines={3} style={styles.text}>
            {message.text}
          </AppText>
          {message.action && (
            <TextButton
              label={message.action.label}
              colorRole="onPrimary"
              onPress={handleActionPress}
            />
          )}
        </SlideInView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  snackbar: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.primary,
  },
  text: { flex: 1, marginVertical: SPACING.md },
}));
