import type { ReactElement } from 'react';
import { LakeWallpaper } from './LakeWallpaper';

export function Wallpaper(): ReactElement {
  return <LakeWallpaper />;
}
