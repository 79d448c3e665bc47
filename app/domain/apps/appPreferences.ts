import { z } from 'zod';
import { createTextSchema } from '../common/text';
import { timestampSchema } from '../time/calendar';

const MAX_LABEL_LENGTH = 40;

export const packageNameSchema = z.string().min(1);

/** Identifies one `InstalledApp` in a stored record. */
export const appReferenceSchema = z.object({
  packageName: packageNameSchema,
  activityName: z.string().min(1),
  userSerial: z.int().min(0),
});

export const hiddenAppSchema = z.object({
  packageName: packageNameSchema,
  hiddenAt: timestampSchema,
});

export const renamedAppSchema = appReferenceSchema.extend({
  label: createTextSchema(MAX_LABEL_LENGTH, 'Type a name for this app.'),
});

export type AppReference = z.infer<typeof appReferenceSchema>;
export type HiddenApp = z.infer<typeof hiddenAppSchema>;
export type RenamedApp = z.infer<typeof renamedAppSchema>;
