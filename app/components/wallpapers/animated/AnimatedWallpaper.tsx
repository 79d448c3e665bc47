import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnimatedWallpaperId } from '../../../domain/wallpapers/wallpaperSettings';
import { getAnimatedWallpaperColors } from '../../../theme/wallpapers/animated/animatedWallpaperColors';

export function AnimatedWallpaper({ id }: { id: AnimatedWallpaperId }): ReactElement {
  const { backgroundColor } = getAnimatedWallpaperColors(id, 0);
  return <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor }]} />;
}
