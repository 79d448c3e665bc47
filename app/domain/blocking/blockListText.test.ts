import { formatAppNames } from './blockListText';

describe('formatAppNames', () => {
  it.each([
    [[], 'Choose the apps that distract you'],
    [['Clips'], 'Clips'],
    [['Clips', 'News'], 'Clips and News'],
    [['Clips', 'News', 'Social'], 'Clips, News and Social'],
    [['Clips', 'News', 'Social', 'Video'], 'Clips, News and 2 more'],
  ])('formats %j as "%s"', (names, expectedText) => {
    expect(formatAppNames(names)).toBe(expectedText);
  });
});
