import { z } from 'zod';

export const appearanceSettingsSchema = z.object({
  themeId: z.string(),
  autoTheme: z.boolean(),
  /** null uses the theme's own accent. */
  accentColor: z.string().nullable(),
  fontId: z.string(),
  clockStyleId: z.string(),
});

export const DEFAULT_APPEARANCE_SETTINGS: z.infer<typeof appearanceSettingsSchema> = {
  themeId: 'system',
  autoTheme: false,
  accentColor: null,
  fontId: 'fraunces',
  clockStyleId: 'large',
};
