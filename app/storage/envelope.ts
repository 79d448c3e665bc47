import { z } from 'zod';
import type { Collection } from './collections';
import { salvageData } from './salvageData';

/** The version of both stored values and backup files. */
export const SCHEMA_VERSION = 1;

const envelopeSchema = z.object({ schemaVersion: z.int().min(1), data: z.unknown().optional() });

export type DecodeResult<Data> =
  /** `damaged` carries whatever was valid in the stored value, or the default. */
  { status: 'valid' | 'damaged'; data: Data } | { status: 'newerVersion' };

export function encodeValue(data: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
}

export function decodeValue<Data>(
  { schema, defaultData, recoveryData = defaultData }: Collection<Data>,
  rawValue: string,
): DecodeResult<Data> {
  let envelope: z.infer<typeof envelopeSchema>;
  try {
    envelope = envelopeSchema.parse(JSON.parse(rawValue));
  } catch {
    return { status: 'damaged', data: recoveryData };
  }
  if (envelope.schemaVersion > SCHEMA_VERSION) {
    return { status: 'newerVersion' };
  }
  const result = schema.safeParse(envelope.data);
  if (!result.success) {
    return { status: 'damaged', data: salvageData(schema, envelope.data, recoveryData) };
  }
  return { status: 'valid', data: result.data };
}
