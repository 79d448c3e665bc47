import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Screen } from '../components/common/Screen';
import { HomeContent } from '../components/home/HomeContent';
import { HomeToolbar } from '../components/home/HomeToolbar';
import { Wallpaper } from '../components/wallpapers/Wallpaper';
import { useOpenCustomize } from '../hooks/home/useOpenCustomize';
import { useSwipeGesture } from '../hooks/useSwipeGesture';
import type { ScreenProps } from '../navigation/routes';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const openCustomize = useOpenCustomize();
  const swipeGesture = useSwipeGesture({
    up: () => navigation.navigate('Drawer'),
    left: () => navigation.navigate('Tasks'),
  });

  return (
    <GestureDetector gesture={swipeGesture}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLongPress={openCustomize}
        style={styles.gestureArea}
      >
        <Screen
          shouldAvoidKeyboard={false}
          background={<Wallpaper />}
          toolbar={<HomeToolbar />}
        >
          <HomeContent />
        </Screen>
      </Pressable>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  gestureArea: { flex: 1 },
});
