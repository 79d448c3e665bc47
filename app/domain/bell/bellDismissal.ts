import { z } from 'zod';
import { timestampSchema, toTimestamp } from '../time/calendar';
import { type BellItem, type BellItems, flattenItems } from './bellItems';

export const bellDismissalSchema = z.object({
  itemKey: z.string().min(1),
  dismissedAt: timestampSchema,
});

export type BellDismissal = z.infer<typeof bellDismissalSchema>;

export function createDismissals(items: BellItems, nowMs: number): BellDismissal[] {
  return flattenItems(items).map(({ key, triggeredAtMs = nowMs }) => ({
    itemKey: key,
    // A trigger is later than `nowMs` if the clock was set back since.
    dismissedAt: toTimestamp(Math.max(nowMs, triggeredAtMs)),
  }));
}

/** Keeps the items that have no dismissal, or a trigger later than their dismissal. */
export function omitDismissedItems(items: BellItems, dismissals: BellDismissal[]): BellItems {
  const dismissedAtByKey = new Map(
    dismissals.map(({ itemKey, dismissedAt }) => [itemKey, dismissedAt]),
  );

  function isVisible({ key, triggeredAtMs }: BellItem): boolean {
    const dismissedAt = dismissedAtByKey.get(key);
    if (dismissedAt === undefined) {
      return true;
    }
    return triggeredAtMs !== undefined && triggeredAtMs > Date.parse(dismissedAt);
  }

  return {
    focusItems: items.focusItems.filter(isVisible),
    habitItems: items.habitItems.filter(isVisible),
    taskItems: items.taskItems.filter(isVisible),
  };
}
