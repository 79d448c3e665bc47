import { memo, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { toMinuteOfDay } from '../../../domain/time/timeOfDay';
import type { AnimatedWallpaperId } from '../../../domain/wallpapers/wallpaperSettings';
import { WallpaperScene } from './WallpaperScene';

/** Day and night is shown shortly before sunset. */
const THUMBNAIL_MINUTE = toMinuteOfDay('18:40');

interface AnimatedWallpaperThumbnailProps {
  id: AnimatedWallpaperId;
}

/** Fills its parent with the first frame of a wallpaper, which is drawn once. */
export const AnimatedWallpaperThumbnail = memo(function AnimatedWallpaperThumbnail({
  id,
}: AnimatedWallpaperThumbnailProps): ReactElement {
  const loopProgress = useSharedValue(0);
  return <WallpaperScene id={id} minuteOfDay={THUMBNAIL_MINUTE} loopProgress={loopProgress} />;
});
