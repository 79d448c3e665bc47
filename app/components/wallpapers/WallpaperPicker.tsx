import type { ReactElement } from 'react';
import {
  ANIMATED_WALLPAPER_IDS,
  STATIC_WALLPAPER_IDS,
} from '../../domain/wallpapers/wallpaperSettings';
import { useWallpaper } from '../../hooks/wallpapers/useWallpaper';
import { useRuntime } from '../../runtime/runtimeContext';
import { ANIMATED_WALLPAPER_NAMES } from '../../theme/wallpapers/animated/animatedWallpaperNames';
import { STATIC_WALLPAPER_NAMES } from '../../theme/wallpapers/static/staticWallpaperNames';
import { OptionTile } from '../common/OptionTile';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { AnimatedWallpaperThumbnail } from './animated/AnimatedWallpaperThumbnail';
import { PhotoOptions } from './PhotoOptions';
import { StaticWallpaper } from './static/StaticWallpaper';
import { WallpaperSection } from './WallpaperSection';

export function WallpaperPicker(): ReactElement {
  const { changeSettings } = useRuntime().stores.settings;
  const wallpaper = useWallpaper();
  return (
    <ScreenScrollView>
      <WallpaperSection title="Still">
        {STATIC_WALLPAPER_IDS.map((id) => (
          <OptionTile
            key={id}
            shape="portrait"
            label={STATIC_WALLPAPER_NAMES[id]}
            isSelected={wallpaper.kind === 'static' && wallpaper.id === id}
            onSelect={() => changeSettings({ wallpaper: { kind: 'static', id } })}
          >
            <StaticWallpaper id={id} />
          </OptionTile>
        ))}
      </WallpaperSection>
      <WallpaperSection title="Animated">
        {ANIMATED_WALLPAPER_IDS.map((id) => (
          <OptionTile
            key={id}
            shape="portrait"
            label={ANIMATED_WALLPAPER_NAMES[id]}
            isSelected={wallpaper.kind === 'animated' && wallpaper.id === id}
            onSelect={() => changeSettings({ wallpaper: { kind: 'animated', id } })}
          >
            <AnimatedWallpaperThumbnail id={id} />
          </OptionTile>
        ))}
      </WallpaperSection>
      <WallpaperSection title="Your photo">
        <PhotoOptions />
      </WallpaperSection>
    </ScreenScrollView>
  );
}
