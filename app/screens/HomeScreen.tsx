import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Screen } from '../components/common/Screen';
import { CustomizeGestureArea } from '../components/home/CustomizeGestureArea';
import { HomeContent } from '../components/home/HomeContent';
import { HomeToolbar } from '../components/home/HomeToolbar';
import { HomeGestureHint } from '../components/onboarding/HomeGestureHint';
import { Wallpaper } from '../components/wallpapers/Wallpaper';
import { useHomeTheme } from '../hooks/home/useHomeTheme';
import { useOpenCustomize } from '../hooks/home/useOpenCustomize';
import { useSwipeGesture } from '../hooks/useSwipeGesture';
import type { ScreenProps } from '../navigation/routes';
import { ThemeContext, useTheme } from '../theme/theme';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const appTheme = useTheme();
  const homeTheme = useHomeTheme();
  const openCustomize = useOpenCustomize();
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
            background={wallpaper}
            toolbar={
              <CustomizeGestureArea>
                <HomeToolbar />
              </CustomizeGestureArea>
            }
          >
            <HomeContent />
          </Screen>
        </ThemeContext>
        <HomeGestureHint />
      </Pressable>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  gestureArea: { flex: 1 },
});
