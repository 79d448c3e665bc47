import { z } from 'zod';
import { idSchema } from '../common/id';
import { timestampSchema } from '../time/calendar';

const startedSessionSchema = z.object({
  id: idSchema,
  phase: z.enum(['work', 'break', 'longBreak']),
  /** Zero-based. A cycle is a work phase and the break after it. */
  cycleIndex: z.int().min(0),
  startedAt: timestampSchema,
});

export const focusSessionSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('idle') }),
  startedSessionSchema.extend({ state: z.literal('running'), phaseEndsAt: timestampSchema }),
  startedSessionSchema.extend({ state: z.literal('paused'), remainingMs: z.int().min(0) }),
  /** `phase` is the one that ended at `phaseEndsAt`. */
  startedSessionSchema.extend({
    state: z.literal('awaitingConfirm'),
    phaseEndsAt: timestampSchema,
  }),
  startedSessionSchema.extend({ state: z.literal('stopped') }),
]);

export type FocusSession = z.infer<typeof focusSessionSchema>;

export const IDLE_FOCUS_SESSION: FocusSession = { state: 'idle' };
