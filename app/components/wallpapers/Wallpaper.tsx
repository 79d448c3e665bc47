import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWallpaper } from '../../hooks/wallpapers/useWallpaper';
import { AnimatedWallpaper } from './animated/AnimatedWallpaper';
import { PhotoWallpaper } from './PhotoWallpaper';
import { StaticWallpaper } from './static/StaticWallpaper';

/** Fills its parent with the chosen wallpaper. */
export function Wallpaper(): ReactElement {
  const wallpaper = useWallpaper();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
      {wallpaper.kind === 'static' && <StaticWallpaper id={wallpaper.id} />}
      {wallpaper.kind === 'animated' && <AnimatedWallpaper id={wallpaper.id} />}
      {wallpaper.kind === 'photo' && <PhotoWallpaper photo={wallpaper} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
