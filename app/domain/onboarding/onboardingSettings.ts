import { z } from 'zod';
import { PERMISSION_IDS } from '../permissions/permission';

export const onboardingSettingsSchema = z.object({
  onboardingDone: z.boolean(),
  /** The step to resume at. It is absent on the welcome page and once Onboarding is done. */
  onboardingStepId: z.enum(PERMISSION_IDS).optional(),
});

type OnboardingSettings = z.infer<typeof onboardingSettingsSchema>;

export const DEFAULT_ONBOARDING_SETTINGS: OnboardingSettings = { onboardingDone: false };

export const FINISHED_ONBOARDING_SETTINGS: OnboardingSettings = {
  onboardingDone: true,
  onboardingStepId: undefined,
};
