import { memo, type ReactElement } from 'react';
import { getLocalTime, toMinuteOfDay } from '../../../domain/time/timeOfDay';
import type { AnimatedWallpaperId } from '../../../domain/wallpapers/wallpaperSettings';
import { useIsScreenVisible, useMinuteStartMs } from '../../../hooks/useSystemState';
import { useFrameClock } from '../../../hooks/wallpapers/animated/useFrameClock';
import { useIsMotionReduced } from '../../../hooks/wallpapers/animated/useIsMotionReduced';
import { WallpaperScene } from './WallpaperScene';

interface AnimatedWallpaperProps {
  id: AnimatedWallpaperId;
}

/** Fills its parent. Memoized, because Skia redraws a canvas on every React render. */
export const AnimatedWallpaper = memo(function AnimatedWallpaper({
  id,
}: AnimatedWallpaperProps): ReactElement {
  const isScreenVisible = useIsScreenVisible();
  const isMotionReduced = useIsMotionReduced();
  const loopProgress = useFrameClock(isScreenVisible && !isMotionReduced);
  const minuteOfDay = toMinuteOfDay(getLocalTime(useMinuteStartMs()));

  return <WallpaperScene id={id} minuteOfDay={minuteOfDay} loopProgress={loopProgress} />;
});
