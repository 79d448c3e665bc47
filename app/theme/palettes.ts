export interface ThemeColors {
  background: string;
  card: string;
  surface: string;
  border: string;
  /** The outline of a control, at 3:1 against the backgrounds. */
  outline: string;
  text: string;
  secondaryText: string;
  primary: string;
  onPrimary: string;
  accent: string;
  success: string;
  error: string;
}

export type ColorRole = keyof ThemeColors;

export interface Palette {
  isDark: boolean;
  colors: ThemeColors;
}

export const SCRIM_COLOR = 'rgba(0, 0, 0, 0.52)';
export const FLOATING_SHADOW = '0 8px 24px rgba(0, 0, 0, 0.14)';
/** Keeps light text legible where it crosses a bright part of a dark wallpaper. */
export const WALLPAPER_TEXT_SHADOW = {
  textShadowColor: 'rgba(0, 0, 0, 0.7)',
  textShadowOffset: { width: 0, height: 1 },
  textShadowRadius: 5,
};

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  colors: {
    background: '#F9FAFB',
    card: '#FFFFFF',
    surface: '#F3F4F6',
    border: '#E5E7EB',
    outline: '#868E9B',
    text: '#111827',
    secondaryText: '#5B6472',
    primary: '#111827',
    onPrimary: '#FFFFFF',
    accent: '#B45309',
    success: '#166534',
    error: '#B91C1C',
  },
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  colors: {
    background: '#09090B',
    card: '#18181B',
    surface: '#27272A',
    border: '#2E2E33',
    outline: '#71717A',
    text: '#FAFAFA',
    secondaryText: '#A1A1AA',
    primary: '#E5E7EB',
    onPrimary: '#09090B',
    accent: '#F0A03C',
    success: '#22C55E',
    error: '#F87171',
  },
};
