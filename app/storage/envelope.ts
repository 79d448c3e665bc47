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

function salvageValue<Data>(
  { schema, defaultData, salvage }: Collection<Data>,
  data: unknown,
): DecodeResult<Data> {
  return {
    status: 'damaged',
    data: salvage ? salvage(data) : salvageData(schema, data, defaultData),
  };
}

export function decodeValue<Data>(
  collection: Collection<Data>,
  rawValue: string,
): DecodeResult<Data> {
  let envelope: z.infer<typeof envelopeSchema>;
  try {
    envelope = envelopeSchema.parse(JSON.parse(rawValue));
  } catch {
    return salvageValue(collection, undefined);
  }
  if (envelope.schemaVersion > SCHEMA_VERSION) {
    return { status: 'newerVersion' };
  }
  const result = collection.schema.safeParse(envelope.data);
  if (!result.success) {
    return salvageValue(collection, envelope.data);
  }
  return { status: 'valid', data: result.data };
}
