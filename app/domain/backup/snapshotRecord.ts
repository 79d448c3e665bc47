import { z } from 'zod';
import { dateKeySchema } from '../time/calendar';

/**
 * What the database knows about the snapshot file. The record is lost together with the database,
 * and reset when a value is damaged, so a file that exists while `canOverwrite` is false may hold
 * the only copy of the user's data.
 */
export const snapshotRecordSchema = z.object({
  canOverwrite: z.boolean(),
  savedDate: dateKeySchema.nullable(),
});

export type SnapshotRecord = z.infer<typeof snapshotRecordSchema>;

export const DEFAULT_SNAPSHOT_RECORD: SnapshotRecord = { canOverwrite: false, savedDate: null };
