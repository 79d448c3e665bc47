import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { DEFAULT_FONT_ASSETS, DEFAULT_FONT_FAMILIES } from '../theme/fonts';
import { DARK_PALETTE, LIGHT_PALETTE } from '../theme/palettes';
import type { Theme } from '../theme/theme';

/** Returns the theme, or null until its fonts load. A font that fails falls back to the system's. */
export function useAppTheme(): Theme | null {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const [areFontsLoaded, fontError] = useFonts({ ...DEFAULT_FONT_ASSETS, ...Ionicons.font });
  const theme = useMemo(() => ({ ...palette, fonts: DEFAULT_FONT_FAMILIES }), [palette]);
  return areFontsLoaded || fontError !== null ? theme : null;
}
