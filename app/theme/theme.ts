import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Font, FONT_CATALOG } from './fontCatalog';
import { LIGHT_PALETTE, type Palette } from './palettes';
import { getThemeFonts, type ThemeFonts } from './typography';

export interface Theme extends Palette {
  fonts: ThemeFonts;
}

export function createTheme(
  { isDark, colors }: Palette,
  accent: string = colors.accent,
  displayFont: Font = FONT_CATALOG.fraunces,
): Theme {
  return { isDark, colors: { ...colors, accent }, fonts: getThemeFonts(displayFont) };
}

export const ThemeContext = createContext(createTheme(LIGHT_PALETTE));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles for the current theme, built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
