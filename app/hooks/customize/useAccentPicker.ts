import { useRuntime } from '../../runtime/runtimeContext';
import { ACCENT_SWATCHES } from '../../theme/accentSwatches';
import { getHomePalette } from '../../theme/homePalette';
import { useTheme } from '../../theme/theme';
import { useHomeTheme } from '../home/useHomeTheme';
import { useSettings } from '../useSettings';
import { useWallpaperColors } from '../wallpapers/useWallpaperColors';

export interface AccentSwatch {
  name: string;
  color: string;
  /** The stored value; null stands for the theme's own accent. */
  value: string | null;
  isSelected: boolean;
}

interface AccentPickerState {
  /** The picked color; under Auto or the theme's own accent, the one that Home shows. */
  color: string;
  swatches: AccentSwatch[];
  statusText: string;
  pickColor(accentColor: string | null): void;
}

export function useAccentPicker(): AccentPickerState {
  const { changeSettings } = useRuntime().stores.settings;
  const { themeId, autoTheme, accentColor } = useSettings((settings) => settings);
  const { dominantColor, backgroundColor } = useWallpaperColors(useTheme());
  const { isDark, colors } = useHomeTheme();
  const color = autoTheme ? colors.accent : (accentColor ?? colors.accent);
  const swatches = [
    {
      name: 'Theme color',
      color: getHomePalette(themeId, backgroundColor).colors.accent,
      value: null,
    },
    ...ACCENT_SWATCHES.map(({ name, light, dark }) => {
      const value = isDark ? dark : light;
      return { name, color: value, value };
    }),
  ];

  function getStatusText(): string {
    if (autoTheme) {
      return dominantColor === null
        ? 'Auto found no color in this wallpaper.'
        : 'From your wallpaper. Picking a color turns Auto off.';
    }
    if (color !== colors.accent) {
      return `Shown ${isDark ? 'lighter' : 'darker'} on Home, so that it stays readable.`;
    }
    return 'Colors the clock and every widget on Home.';
  }

  return {
    color,
    swatches: swatches.map((swatch) => ({
      ...swatch,
      isSelected: !autoTheme && swatch.value === accentColor,
    })),
    statusText: getStatusText(),
    pickColor: (value) => changeSettings({ accentColor: value, autoTheme: false }),
  };
}
