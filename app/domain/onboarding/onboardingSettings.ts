import { z } from 'zod';

export const onboardingSettingsSchema = z.object({
  onboardingDone: z.boolean(),
});

export const DEFAULT_ONBOARDING_SETTINGS: z.infer<typeof onboardingSettingsSchema> = {
  onboardingDone: false,
};
