import { useRuntime } from '../../runtime/runtimeContext';
import { ACCENT_SWATCHES, type AccentSwatch } from '../../theme/accentSwatches';
import { useTheme } from '../../theme/theme';
import { THEME_CATALOG } from '../../theme/themeCatalog';
import { useHomeTheme } from '../home/useHomeTheme';
import { useSettings } from '../useSettings';
import { useWallpaperColors } from '../wallpapers/useWallpaperColors';
import { useRequestedAccent } from './useRequestedAccent';

export interface SwatchOption extends AccentSwatch {
  /** The stored value; null stands for the theme's own accent. */
  value: string | null;
  isSelected: boolean;
}

interface AccentPickerState {
  /** Home's accent before any contrast adjustment. */
  color: string;
  swatchOptions: SwatchOption[];
  statusText: string;
  pickColor(accentColor: string | null): void;
}

export function useAccentPicker(): AccentPickerState {
  const { changeSettings } = useRuntime().stores.settings;
  const { themeId, autoTheme, accentColor } = useSettings((settings) => settings);
  const { dominantColor } = useWallpaperColors(useTheme());
  const homeTheme = useHomeTheme();
  const color = useRequestedAccent(homeTheme, dominantColor);

  function listSwatchOptions(): SwatchOption[] {
    const { light, dark } = THEME_CATALOG[themeId];
    const selectedValue = accentColor === null ? null : color;
    return [
      { name: 'Theme color', light: light.colors.accent, dark: dark.colors.accent, value: null },
      ...ACCENT_SWATCHES.map((swatch) => ({
        ...swatch,
        value: homeTheme.isDark ? swatch.dark : swatch.light,
      })),
    ].map((option) => ({ ...option, isSelected: !autoTheme && option.value === selectedValue }));
  }

  function getStatusText(): string {
    if (autoTheme) {
      return dominantColor === null
        ? 'Auto found no color in this wallpaper.'
        : 'From your wallpaper. Picking a color turns Auto off.';
    }
    if (color !== homeTheme.colors.accent) {
      return `Shown ${homeTheme.isDark ? 'lighter' : 'darker'} on Home, so that it stays readable.`;
    }
    return 'Colors the clock and every widget on Home.';
  }

  return {
    color,
    swatchOptions: listSwatchOptions(),
    statusText: getStatusText(),
    pickColor: (value) => changeSettings({ accentColor: value, autoTheme: false }),
  };
}
