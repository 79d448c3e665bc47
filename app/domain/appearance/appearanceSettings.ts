import { z } from 'zod';

export const THEME_IDS = [
  'system',
  'light',
  'dark',
  'oled',
  'sand',
  'sage',
  'mist',
  'blush',
  'ember',
  'pine',
  'fjord',
  'plum',
] as const;

export const FONT_IDS = [
  'fraunces',
  'playfairDisplay',
  'dmSerifDisplay',
  'instrumentSerif',
  'youngSerif',
  'outfit',
  'manrope',
  'spaceGrotesk',
  'quicksand',
  'bebasNeue',
  'atkinsonHyperlegible',
  'dmMono',
  'jetBrainsMono',
  'spaceMono',
  'caveat',
  'patrickHand',
] as const;

export const CLOCK_STYLE_IDS = [
  'large',
  'stacked',
  'analog',
  'words',
  'flip',
  'dotMatrix',
  'ring',
  'small',
] as const;

export type ThemeId = (typeof THEME_IDS)[number];
export type FontId = (typeof FONT_IDS)[number];
export type ClockStyleId = (typeof CLOCK_STYLE_IDS)[number];

export const appearanceSettingsSchema = z.object({
  themeId: z.enum(THEME_IDS),
  /** Takes the accent from the wallpaper. */
  autoTheme: z.boolean(),
  /** null uses the theme's own accent. */
  accentColor: z
    .string()
    .regex(/^#[0-9A-F]{6}$/i)
    .nullable(),
  fontId: z.enum(FONT_IDS),
  clockStyleId: z.enum(CLOCK_STYLE_IDS),
});

export type AppearanceSettings = z.infer<typeof appearanceSettingsSchema>;

export const DEFAULT_APPEARANCE_SETTINGS: AppearanceSettings = {
  themeId: 'system',
  autoTheme: false,
  accentColor: null,
  fontId: 'fraunces',
  clockStyleId: 'large',
};
