import { useMemo } from 'react';
import { getHomeAccent, getHomePalette } from '../../theme/homePalette';
import { createTheme, type Theme, useTheme } from '../../theme/theme';
import { useRequestedAccent } from '../customize/useRequestedAccent';
import { useSettings } from '../useSettings';
import { useWallpaperColors } from '../wallpapers/useWallpaperColors';

/** Derives, from the app's theme, the theme of everything drawn on the wallpaper. */
export function useHomeTheme(): Theme {
  const appTheme = useTheme();
  const themeId = useSettings((settings) => settings.themeId);
  const { backgroundColor, dominantColor } = useWallpaperColors(appTheme);
  const palette = getHomePalette(themeId, backgroundColor);
  const requestedAccent = useRequestedAccent(palette, dominantColor);
  const accent = getHomeAccent(requestedAccent, palette, backgroundColor);
  const font = appTheme.fonts.display;
  return useMemo(() => createTheme(palette, accent, font), [palette, accent, font]);
}
