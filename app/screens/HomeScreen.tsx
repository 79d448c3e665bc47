import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Screen } from '../components/common/Screen';
import { HomeContent } from '../components/home/HomeContent';
import { HomeToolbar } from '../components/home/HomeToolbar';
import { LakeWallpaper } from '../components/wallpapers/LakeWallpaper';
import { useSettings } from '../hooks/useSettings';
import { useSwipeGesture } from '../hooks/useSwipeGesture';
import type { ScreenProps } from '../navigation/routes';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const isToolbarVisible = useSettings((settings) => settings.isToolbarVisible);
  const swipeGesture = useSwipeGesture({
    up: () => navigation.navigate('Drawer'),
    left: () => navigation.navigate('Tasks'),
  });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.gestureArea}>
        <Screen
          shouldAvoidKeyboard={false}
          background={<LakeWallpaper />}
          toolbar={isToolbarVisible && <HomeToolbar />}
        >
          <HomeContent />
        </Screen>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  gestureArea: { flex: 1 },
});
