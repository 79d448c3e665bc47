import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DEFAULT_FONT_FAMILIES, type FontFamilies } from './fonts';
import { LIGHT_PALETTE, type Palette } from './palettes';

export interface Theme extends Palette {
  fonts: FontFamilies;
}

/** The default serves the recovery screen, which renders outside every provider. */
export const ThemeContext = createContext<Theme>({
  ...LIGHT_PALETTE,
  fonts: DEFAULT_FONT_FAMILIES,
});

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
