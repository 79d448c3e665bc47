import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { PixelRatio, StyleSheet, View, type ViewStyle } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { AnimatedWallpaperId } from '../../../domain/wallpapers/wallpaperSettings';
import { type Size, useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { getAnimatedWallpaperColors } from '../../../theme/wallpapers/animated/animatedWallpaperColors';
import { SCENE_SHADERS } from '../../../theme/wallpapers/animated/sceneShaders';
import { getSceneUniforms } from '../../../theme/wallpapers/animated/sceneUniforms';
import { ShaderCanvas } from './ShaderCanvas';

/** A denser screen gets a smaller canvas, scaled up: a 3x screen shades 44% of its pixels. */
const MAX_SHADED_PIXELS_PER_DP = 2;

interface WallpaperSceneProps {
  id: AnimatedWallpaperId;
  minuteOfDay: number;
  loopProgress: SharedValue<number>;
}

function ScaledScene({
  id,
  minuteOfDay,
  loopProgress,
  size,
}: WallpaperSceneProps & { size: Size }): ReactElement {
  const pixelRatio = PixelRatio.get();
  const scale = Math.max(1, pixelRatio / MAX_SHADED_PIXELS_PER_DP);
  const width = Math.ceil(size.width / scale);
  const height = Math.ceil(size.height / scale);
  const canvasStyle: ViewStyle = { width, height, transform: [{ scale }] };

  return (
    <View style={canvasStyle}>
      <ShaderCanvas
        source={SCENE_SHADERS[id]}
        uniforms={getSceneUniforms(id, { width, height, pixelRatio }, minuteOfDay)}
        loopProgress={loopProgress}
      />
    </View>
  );
}

/** Fills its parent with a scene, or with the scene's plain color if its shader fails to compile. */
export function WallpaperScene(props: WallpaperSceneProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const { backgroundColor } = getAnimatedWallpaperColors(props.id, props.minuteOfDay);

  return (
    <View
      aria-hidden
      testID="wallpaper-scene"
      onLayout={handleLayout}
      style={[StyleSheet.absoluteFill, styles.scene, { backgroundColor }]}
    >
      {/* The key also keeps a new shader from being drawn with the uniforms of the previous one. */}
      <ErrorBoundary key={props.id} fallback={null}>
        {size !== null && <ScaledScene {...props} size={size} />}
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
