import { z } from 'zod';
import { photoDimmingSchema, wallpaperPhotoSchema } from './wallpaperPhoto';

export const STATIC_WALLPAPER_IDS = [
  'lake',
  'dunes',
  'pines',
  'coast',
  'ginkgo',
  'contours',
  'silk',
  'plain',
] as const;
export const ANIMATED_WALLPAPER_IDS = [
  'aurora',
  'snowfall',
  'fireflies',
  'dayAndNight',
  'solarSystem',
  'galaxy',
] as const;

export type StaticWallpaperId = (typeof STATIC_WALLPAPER_IDS)[number];
export type AnimatedWallpaperId = (typeof ANIMATED_WALLPAPER_IDS)[number];

export const wallpaperSettingsSchema = z.object({
  wallpaper: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('static'), id: z.enum(STATIC_WALLPAPER_IDS) }),
    z.object({ kind: z.literal('animated'), id: z.enum(ANIMATED_WALLPAPER_IDS) }),
    z.object({ kind: z.literal('photo') }),
  ]),
  /** Kept while another wallpaper is selected, so that the user can return to it. */
  wallpaperPhoto: wallpaperPhotoSchema.nullable(),
  photoDimming: photoDimmingSchema,
});

export const DEFAULT_WALLPAPER = { kind: 'static', id: 'lake' } as const;

export const DEFAULT_WALLPAPER_SETTINGS: z.infer<typeof wallpaperSettingsSchema> = {
  wallpaper: DEFAULT_WALLPAPER,
  wallpaperPhoto: null,
  photoDimming: 'medium',
};
