import { z } from 'zod';

const plainObjectSchema = z.record(z.string(), z.unknown());

function salvageRecord(schema: z.ZodRecord, entries: Record<string, unknown>): unknown {
  return Object.fromEntries(
    Object.entries(entries)
      .filter(([key]) => z.safeParse(schema.keyType, key).success)
      .map(([key, value]) => [key, salvageData(schema.valueType, value, undefined)])
      .filter(([, value]) => value !== undefined),
  );
}

function salvageObject(
  schema: z.ZodObject,
  fields: Record<string, unknown>,
  defaultData: unknown,
): unknown {
  const defaultFields = plainObjectSchema.safeParse(defaultData).data;
  return Object.fromEntries(
    Object.entries(schema.shape).map(([name, fieldSchema]) => [
      name,
      salvageData(fieldSchema, fields[name], defaultFields?.[name]),
    ]),
  );
}

function removeInvalidParts(schema: z.core.$ZodType, data: unknown, defaultData: unknown): unknown {
  if (schema instanceof z.ZodArray && Array.isArray(data)) {
    return data.filter((element) => z.safeParse(schema.element, element).success);
  }
  const entries = plainObjectSchema.safeParse(data).data;
  if (schema instanceof z.ZodRecord && entries) {
    return salvageRecord(schema, entries);
  }
  if (schema instanceof z.ZodObject && entries) {
    return salvageObject(schema, entries, defaultData);
  }
  return data;
}

/**
 * Returns the valid part of `data`. Invalid array elements and record entries are dropped, and an
 * invalid object field takes its value from `defaultData`.
 */
export function salvageData<Data>(
  schema: z.core.$ZodType<Data>,
  data: unknown,
  defaultData: Data,
): Data {
  const result = z.safeParse(schema, removeInvalidParts(schema, data, defaultData));
  return result.success ? result.data : defaultData;
}
