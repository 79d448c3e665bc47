import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/**
 * A grapheme can hold any number of combining marks, and Android cannot read a stored value above
 * about 2 MB. The longest emoji sequence has 15 code units.
 */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

/** Compares by user-perceived characters, so an emoji sequence counts as one. */
export function isWithinLength(text: string, maxLength: number): boolean {
  if (text.length > maxLength * MAX_CODE_UNITS_PER_CHARACTER) {
    return false;
  }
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
