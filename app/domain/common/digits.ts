/** The digits 0 to 9 of the scripts that Android keyboards offer on a number pad. */
const DIGIT_SETS = [
  '٠١٢٣٤٥٦٧٨٩',
  '۰۱۲۳۴۵۶۷۸۹',
  '०१२३४५६७८९',
  '০১২৩৪৫৬৭৮৯',
  '၀၁၂၃၄၅၆၇၈၉',
  '๐๑๒๓๔๕๖๗๘๙',
  '０１２３４５６７８９',
];
const ARABIC_DECIMAL_SEPARATOR = '\u066B';

const ASCII_BY_CHARACTER = new Map<string, string>([
  ...DIGIT_SETS.flatMap((digits) =>
    [...digits].map((digit, value): [string, string] => [digit, String(value)]),
  ),
  [ARABIC_DECIMAL_SEPARATOR, '.'],
]);

/** Returns `text` with ASCII digits, the only ones that `Number` parses. */
export function normalizeDigits(text: string): string {
  return [...text].map((character) => ASCII_BY_CHARACTER.get(character) ?? character).join('');
}
