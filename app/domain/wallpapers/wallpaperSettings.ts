import { z } from 'zod';

export const STATIC_WALLPAPER_IDS = ['lake'] as const;
export const ANIMATED_WALLPAPER_IDS = ['aurora', 'snowfall', 'fireflies', 'dayAndNight', 'solarSystem', 'galaxy'] as const;

export type AnimatedWallpaperId = (typeof ANIMATED_WALLPAPER_IDS)[number];

export const wallpaperSettingsSchema = z.object({
  wallpaper: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('static'), id: z.enum(STATIC_WALLPAPER_IDS) }),
    z.object({ kind: z.literal('animated'), id: z.enum(ANIMATED_WALLPAPER_IDS) }),
  ]),
});

export const DEFAULT_WALLPAPER_SETTINGS: z.infer<typeof wallpaperSettingsSchema> = {
  wallpaper: { kind: 'static', id: 'lake' },
};
