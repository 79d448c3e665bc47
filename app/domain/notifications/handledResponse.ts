import { z } from 'zod';

/** A duplicate follows its original within a few taps, so older entries are dropped. */
const MAX_HANDLED_RESPONSE_COUNT = 50;

/** Identifies one delivery: a repeating notification keeps its id from day to day. */
export const handledResponseSchema = z.object({ id: z.string(), deliveredAtMs: z.number() });

export type HandledResponse = z.infer<typeof handledResponseSchema>;

export function hasHandledResponse(
  responses: HandledResponse[],
  response: HandledResponse,
): boolean {
  return responses.some(
    ({ id, deliveredAtMs }) => id === response.id && deliveredAtMs === response.deliveredAtMs,
  );
}

export function addHandledResponse(
  responses: HandledResponse[],
  { id, deliveredAtMs }: HandledResponse,
): HandledResponse[] {
  return [...responses, { id, deliveredAtMs }].slice(-MAX_HANDLED_RESPONSE_COUNT);
}
