import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { createThemedStyles } from '../../theme/theme';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';

const DRAG_ACTIVATION_DISTANCE = 8;
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** A control to the right of the title. */
  action?: ReactNode;
  children: ReactNode;
  /** Called for a drag down, a tap on the scrim, Back and Home. The caller unmounts the sheet. */
  onClose(): void;
}

/** The visible part of a `Sheet`. Its header is the drag handle, and its body scrolls. */
export function SheetPanel({
  title,
  subtitle,
  action,
  children,
  onClose,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight());
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(onClose);
      }
      dragOffset.set(withTiming(0, { duration: DURATIONS_MS.entrance }));
    });

  return (
    <Animated.View style={[styles.panel, { paddingBottom }, dragStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          <View style={styles.titleRow}>
            <AppText role="heading" variant="title" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            {action}
          </View>
          {subtitle !== undefined && <AppText colorRole="secondaryText">{subtitle}</AppText>}
        </View>
      </GestureDetector>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  header: { paddingHorizontal: SIZES.gutter, paddingBottom: SPACING.xs },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: colors.outline,
  },
  titleRow: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
  },
  title: { flex: 1 },
  body: {
    gap: SPACING.md,
    paddingHorizontal: SIZES.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
}));
