import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { TOOLBAR_CLEARANCE } from '../components/common/FloatingToolbar';
import { Screen } from '../components/common/Screen';
import { SNACKBAR_CLEARANCE } from '../components/common/SnackbarHost';
import { HabitsWidget } from '../components/home/HabitsWidget';
import { HomeClock } from '../components/home/HomeClock';
import { HomeToolbar } from '../components/home/HomeToolbar';
import { WaterReminderHint } from '../components/home/WaterReminderHint';
import { WIDGET_CHROME_HEIGHT } from '../components/home/WidgetCard';
import { WIDGET_ROW_HEIGHT } from '../components/home/widgetRow';
import { LakeWallpaper } from '../components/wallpapers/LakeWallpaper';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { useSwipeGesture } from '../hooks/useSwipeGesture';
import type { ScreenProps } from '../navigation/routes';
import { SIZES, SPACING } from '../theme/tokens';

/** What the smallest phone fits; it applies until the widget area is measured. */
const DEFAULT_ROW_COUNT = 4;

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const swipeGesture = useSwipeGesture({
    up: () => navigation.navigate('Drawer'),
    left: () => navigation.navigate('Tasks'),
  });
  const [widgetArea, handleWidgetAreaLayout] = useMeasuredSize();
  const rowCount = widgetArea
    ? Math.floor((widgetArea.height - WIDGET_CHROME_HEIGHT) / WIDGET_ROW_HEIGHT)
    : DEFAULT_ROW_COUNT;

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.gestureArea}>
        <Screen background={<LakeWallpaper />} toolbar={<HomeToolbar />}>
          <View style={styles.content}>
            <View style={styles.clock}>
              <HomeClock />
              <WaterReminderHint />
            </View>
            <View onLayout={handleWidgetAreaLayout} style={styles.widgetArea}>
              <HabitsWidget rowCount={rowCount} />
            </View>
          </View>
        </Screen>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  gestureArea: { flex: 1 },
  content: {
    flex: 1,
    paddingHorizontal: SIZES.gutter,
    paddingBottom: TOOLBAR_CLEARANCE + SNACKBAR_CLEARANCE,
  },
  clock: { paddingTop: SPACING.xl, paddingBottom: SPACING.lg, paddingHorizontal: SPACING.sm },
  widgetArea: { flex: 1 },
});
