import type { ReactElement } from 'react';
import type { AnimatedWallpaperId } from '../../../domain/wallpapers/wallpaperSettings';
import { AnimatedWallpaper } from './AnimatedWallpaper';

export function AnimatedWallpaperThumbnail({ id }: { id: AnimatedWallpaperId }): ReactElement {
  return <AnimatedWallpaper id={id} />;
}
