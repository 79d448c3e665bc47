import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { TOOLBAR_CLEARANCE } from '../components/common/FloatingToolbar';
import { Screen } from '../components/common/Screen';
import { HomeClock } from '../components/home/HomeClock';
import { HomeToolbar } from '../components/home/HomeToolbar';
import { LakeWallpaper } from '../components/wallpapers/LakeWallpaper';
import { useSwipeGesture } from '../hooks/useSwipeGesture';
import type { ScreenProps } from '../navigation/routes';
import { SIZES, SPACING } from '../theme/tokens';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const swipeGesture = useSwipeGesture({ up: () => navigation.navigate('Drawer') });
  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.gestureArea}>
        <Screen background={<LakeWallpaper />} toolbar={<HomeToolbar />}>
          <View style={styles.content}>
            <View style={styles.clock}>
              <HomeClock />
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
    gap: SPACING.lg,
    paddingHorizontal: SIZES.gutter,
    paddingBottom: TOOLBAR_CLEARANCE,
  },
  clock: { paddingTop: SPACING.xl, paddingHorizontal: SPACING.sm },
});
