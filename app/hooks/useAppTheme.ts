import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { getLegibleColor } from '../theme/colorUtilities';
import { BODY_FONT, FONT_CATALOG } from '../theme/fontCatalog';
import { createTheme, type Theme } from '../theme/theme';
import { getThemePalette } from '../theme/themeCatalog';
import { useLoadedFont } from './customize/useLoadedFont';
import { useRequestedAccent } from './customize/useRequestedAccent';
import { useSettings } from './useSettings';
import { useWallpaperColors } from './wallpapers/useWallpaperColors';

/** Returns the theme; null only at start-up, until the first fonts have loaded or failed. */
export function useAppTheme(): Theme | null {
  const themeId = useSettings((settings) => settings.themeId);
  const fontId = useSettings((settings) => settings.fontId);
  const palette = getThemePalette(themeId, useColorScheme() === 'dark');
  const { dominantColor } = useWallpaperColors(palette);
  const accent = getLegibleColor(useRequestedAccent(palette, dominantColor), palette);
  const font = useLoadedFont(FONT_CATALOG[fontId]);
  const bodyFont = useLoadedFont(BODY_FONT);
  const [areIconsLoaded, iconError] = useFonts(Ionicons.font);

  const theme = useMemo(() => font && createTheme(palette, accent, font), [palette, accent, font]);
  const isReady = bodyFont !== null && (areIconsLoaded || iconError !== null);
  return isReady ? theme : null;
}
