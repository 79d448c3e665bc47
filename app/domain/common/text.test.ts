import { isWithinLength } from './text';

describe('isWithinLength', () => {
  it.each([
    ['40 letters', 'a'.repeat(40), true],
    ['41 letters', 'a'.repeat(41), false],
    ['40 emoji of 15 code units each', '👩🏽‍❤️‍💋‍👨🏿'.repeat(40), true],
    ['one letter with a million accents', `a${'\u0301'.repeat(1e6)}`, false],
  ])('compares %s with a limit of 40', (_, text, expectedResult) => {
    expect(isWithinLength(text, 40)).toBe(expectedResult);
  });
});
