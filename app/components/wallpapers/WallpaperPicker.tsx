import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ANIMATED_WALLPAPER_IDS,
  STATIC_WALLPAPER_IDS,
} from '../../domain/wallpapers/wallpaperSettings';
import { useWallpaper } from '../../hooks/wallpapers/useWallpaper';
import { useRuntime } from '../../runtime/runtimeContext';
import { SPACING } from '../../theme/tokens';
import { ANIMATED_WALLPAPER_NAMES } from '../../theme/wallpapers/animated/animatedWallpaperNames';
import { STATIC_WALLPAPER_NAMES } from '../../theme/wallpapers/static/staticWallpaperNames';
import { AnimatedWallpaperThumbnail } from './animated/AnimatedWallpaperThumbnail';
import { PhotoOptions } from './PhotoOptions';
import { StaticWallpaper } from './static/StaticWallpaper';
import { WallpaperSection } from './WallpaperSection';
import { WallpaperTile } from './WallpaperTile';

export function WallpaperPicker(): ReactElement {
  const { changeSettings } = useRuntime().stores.settings;
  const wallpaper = useWallpaper();
  return (
    <View style={styles.sections}>
      <WallpaperSection title="Still">
        {STATIC_WALLPAPER_IDS.map((id) => (
          <WallpaperTile
            key={id}
            name={STATIC_WALLPAPER_NAMES[id]}
            isSelected={wallpaper.kind === 'static' && wallpaper.id === id}
            onSelect={() => changeSettings({ wallpaper: { kind: 'static', id } })}
          >
            <StaticWallpaper id={id} />
          </WallpaperTile>
        ))}
      </WallpaperSection>
      <WallpaperSection title="Animated">
        {ANIMATED_WALLPAPER_IDS.map((id) => (
          <WallpaperTile
            key={id}
            name={ANIMATED_WALLPAPER_NAMES[id]}
            isSelected={wallpaper.kind === 'animated' && wallpaper.id === id}
            onSelect={() => changeSettings({ wallpaper: { kind: 'animated', id } })}
          >
            <AnimatedWallpaperThumbnail id={id} />
          </WallpaperTile>
        ))}
      </WallpaperSection>
      <WallpaperSection title="Your photo">
        <PhotoOptions />
      </WallpaperSection>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.lg },
});
