import { normalizeDigits } from './digits';

describe('normalizeDigits', () => {
  it.each(['arab', 'arabext', 'deva', 'beng', 'mymr', 'thai', 'fullwide'])(
    'converts the digits of numbering system %s',
    (numberingSystem) => {
      const text = (1234567890).toLocaleString('en', { numberingSystem, useGrouping: false });

      expect(normalizeDigits(text)).toBe('1234567890');
    },
  );

  it('keeps other characters', () => {
    expect(normalizeDigits('-2.5 L')).toBe('-2.5 L');
  });
});
