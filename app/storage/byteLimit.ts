const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Returns true if `text` takes more than `maxBytes` as UTF-8. Short text is not encoded. */
export function exceedsByteLimit(text: string, maxBytes: number): boolean {
  return (
    text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > maxBytes &&
    new TextEncoder().encode(text).length > maxBytes
  );
}
