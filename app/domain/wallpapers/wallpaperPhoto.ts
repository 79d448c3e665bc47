import { colord } from 'colord';
import { z } from 'zod';
import type { WallpaperColors } from './wallpaperColors';

const colorSchema = z.string().regex(/^#[\dA-F]{6}$/i);

export const wallpaperPhotoSchema = z.object({
  /** A backup can supply this value, so it must not be able to name a path. */
  fileName: z.string().regex(/^[\w-]+(\.\w+)?$/),
  /** Both colors are null if they could not be read. */
  dominantColor: colorSchema.nullable(),
  averageColor: colorSchema.nullable(),
});

export const photoDimmingSchema = z.enum(['off', 'light', 'medium', 'strong']);

export type WallpaperPhoto = z.infer<typeof wallpaperPhotoSchema>;
export type PhotoDimming = z.infer<typeof photoDimmingSchema>;

/** The opacity of the black layer. At `medium`, light text keeps 4.5:1 even on pure white. */
export const DIMMING_OPACITIES: Record<PhotoDimming, number> = {
  off: 0,
  light: 0.3,
  medium: 0.6,
  strong: 0.8,
};

const ASSUMED_AVERAGE_COLOR = '#666666';

export function getPhotoColors(photo: WallpaperPhoto, dimming: PhotoDimming): WallpaperColors {
  const { r, g, b } = colord(photo.averageColor ?? ASSUMED_AVERAGE_COLOR).toRgb();
  const factor = 1 - DIMMING_OPACITIES[dimming];
  const dimmedColor = colord({ r: r * factor, g: g * factor, b: b * factor });
  return { dominantColor: photo.dominantColor, backgroundColor: dimmedColor.toHex().toUpperCase() };
}
