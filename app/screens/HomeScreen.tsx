import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { FailureBanner } from '../components/common/FailureBanner';
import { Screen } from '../components/common/Screen';
import { CustomizeGestureArea } from '../components/home/CustomizeGestureArea';
import { HomeContent } from '../components/home/HomeContent';
import { HomeToolbar } from '../components/home/HomeToolbar';
import { HomeGestureHint } from '../components/onboarding/HomeGestureHint';
import { Wallpaper } from '../components/wallpapers/Wallpaper';
import { useHomeTheme } from '../hooks/home/useHomeTheme';
import { useOpenCustomize } from '../hooks/home/useOpenCustomize';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { useSwipeGesture } from '../hooks/useSwipeGesture';
import type { ScreenProps } from '../navigation/routes';
import { ThemeContext, useTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const appTheme = useTheme();
  const homeTheme = useHomeTheme();
  const openCustomize = useOpenCustomize();
  const [bannerSize, handleBannerLayout] = useMeasuredSize();
  const swipeGesture = useSwipeGesture({
    up: () => navigation.navigate('Drawer'),
    left: () => navigation.navigate('Tasks'),
  });
  // Home's theme derives from the wallpaper, so the wallpaper's variant follows the app's theme.
  const wallpaper = (
    <ThemeContext value={appTheme}>
      <Wallpaper />
    </ThemeContext>
  );
  // Above the clock, the banner of a failed write would move the row that was just tapped.
  const toolbar = (
    <View>
      <View onLayout={handleBannerLayout}>
        <FailureBanner style={styles.banner} />
      </View>
      <CustomizeGestureArea>
        <HomeToolbar />
      </CustomizeGestureArea>
    </View>
  );

  return (
    <GestureDetector gesture={swipeGesture}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLongPress={openCustomize}
        style={styles.gestureArea}
      >
        <ThemeContext value={homeTheme}>
          <Screen
            shouldAvoidKeyboard={false}
            hasFailureBanner={false}
            background={wallpaper}
            toolbar={toolbar}
          >
            <HomeContent bannerHeight={bannerSize?.height ?? 0} />
          </Screen>
        </ThemeContext>
        <HomeGestureHint />
      </Pressable>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  gestureArea: { flex: 1 },
  banner: { paddingBottom: SPACING.sm },
});
