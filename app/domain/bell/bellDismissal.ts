import { z } from 'zod';
import { timestampSchema } from '../time/calendar';

export const bellDismissalSchema = z.object({
  itemKey: z.string().min(1),
  dismissedAt: timestampSchema,
});

export type BellDismissal = z.infer<typeof bellDismissalSchema>;
