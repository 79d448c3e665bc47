import { z } from 'zod';
import {
  appearanceSettingsSchema,
  DEFAULT_APPEARANCE_SETTINGS,
} from '../appearance/appearanceSettings';
import {
  DEFAULT_ONBOARDING_SETTINGS,
  onboardingSettingsSchema,
} from '../onboarding/onboardingSettings';
import {
  DEFAULT_WALLPAPER_SETTINGS,
  wallpaperSettingsSchema,
} from '../wallpapers/wallpaperSettings';

/** One-time suggestions. A dismissed one is not shown again. */
const HINT_IDS = ['waterReminders', 'favorites', 'homeGestures'] as const;

export type HintId = (typeof HINT_IDS)[number];

export const settingsSchema = z.object({
  ...appearanceSettingsSchema.shape,
  ...onboardingSettingsSchema.shape,
  ...wallpaperSettingsSchema.shape,
  /** null follows the phone's setting. */
  use24h: z.boolean().nullable(),
  /** null follows the phone's locale. */
  volumeUnit: z.enum(['ml', 'flOz']).nullable(),
  widgets: z.object({ habits: z.boolean(), tasks: z.boolean(), focus: z.boolean() }),
  isToolbarVisible: z.boolean(),
  dismissedHintIds: z.array(z.enum(HINT_IDS)),
});

export type Settings = z.infer<typeof settingsSchema>;
export type VolumeUnit = NonNullable<Settings['volumeUnit']>;

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_APPEARANCE_SETTINGS,
  ...DEFAULT_ONBOARDING_SETTINGS,
  ...DEFAULT_WALLPAPER_SETTINGS,
  use24h: null,
  volumeUnit: null,
  widgets: { habits: true, tasks: true, focus: true },
  isToolbarVisible: true,
  dismissedHintIds: [],
};
