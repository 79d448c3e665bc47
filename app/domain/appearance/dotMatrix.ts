export const DOT_ROW_COUNT = 7;

/** The rows of each character from the top; 1 is a lit dot. */
const BITMAPS: Record<string, [string, ...string[]]> = {
  '0': ['01110', '10001', '10001', '10001', '10001', '10001', '01110'],
  '1': ['00100', '01100', '00100', '00100', '00100', '00100', '01110'],
  '2': ['01110', '10001', '00001', '00010', '00100', '01000', '11111'],
  '3': ['01110', '10001', '00001', '00110', '00001', '10001', '01110'],
  '4': ['00010', '00110', '01010', '10010', '11111', '00010', '00010'],
  '5': ['11111', '10000', '11110', '00001', '00001', '10001', '01110'],
  '6': ['00110', '01000', '10000', '11110', '10001', '10001', '01110'],
  '7': ['11111', '00001', '00010', '00100', '01000', '01000', '01000'],
  '8': ['01110', '10001', '10001', '01110', '10001', '10001', '01110'],
  '9': ['01110', '10001', '10001', '01111', '00001', '00010', '01100'],
  ':': ['0', '0', '1', '0', '1', '0', '0'],
};

export interface Dot {
  column: number;
  row: number;
  isLit: boolean;
}

/** Lays out `text` with one empty column between its characters. */
export function getDotMatrix(text: string): { dots: Dot[]; columnCount: number } {
  const dots: Dot[] = [];
  let startColumn = 0;
  for (const character of text) {
    const bitmap = BITMAPS[character];
    if (bitmap === undefined) {
      throw new RangeError(`text must hold only digits and colons, received ${text}`);
    }
    for (const [row, bits] of bitmap.entries()) {
      dots.push(
        ...[...bits].map((bit, index) => ({
          column: startColumn + index,
          row,
          isLit: bit === '1',
        })),
      );
    }
    startColumn += bitmap[0].length + 1;
  }
  return { dots, columnCount: startColumn - 1 };
}
