import { getRequestedAccent, parseHexColor } from './accentColor';

describe('parseHexColor', () => {
  it.each([
    ['#1a2b3c', '#1A2B3C'],
    ['1A2B3C', '#1A2B3C'],
    ['#abc', '#AABBCC'],
    [' abc ', '#AABBCC'],
  ])('reads "%s" as %s', (text, expectedColor) => {
    expect(parseHexColor(text)).toBe(expectedColor);
  });

  it.each(['', '#', '#12', '#abcd', '#1a2b3c80', '##abc', '#ggg', 'red'])(
    'rejects "%s"',
    (text) => {
      expect(parseHexColor(text)).toBeNull();
    },
  );
});

describe('getRequestedAccent', () => {
  it('uses the dominant color under Auto', () => {
    expect(getRequestedAccent({ autoTheme: true, accentColor: '#111111' }, '#222222')).toBe(
      '#222222',
    );
  });

  it('falls back to the picked color when there is no dominant color', () => {
    expect(getRequestedAccent({ autoTheme: true, accentColor: '#111111' }, null)).toBe('#111111');
  });

  it('ignores the dominant color while Auto is off', () => {
    expect(getRequestedAccent({ autoTheme: false, accentColor: null }, '#222222')).toBeNull();
  });
});
