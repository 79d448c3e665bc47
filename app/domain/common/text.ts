import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** Compares by user-perceived characters, so an emoji sequence counts as one. */
export function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || countGraphemes(text) <= maxLength;
}

/** Returns the schema of a trimmed, user-entered text. Its messages are shown under the field. */
export function createTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .refine((text) => isWithinLength(text, maxLength), `Use ${maxLength} characters or fewer.`);
}

/** Returns the English noun form that agrees with `count`. */
export function selectPlural(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}
